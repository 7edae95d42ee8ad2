import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { smtpMailer } from './smtp-mailer';

/** Sends one mail through a server that answers its recipient with that reply. */
async function sendMeeting(responseCode, text, log) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, done) => done(Object.assign(new Error(text), { responseCode })),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const mailer = smtpMailer(`smtp://127.0.0.1:${smtp.server.address().port}`, 'lentes@proveedor.example', log);
  await mailer
    .send({ to: 'ana@clinica.example', subject: 'Aviso', text: 'Hola' })
    .finally(() => new Promise((closed) => smtp.close(closed)));
}

test('a mail to a mailbox that does not exist is logged and given up', async () => {
  const log = { warn: jest.fn() };
  await sendMeeting(550, '5.1.1 User unknown', log);
  expect(log.warn).toHaveBeenCalledTimes(1);
});

test.each([
  [450, '4.1.1 Try again later'],
  [550, '5.7.1 Relaying denied'],
  [550, '5.1.8 Sender address rejected'],
])('%d %s may be mended, so it fails and is tried again', async (code, text) => {
  await expect(sendMeeting(code, text)).rejects.toThrow(text);
});
