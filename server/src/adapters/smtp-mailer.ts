import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports';

export function smtpMailer(url: string, from: string): Mailer {
  // Someone is waiting for a sign-in code, and the app gives up after ten seconds.
  const transport = createTransport({ url, connectionTimeout: 4000, greetingTimeout: 4000, socketTimeout: 30_000 });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
