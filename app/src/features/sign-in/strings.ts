import { signInWords, translations } from '@iol/domain';

export const strings = translations({
  es: {
    title: 'Iniciar sesión',
    tagline: 'Cirugías, pedidos, implantes y stock de lentes intraoculares.',
    ...signInWords.es,
    enterWithPasskey: 'Entrar con llave de acceso',
    noPasskey: '¿Aún no tiene llave de acceso? Entre con un código y añádala en Ajustes.',
    passkeyFailed: 'El dispositivo no ha podido usar la llave de acceso. Entre con un código.',
    chooseClient: 'Elija un centro',
  },
  pt: {
    title: 'Iniciar sessão',
    tagline: 'Cirurgias, encomendas, implantes e stock de lentes intraoculares.',
    ...signInWords.pt,
    enterWithPasskey: 'Entrar com chave de acesso',
    noPasskey: 'Ainda não tem chave de acesso? Entre com um código e adicione-a nas Definições.',
    passkeyFailed: 'O dispositivo não conseguiu usar a chave de acesso. Entre com um código.',
    chooseClient: 'Escolha uma instituição',
  },
});
