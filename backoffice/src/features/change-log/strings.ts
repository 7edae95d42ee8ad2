import { translations } from '@iol/domain';

export const strings = translations({
  es: {
    title: 'Registro de cambios',
    description: 'Quién cambió qué desde la administración, su ERP o el servidor. No se puede editar ni borrar.',
    search: 'Autor, nombre o número',
    when: 'Fecha',
    who: 'Autor',
    change: 'Cambio',
    details: 'Detalles',
    token: 'Clave de API',
    command: 'Consola del servidor',
    otherChange: 'Otro cambio',
    empty: 'No hay cambios que mostrar. Pruebe con otros filtros.',
  },
  pt: {
    title: 'Registo de alterações',
    description: 'Quem alterou o quê na administração, no seu ERP ou no servidor. Não pode ser editado nem apagado.',
    search: 'Autor, nome ou número',
    when: 'Data',
    who: 'Autor',
    change: 'Alteração',
    details: 'Detalhes',
    token: 'Chave de API',
    command: 'Consola do servidor',
    otherChange: 'Outra alteração',
    empty: 'Não há alterações para mostrar. Experimente outros filtros.',
  },
});
