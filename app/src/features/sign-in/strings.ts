import { translations } from '@iol/domain';

export const strings = translations({
  es: {
    title: 'Iniciar sesión',
    tagline: 'Cirugías, pedidos, implantes y stock de lentes intraoculares.',
    email: 'Correo electrónico',
    emailHint: 'Le enviaremos un código de un solo uso.',
    sendCode: 'Enviar código',
    codeSent: (email: string) => `Hemos enviado un código a ${email}. Caduca en 10 minutos.`,
    code: 'Código de acceso',
    enter: 'Entrar',
    startOver: 'Pedir otro código',
    enterWithPasskey: 'Entrar con llave de acceso',
    noPasskey: '¿Aún no tiene llave de acceso? Entre con un código y añádala en Ajustes.',
    passkeyFailed: 'El dispositivo no ha podido usar la llave de acceso. Entre con un código.',
    chooseClient: 'Elija un centro',
  },
  pt: {
    title: 'Iniciar sessão',
    tagline: 'Cirurgias, encomendas, implantes e stock de lentes intraoculares.',
    email: 'Endereço de e-mail',
    emailHint: 'Vamos enviar-lhe um código de utilização única.',
    sendCode: 'Enviar código',
    codeSent: (email) => `Enviámos um código para ${email}. Expira em 10 minutos.`,
    code: 'Código de acesso',
    enter: 'Entrar',
    startOver: 'Pedir outro código',
    enterWithPasskey: 'Entrar com chave de acesso',
    noPasskey: 'Ainda não tem chave de acesso? Entre com um código e adicione-a nas Definições.',
    passkeyFailed: 'O dispositivo não conseguiu usar a chave de acesso. Entre com um código.',
    chooseClient: 'Escolha uma instituição',
  },
});
