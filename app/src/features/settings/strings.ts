import { counted, translations } from '@iol/domain';

export const strings = translations({
  es: {
    title: 'Ajustes',
    languageName: 'Español',
    passkeys: 'Llaves de acceso',
    passkeysHint: 'Entre sin esperar un código',
    expiryMail: 'Resumen semanal de caducidades',
    expiryMailHint: 'Un correo cada lunes, si en sus centros hay unidades caducadas o próximas a caducar.',
    autoRestock: 'Reposición automática',
    autoRestockHint: 'Al registrar un implante en este centro, «Reponer esta lente» aparece ya marcado.',
    autoRestockReadOnly: 'Solo los cirujanos y gestores del centro pueden cambiarla.',
    switchClient: 'Cambiar de centro',
    clients: (count: number) => `Tiene acceso a ${count} centros`,
    unsentAt: (count: number, client: string) =>
      `Tiene ${counted(count, 'registro', 'registros')} sin enviar en ${client}`,
    switchTo: (client: string) => `Cambiar a ${client}`,
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar la sesión?',
    unsentWork: (count: number) =>
      `Tiene ${counted(count, 'registro', 'registros')} sin enviar. Lo pendiente no se enviará hasta que vuelva a iniciar sesión en este dispositivo.`,
    noWayBackOffline: 'No podrá volver a entrar hasta que haya conexión.',
    wipesDevice: 'Se borrarán los datos descargados para consultar sin conexión.',
  },
  pt: {
    title: 'Definições',
    languageName: 'Português',
    passkeys: 'Chaves de acesso',
    passkeysHint: 'Entre sem esperar por um código',
    expiryMail: 'Resumo semanal de validades',
    expiryMailHint: 'Um e-mail à segunda-feira, se houver unidades fora de validade ou perto de expirar.',
    autoRestock: 'Reposição automática',
    autoRestockHint: 'Ao registar um implante nesta instituição, «Repor esta lente» aparece já marcado.',
    autoRestockReadOnly: 'Só os cirurgiões e gestores da instituição a podem alterar.',
    switchClient: 'Mudar de instituição',
    clients: (count) => `Tem acesso a ${count} instituições`,
    unsentAt: (count, client) => `Tem ${counted(count, 'registo', 'registos')} por enviar em ${client}`,
    switchTo: (client) => `Mudar para ${client}`,
    signOut: 'Terminar sessão',
    signOutTitle: 'Terminar a sessão?',
    unsentWork: (count) =>
      `Tem ${counted(count, 'registo', 'registos')} por enviar. O que está pendente só será enviado quando voltar a iniciar sessão neste dispositivo.`,
    noWayBackOffline: 'Só poderá voltar a entrar quando houver ligação.',
    wipesDevice: 'Os dados transferidos para consulta sem ligação serão apagados.',
  },
});
