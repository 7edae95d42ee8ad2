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
    chooseClient: 'Elija un centro',
    signOut: 'Cerrar sesión',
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
    chooseClient: 'Escolha uma instituição',
    signOut: 'Terminar sessão',
  },
});
