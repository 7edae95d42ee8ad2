import { translations } from './language';

/** The app and the back office sign in alike. */
export const signInWords = translations({
  es: {
    email: 'Correo electrónico',
    emailHint: 'Le enviaremos un código de un solo uso.',
    sendCode: 'Enviar código',
    codeSent: (email: string) => `Hemos enviado un código a ${email}. Caduca en 10 minutos.`,
    code: 'Código de acceso',
    enter: 'Entrar',
    startOver: 'Pedir otro código',
    enterWithPasskey: 'Entrar con llave de acceso',
    passkeyFailed: 'El dispositivo no ha podido usar la llave de acceso. Entre con un código.',
  },
  pt: {
    email: 'Endereço de e-mail',
    emailHint: 'Vamos enviar-lhe um código de utilização única.',
    sendCode: 'Enviar código',
    codeSent: (email) => `Enviámos um código para ${email}. Expira em 10 minutos.`,
    code: 'Código de acesso',
    enter: 'Entrar',
    startOver: 'Pedir outro código',
    enterWithPasskey: 'Entrar com chave de acesso',
    passkeyFailed: 'O dispositivo não conseguiu usar a chave de acesso. Entre com um código.',
  },
});
