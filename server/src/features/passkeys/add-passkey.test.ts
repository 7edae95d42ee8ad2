import { MAX_PASSKEYS } from '@iol/contract';
import { softwareAuthenticator } from '../../../../test/stand-ins/authenticator';
import { buildClinic } from '../../../../test/support/clinic';
import { takeMail } from '../../../../test/support/mail';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();

const answerTo = (options, otherwise) => ({
  name: 'Mi móvil',
  credential: softwareAuthenticator(server.url).create(options, otherwise),
});
const newPasskeyFor = async (user, otherwise) => answerTo(await user.call('startAddingPasskey'), otherwise);

test('a new passkey is listed for its owner alone, who is told by mail in their language', async () => {
  const { nurse, surgeon } = await buildClinic(server);
  await nurse.call('updateMe', { locale: 'pt' });
  const passkey = await newPasskeyFor(nurse);

  const { id } = await nurse.call('addPasskey', passkey, { language: 'es' });

  expect((await nurse.call('listPasskeys')).items).toMatchObject([{ id, name: 'Mi móvil', lastUsedAt: null }]);
  expect((await nurse.call('startAddingPasskey')).excludeCredentials).toMatchObject([{ id: passkey.credential.id }]);
  expect((await surgeon.call('listPasskeys')).items).toEqual([]);
  expect(await surgeon.refusal('removePasskey', { id })).toBe('not_found');
  expect((await takeMail(server, nurse.email)).subject).toBe('Nova chave de acesso na sua conta');
});

test.each([
  ['without verifying the user', { isVerified: false }],
  ['on another site', { origin: 'https://otro.example' }],
  ['for another site', { rpId: 'otro.example' }],
  ['for a challenge that we never gave', { challenge: 'aW52ZW50YWRv' }],
])('a passkey made %s is refused', async (_, otherwise) => {
  const { nurse } = await buildClinic(server);

  expect(await nurse.refusal('addPasskey', await newPasskeyFor(nurse, otherwise))).toBe('passkey_not_added');
});

test('a challenge serves its own user, once, for five minutes', async () => {
  const { nurse, surgeon } = await buildClinic(server);
  const [options, late] = [await nurse.call('startAddingPasskey'), await newPasskeyFor(nurse)];
  const { challenge } = await nurse.call('startPasskeySignIn');

  expect(await surgeon.refusal('addPasskey', answerTo(options))).toBe('passkey_not_added');
  expect(await nurse.refusal('addPasskey', answerTo(options, { challenge }))).toBe('passkey_not_added');
  await nurse.call('addPasskey', answerTo(options));
  expect(await nurse.refusal('addPasskey', answerTo(options))).toBe('passkey_not_added');
  server.clock.advance(5);
  expect(await nurse.refusal('addPasskey', late)).toBe('passkey_not_added');
});

test("nobody can take over another user's credential", async () => {
  const { nurse, surgeon } = await buildClinic(server);
  const device = softwareAuthenticator(server.url);
  const add = async (user) =>
    user.refusal('addPasskey', { name: 'Móvil', credential: device.create(await user.call('startAddingPasskey')) });

  expect([await add(nurse), await add(surgeon)]).toEqual([undefined, 'already_exists']);
});

test("a maker's certificates are never read", async () => {
  const { nurse } = await buildClinic(server);
  const statement = { fmt: 'android-key', attStmt: new Map([['x5c', ['not a certificate']]]) };

  expect(await nurse.refusal('addPasskey', await newPasskeyFor(nurse, statement))).toBeUndefined();
});

test('simultaneous additions stop at the limit', async () => {
  const { nurse } = await buildClinic(server);
  const passkeys = await Promise.all(Array.from({ length: MAX_PASSKEYS + 5 }, () => newPasskeyFor(nurse)));

  const refusals = await Promise.all(passkeys.map((passkey) => nurse.refusal('addPasskey', passkey)));

  expect(refusals.filter(Boolean)).toEqual(Array(5).fill('too_many_passkeys'));
  expect(await nurse.refusal('startAddingPasskey')).toBe('too_many_passkeys');
});
