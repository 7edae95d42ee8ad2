import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import type { Mailer } from '../ports';

// RFC 3463 and 7505: the recipient's address is bad, so trying again cannot help. Other refusals may be our set-up's.
const NO_SUCH_MAILBOX = /^5\d\d[ -]5\.1\.([1-36]|10)\b/;

export function smtpMailer(url: string, from: string, log: Logger): Mailer {
  // Someone is waiting for a sign-in code, and the app gives up after ten seconds.
  const transport = createTransport({ url, connectionTimeout: 4000, greetingTimeout: 4000, socketTimeout: 30_000 });
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (err) {
        if (!NO_SUCH_MAILBOX.test((err as { response?: string }).response ?? '')) throw err;
        log.warn({ err }, 'a mail bounced');
      }
    },
  };
}
