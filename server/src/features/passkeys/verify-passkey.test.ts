import { softwareAuthenticator } from '../../../../test/stand-ins/authenticator';
import { callerWith } from '../../../../test/support/caller';
import { buildClinic } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile({ settings: { ANDROID_CERT_FINGERPRINTS: Array(32).fill('FB').join(':') } });
const stranger = () => callerWith(server);

async function nurseWithPasskey() {
  const { nurse } = await buildClinic(server);
  const device = softwareAuthenticator(server.url);
  const credential = device.create(await nurse.call('startAddingPasskey'));
  const { id } = await nurse.call('addPasskey', { name: 'Móvil', credential });
  const prove = async (otherwise) => device.get(await stranger().call('startPasskeySignIn'), otherwise);
  return { nurse, id, prove };
}

const refusalOf = (credential) => stranger().refusal('verifyPasskey', { credential });

async function signInWith(credential) {
  return callerWith(server, (await stranger().call('verifyPasskey', { credential })).accessToken);
}

test('a passkey signs its owner in with no address typed, and its use is noted', async () => {
  const { nurse, prove } = await nurseWithPasskey();

  const caller = await signInWith(await prove());

  expect((await caller.call('getMe')).id).toBe(nurse.id);
  expect((await caller.call('listPasskeys')).items).toMatchObject([{ lastUsedAt: expect.any(String) }]);
});

test('the Android app is known by its signing certificate', async () => {
  const { prove } = await nurseWithPasskey();

  expect(await refusalOf(await prove({ origin: `android:apk-key-hash:${'-_v7'.repeat(10)}-_s` }))).toBeUndefined();
  expect(await refusalOf(await prove({ origin: `android:apk-key-hash:${'A'.repeat(43)}` }))).toBe('invalid_passkey');
});

test.each([
  ['without verifying the user', { isVerified: false }],
  ['on another site', { origin: 'https://otro.example' }],
  ['for another site', { rpId: 'otro.example' }],
  ['for another user', { userHandle: 'b3Rybw' }],
  ['for a challenge that we never gave', { challenge: 'aW52ZW50YWRv' }],
])('a proof made %s is refused', async (_, otherwise) => {
  const { prove } = await nurseWithPasskey();

  expect(await refusalOf(await prove(otherwise))).toBe('invalid_passkey');
});

test("a stranger's tries are refused and store nothing", async () => {
  const [mine, theirs] = await Promise.all([1, 2].map(async () => (await nurseWithPasskey()).prove()));
  const stored = () => server.db.selectFrom('spentChallenge').selectAll().execute();
  const before = await stored();

  for (const change of [{ signature: theirs.response.signature }, { signature: 'AA' }, { clientDataJSON: 'AA' }]) {
    expect(await refusalOf({ ...mine, response: { ...mine.response, ...change } })).toBe('invalid_passkey');
  }
  expect(await refusalOf({ ...mine, id: 'bmFkaWU' })).toBe('invalid_passkey');
  expect(await stored()).toEqual(before);
});

test('a proof works once, even when sent several times at once', async () => {
  const proof = await (await nurseWithPasskey()).prove();

  const refusals = await Promise.all(Array(5).fill(proof).map(refusalOf));

  expect(refusals.filter(Boolean)).toEqual(Array(4).fill('invalid_passkey'));
});

test('a challenge lasts five minutes', async () => {
  const { prove } = await nurseWithPasskey();
  const [early, late] = [await prove(), await prove()];

  server.clock.advance(4);
  expect(await refusalOf(early)).toBeUndefined();
  server.clock.advance(1);
  expect(await refusalOf(late)).toBe('invalid_passkey');
});

test('a copied key, whose counter falls behind, is refused', async () => {
  const { prove } = await nurseWithPasskey();

  expect(await refusalOf(await prove({ counter: 2 ** 32 - 2 }))).toBeUndefined();
  expect(await refusalOf(await prove({ counter: 7 }))).toBe('invalid_passkey');
});

test("a removed member's passkey opens nothing", async () => {
  const { nurse, prove } = await nurseWithPasskey();
  await server.db.deleteFrom('membership').where('userId', '=', nurse.id).execute();

  expect(await refusalOf(await prove())).toBe('account_not_enabled');
});

test('removing a passkey shuts out the lost phone, and keeps this session', async () => {
  const { nurse, id, prove } = await nurseWithPasskey();
  const lostPhone = await signInWith(await prove());

  await nurse.call('removePasskey', { id });

  expect(await lostPhone.refusal('getMe')).toBe('unauthenticated');
  expect(await refusalOf(await prove())).toBe('invalid_passkey');
  expect((await nurse.call('listPasskeys')).items).toEqual([]);
});
