import { callerWith } from '../../../../test/support/caller';
import { buildClinic } from '../../../../test/support/clinic';
import { takeMail, takeSignInCode } from '../../../../test/support/mail';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();
const stranger = () => callerWith(server);

async function askForCode(email) {
  expect((await stranger().send('sendCode', { email })).status).toBe(202);
  return takeSignInCode(server, email.trim().toLowerCase());
}

test('a mailed code signs a member in, once, however the address is typed', async () => {
  const clinic = await buildClinic(server);
  const email = ` ${clinic.nurse.email.toUpperCase()} `;
  const code = await askForCode(email);

  const { accessToken } = await stranger().call('verifyCode', { email, code });

  const { memberships } = await callerWith(server, accessToken).call('getMe');
  expect(memberships).toMatchObject([{ clientId: clinic.id, clientName: clinic.name, role: 'nurse' }]);
  expect(await stranger().refusal('verifyCode', { email, code })).toBe('invalid_code');
});

test('an unknown address learns that it has no account only after proving the mailbox', async () => {
  const email = 'nadie@clinica.example';
  const code = await askForCode(email);

  expect(await stranger().refusal('verifyCode', { email, code: '00000000' })).toBe('invalid_code');
  expect(await stranger().refusal('verifyCode', { email, code })).toBe('account_not_enabled');
});

test("the first sign-in sets the profile's language, and later mails use it", async () => {
  const { email } = (await buildClinic(server)).nurse;
  await stranger().call('verifyCode', { email, code: await askForCode(email), language: 'pt' });
  await stranger().call('verifyCode', { email, code: await askForCode(email), language: 'es' });

  await stranger().call('sendCode', { email });

  expect((await takeMail(server, email)).subject).toBe('O seu código de acesso');
});

test('a refresh token outlives the access token, and signing out ends both', async () => {
  const { email } = (await buildClinic(server)).nurse;
  const first = await stranger().call('verifyCode', { email, code: await askForCode(email) });
  server.clock.advance(11);
  expect(await callerWith(server, first.accessToken).refusal('getMe')).toBe('unauthenticated');

  const { accessToken, refreshToken } = await stranger().call('refreshSession', { refreshToken: first.refreshToken });
  await callerWith(server, accessToken).call('signOut');

  expect(await callerWith(server, accessToken).refusal('getMe')).toBe('unauthenticated');
  expect(await stranger().refusal('refreshSession', { refreshToken })).toBe('unauthenticated');
});
