import { translations } from '@iol/domain';

export const strings = translations({
  es: {
    title: 'Claves de API',
    description:
      'Con una clave, su ERP puede hacer todo lo que se hace aquí, salvo gestionar claves y administradores.',
    create: 'Nueva clave',
    name: 'Nombre',
    createdAt: 'Creada',
    active: 'Activa',
    revoked: 'Revocada',
    revoke: 'Revocar',
    revokeConsequence: (name: string) => `Los programas que usan «${name}» perderán el acceso de inmediato.`,
    empty: 'Aún no hay claves. Cree una para conectar su ERP.',
    shownOnce: 'Copie la clave ahora: no se volverá a mostrar.',
    copy: 'Copiar',
    copied: 'Copiada',
  },
  pt: {
    title: 'Chaves de API',
    description: 'Com uma chave, o seu ERP pode fazer tudo o que se faz aqui, exceto gerir chaves e administradores.',
    create: 'Nova chave',
    name: 'Nome',
    createdAt: 'Criada',
    active: 'Ativa',
    revoked: 'Revogada',
    revoke: 'Revogar',
    revokeConsequence: (name) => `Os programas que usam «${name}» perdem o acesso de imediato.`,
    empty: 'Ainda não há chaves. Crie uma para ligar o seu ERP.',
    shownOnce: 'Copie a chave agora: não voltará a ser mostrada.',
    copy: 'Copiar',
    copied: 'Copiada',
  },
});
