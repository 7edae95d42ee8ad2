import type { AddressInfo } from 'node:net';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { buffer } from 'node:stream/consumers';
import type { Mail } from '../../server/src/ports';

export interface MailCatcher {
  url: string;
  /** Oldest first. */
  mails: Mail[];
  /** While true, every connection is turned away. */
  isDown: boolean;
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(catcher.isDown ? new Error('Down for maintenance') : undefined),
    onData(stream, { envelope }, done) {
      const keep = async (): Promise<void> => {
        const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
        catcher.mails.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
      };
      keep().then(() => done(), done);
    },
  });
  await new Promise<void>((listening) => smtp.listen(0, '127.0.0.1', listening));

  const catcher: MailCatcher = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails: [],
    isDown: false,
    close: () => new Promise((closed) => smtp.close(() => closed())),
  };
  return catcher;
}
