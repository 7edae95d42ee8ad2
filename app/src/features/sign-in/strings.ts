import { signInWords, translations } from '@iol/domain';

export const strings = translations({
  es: {
    title: 'Iniciar sesión',
    tagline: 'Cirugías, pedidos, implantes y stock de lentes intraoculares.',
    ...signInWords.es,
    noPasskey: '¿Aún no tiene llave de acceso? Entre con un código y añádala en Ajustes.',
    chooseClient: 'Elija un centro',
  },
  pt: {
    title: 'Iniciar sessão',
    tagline: 'Cirurgias, encomendas, implantes e stock de lentes intraoculares.',
    ...signInWords.pt,
    noPasskey: 'Ainda não tem chave de acesso? Entre com um código e adicione-a nas Definições.',
    chooseClient: 'Escolha uma instituição',
  },
});
