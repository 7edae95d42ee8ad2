import type { MailCatcher } from '../../dev/stand-ins/mail-catcher';
import { eventually } from './eventually';

export interface Mailed {
  inbox: MailCatcher;
}

/** Waits for a mail to that address whose subject or text matches, and takes it out of the inbox. */
export async function takeMail({ inbox }: Mailed, to: string, pattern = /./) {
  const mail = await eventually(() =>
    inbox.mails.findLast((each) => each.to === to && pattern.test(`${each.subject}\n${each.text}`)),
  );
  inbox.mails.splice(inbox.mails.indexOf(mail), 1);
  return mail;
}

export async function takeSignInCode(server: Mailed, to: string) {
  const code = /^\d{8}$/m;
  return String(code.exec((await takeMail(server, to, code)).text));
}
