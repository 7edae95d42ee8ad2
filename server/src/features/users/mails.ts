import { grouped, translations, words, type Language, type Role } from '@iol/domain';
import { mailMembers } from '../../jobs/notify';
import { queueMails } from '../../jobs/queue';
import type { Scope } from '../../scope';

const strings = translations({
  es: {
    invitation: (supplier: string, app: string) => `${supplier} le invita a ${app}`,
    howToEnter: (email: string) =>
      `Entre con su correo, ${email}. No necesita contraseña: recibirá un código al iniciar sesión.`,
    newMembers: (client: string) => `Nuevos accesos a ${client}`,
    given: (supplier: string, client: string) => `${supplier} ha dado a estas personas acceso a ${client}:`,
    ifUnknown: 'Si no reconoce a alguna de estas personas, avise a su proveedor.',
  },
  pt: {
    invitation: (supplier, app) => `Convite de ${supplier} para a aplicação ${app}`,
    howToEnter: (email) =>
      `Entre com o seu e-mail, ${email}. Não precisa de palavra-passe: receberá um código ao iniciar sessão.`,
    newMembers: (client) => `Novos acessos a ${client}`,
    given: (supplier, client) => `${supplier} concedeu a estas pessoas acesso a ${client}:`,
    ifUnknown: 'Se não reconhecer alguma destas pessoas, avise o seu fornecedor.',
  },
});

interface Invitee {
  email: string;
  language: Language;
}

export function mailInvitations(scope: Scope, invitees: Invitee[], path: '/' | '/admin/'): Promise<void> {
  const { SUPPLIER_NAME, PUBLIC_URL } = scope.settings;
  const link = `${PUBLIC_URL}${path}`;
  const mails = invitees.map(({ email, language }) => {
    const t = strings[language];
    const subject = t.invitation(SUPPLIER_NAME, words[language].appName);
    return { to: email, subject, text: [`${subject}:`, link, t.howToEnter(email)].join('\n\n') };
  });
  return queueMails(scope, mails);
}

interface Newcomer {
  clientId: string;
  fullName: string;
  email: string;
  role: Role;
}

/** The supplier decides who sees a clinic's patients, so the clinic's managers always hear of it. */
export function mailManagers(scope: Scope, newcomers: Newcomer[]): Promise<void> {
  const byClient = grouped(newcomers, ({ clientId }) => clientId);

  return mailMembers(scope, [...byClient.keys()], ['manager'], ({ language, clientId, clientName }) => {
    const t = strings[language];
    const list = byClient
      .get(clientId)
      ?.map(({ fullName, email, role }) => `- ${fullName} (${email}): ${words[language].role[role]}`)
      .join('\n');
    const text = [t.given(scope.settings.SUPPLIER_NAME, clientName), list, t.ifUnknown].join('\n\n');
    return { subject: t.newMembers(clientName), text };
  });
}
