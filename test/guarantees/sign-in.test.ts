import { callerWith } from '../support/caller';
import { buildClinic, buildUser } from '../support/clinic';
import { takeSignInCode } from '../support/mail';
import { serverForFile } from '../support/server';

const server = serverForFile();
const stranger = () => callerWith(server);
const atOnce = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const otherThan = (code, index = 0) => String((Number(code) + index + 1) % 1e8).padStart(8, '0');

let clinic, email;
beforeEach(async () => {
  clinic = await buildClinic(server);
  email = clinic.nurse.email;
  server.inbox.isDown = false;
  await server.db.deleteFrom('signInCode').execute();
});

const refusalToSend = (to = email) => stranger().refusal('sendCode', { email: to });
const refusalOf = (code) => stranger().refusal('verifyCode', { email, code });
const storedCodes = () => server.db.selectFrom('signInCode').selectAll().execute();

async function askForCode(to = email) {
  await stranger().call('sendCode', { email: to });
  return takeSignInCode(server, to);
}

async function codeGuessedAt(times) {
  const code = await askForCode();
  await atOnce(times, async (index) => expect(await refusalOf(otherThan(code, index))).toBe('invalid_code'));
  return code;
}

test('a code outlives four wrong guesses, and not five', async () => {
  expect(await refusalOf(await codeGuessedAt(4))).toBeUndefined();
  expect(await refusalOf(await codeGuessedAt(5))).toBe('invalid_code');
});

test('of forty simultaneous guesses, five are compared', async () => {
  await codeGuessedAt(40);

  expect(await storedCodes()).toMatchObject([{ failedTries: 5 }]);
});

test('twenty wrong guesses close the address for an hour, whatever new codes are asked for', async () => {
  for (let round = 0; round < 4; round++) await codeGuessedAt(5);

  expect(await refusalOf(await askForCode())).toBe('too_many_attempts');
  server.clock.advance(60);
  expect(await refusalOf(await askForCode())).toBeUndefined();
});

test('a code works once, even when sent ten times at once', async () => {
  const code = await askForCode();

  const refusals = await atOnce(10, () => refusalOf(code));

  expect(refusals.filter(Boolean)).toEqual(Array(9).fill('invalid_code'));
});

test('only the newest code works, and only for its own address', async () => {
  const [older, newer, colleagues] = [await askForCode(), await askForCode(), await askForCode(clinic.surgeon.email)];

  expect(await refusalOf(older)).toBe('invalid_code');
  expect(await refusalOf(colleagues)).toBe('invalid_code');
  expect(await refusalOf(newer)).toBeUndefined();
});

test.each([
  [9, undefined],
  [10, 'invalid_code'],
])('a code lasts ten minutes: tried after %i', async (minutes, refusal) => {
  const code = await askForCode();
  server.clock.advance(minutes);

  expect(await refusalOf(code)).toBe(refusal);
});

test('a code is in neither the database nor the log', async () => {
  const code = await askForCode();

  expect(JSON.stringify([await storedCodes(), server.logs])).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test('an address is sent ten unused codes an hour, however fast they are asked for', async () => {
  const refusals = await atOnce(15, () => refusalToSend());

  expect(refusals.filter(Boolean)).toEqual(Array(5).fill('too_many_attempts'));
  expect(server.inbox.mails.filter(({ to }) => to === email)).toHaveLength(10);
  expect(await refusalToSend(clinic.surgeon.email)).toBeUndefined();
  server.clock.advance(60);
  expect(await refusalToSend()).toBeUndefined();
});

test('one IP address can have 300 unused codes mailed in an hour', async () => {
  await askForCode();
  const [{ codeHash, requestedFrom, createdAt }] = await storedCodes();
  const flood = Array(298).fill({ email: 'nadie@clinica.example', codeHash, requestedFrom, createdAt });
  await server.db.insertInto('signInCode').values(flood).execute();

  expect([await refusalToSend(), await refusalToSend()]).toEqual([undefined, 'too_many_attempts']);
});

test('fifty people sign in at once from one IP address, each mistyping first', async () => {
  const people = await atOnce(50, () => buildUser(server, [{ clientId: clinic.id, role: 'nurse' }]));

  const sessions = await atOnce(50, async (index) => {
    const { email } = people[index];
    const code = await askForCode(email);
    await stranger().send('verifyCode', { email, code: otherThan(code) });
    return stranger().call('verifyCode', { email, code });
  });

  expect(sessions.map(({ userId }) => userId)).toEqual(people.map(({ id }) => id));
});

test("a mail outage is told alike to all, and costs neither the hour's codes nor the one in hand", async () => {
  const inHand = await askForCode();

  server.inbox.isDown = true;
  for (let tries = 0; tries < 11; tries++) expect(await refusalToSend()).toBe('mail_unavailable');
  expect(await refusalToSend('nadie@clinica.example')).toBe('mail_unavailable');
  expect(await refusalOf(inHand)).toBeUndefined();

  server.inbox.isDown = false;
  expect(await refusalOf(await askForCode())).toBeUndefined();
});
