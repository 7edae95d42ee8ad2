import { createTokenIssuer } from '../../server/src/tokens';
import { callerWith } from '../support/caller';
import { buildClinic, buildUser } from '../support/clinic';
import { takeSignInCode } from '../support/mail';
import { serverForFile } from '../support/server';

const HOUR = 60;
const DAY = 24 * HOUR;

const server = serverForFile({ settings: { PUBLIC_URL: 'https://lentes.example' } });
const stranger = () => callerWith(server);

let clinic;
beforeEach(async () => (clinic = await buildClinic(server)));

async function verify({ email }, cookie) {
  await stranger().call('sendCode', { email });
  return stranger().send('verifyCode', { email, code: await takeSignInCode(server, email), cookie });
}

const signInOnPhone = async (user = clinic.nurse) => (await verify(user)).body;
const signInOnBrowser = () => verify(clinic.nurse, 'app');
const refresh = ({ refreshToken }) => stranger().call('refreshSession', { refreshToken });
const refusalToRefresh = ({ refreshToken }) => stranger().refusal('refreshSession', { refreshToken });
const refusalToRead = ({ accessToken }, { id } = clinic) =>
  callerWith(server, accessToken, id).refusal('listAddresses');

/** Sends back the cookie that an earlier answer set. */
function refreshInBrowser({ headers }, cookie = 'app') {
  return fetch(`${server.url}/api/auth/refresh`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Cookie: headers.get('Set-Cookie').split(';')[0] },
    body: JSON.stringify({ cookie }),
  });
}

test('after a lost refresh reply, the same token gives the same successor', async () => {
  const first = await signInOnPhone();
  const lost = await refresh(first);
  server.clock.advance(DAY);

  const second = await refresh(first);

  expect(second.refreshToken).toBe(lost.refreshToken);
  expect(second.refreshToken).not.toBe(first.refreshToken);
  expect(await refusalToRead(await refresh(second))).toBeUndefined();
});

test('a replayed old token ends that session, and no other', async () => {
  const [stolen, otherPhone] = [await signInOnPhone(), await signInOnPhone()];
  const newest = await refresh(await refresh(stolen));

  expect(await refusalToRefresh(stolen)).toBe('unauthenticated');

  expect(await refusalToRead(newest)).toBe('unauthenticated');
  expect(await refusalToRefresh(newest)).toBe('unauthenticated');
  expect(await refusalToRead(await refresh(otherPhone))).toBeUndefined();
});

test('two tabs refreshing at once both stay signed in, whichever cookie the browser keeps', async () => {
  let kept = await signInOnBrowser();

  for (const winner of [0, 1, 1, 0]) {
    const tabs = await Promise.all([refreshInBrowser(kept), refreshInBrowser(kept)]);
    for (const tab of tabs) expect(await refusalToRead(await tab.json())).toBeUndefined();
    kept = tabs[winner];
  }
});

test('a forged token opens nothing, and ends no session', async () => {
  const [real, victim] = [await signInOnPhone(), await signInOnPhone(clinic.surgeon)];
  const forger = createTokenIssuer('a guess at the secret of the server', server.clock);
  const forgeriesOf = (use) => {
    const [[header, , signature], [, claims]] = [real[use].split('.'), victim[use].split('.')];
    return [
      forger.sign(JSON.parse(Buffer.from(claims, 'base64url'))),
      `${Buffer.from('{"alg":"none","typ":"JWT"}').toString('base64url')}.${claims}.`,
      `${header}.${claims}.`,
      `${header}.${claims}.${signature}`,
    ].map((token) => ({ [use]: token }));
  };

  for (const forged of forgeriesOf('accessToken')) expect(await refusalToRead(forged)).toBe('unauthenticated');
  for (const forged of forgeriesOf('refreshToken')) expect(await refusalToRefresh(forged)).toBe('unauthenticated');
  expect(await refusalToRead(victim)).toBeUndefined();
});

test('a token serves its own use alone', async () => {
  const { accessToken, refreshToken } = await signInOnPhone();
  const challenge = Buffer.from((await stranger().call('startPasskeySignIn')).challenge, 'base64url').toString();

  for (const token of [refreshToken, challenge])
    expect(await refusalToRead({ accessToken: token })).toBe('unauthenticated');
  for (const token of [accessToken, challenge])
    expect(await refusalToRefresh({ refreshToken: token })).toBe('unauthenticated');
});

test('a removed member loses that client at once, and the session with their last one', async () => {
  const other = await buildClinic(server);
  const user = await buildUser(
    server,
    [clinic, other].map(({ id }) => ({ clientId: id, role: 'nurse' })),
  );
  const session = await signInOnPhone(user);
  const removeFrom = ({ id }) =>
    server.db.deleteFrom('membership').where('userId', '=', user.id).where('clientId', '=', id).execute();

  await removeFrom(clinic);
  expect(await refusalToRead(session)).toBe('not_a_member');
  expect(await refusalToRead(await refresh(session), other)).toBeUndefined();

  await removeFrom(other);
  expect(await refusalToRefresh(session)).toBe('unauthenticated');
  expect(await signInOnPhone(user)).toMatchObject({ code: 'account_not_enabled' });
});

test('a disabled user is out at once', async () => {
  const session = await signInOnPhone();

  await server.db.updateTable('appUser').set({ disabledAt: 'now' }).where('id', '=', clinic.nurse.id).execute();

  expect(await refusalToRead(session)).toBe('unauthenticated');
  expect(await refusalToRefresh(session)).toBe('unauthenticated');
  expect(await signInOnPhone()).toMatchObject({ code: 'account_not_enabled' });
});

test("a browser's refresh token is out of reach of scripts, other sites and the other program", async () => {
  const answer = await signInOnBrowser();

  expect(answer.body.refreshToken).toBeUndefined();
  expect(answer.headers.get('Set-Cookie').split('; ')).toEqual(
    expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict', 'Path=/api/auth']),
  );
  expect((await refreshInBrowser(answer, 'backoffice')).status).toBe(401);
  expect(Object.keys(await (await refreshInBrowser(answer)).json())).toEqual(['userId', 'accessToken', 'expiresIn']);
});

test('12 idle hours end a session in a browser, and not on a phone', async () => {
  const phone = await signInOnPhone();
  let browser = await signInOnBrowser();

  for (const [idleHours, status] of [
    [11.9, 200],
    [11.9, 200],
    [12, 401],
  ]) {
    server.clock.advance(idleHours * HOUR);
    browser = await refreshInBrowser(browser);
    expect(browser.status).toBe(status);
  }
  expect(await refusalToRefresh(phone)).toBeUndefined();
});

test('a session ends after 30 days, however recently it was refreshed', async () => {
  const first = await signInOnPhone();
  server.clock.advance(30 * DAY - 5);
  const last = await refresh(first);
  expect(await refusalToRead(last)).toBeUndefined();

  server.clock.advance(5);

  expect(await refusalToRead(last)).toBe('unauthenticated');
  expect(await refusalToRefresh(last)).toBe('unauthenticated');
});
