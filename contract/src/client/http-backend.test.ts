import { hangUp, held, json, problem, scriptedServer } from '../../../test/stand-ins/scripted-server';
import { appRoutes } from '../app-routes';
import { createHttpBackend } from './http-backend';

const server = scriptedServer();
const unauthenticated = problem(401, 'unauthenticated');
const tokens = (n, userId = 'ana') => ({ userId, accessToken: `a${n}`, refreshToken: `r${n}`, expiresIn: 600 });
const tokensSent = () => server.requestsTo('/me').map(({ headers }) => headers.authorization.replace('Bearer ', ''));
const refreshes = () => server.requestsTo('/auth/refresh').map(({ body }) => body);

let backend, keychain;
const getMe = () => backend.call('getMe', {});

function letMinutesPass(minutes) {
  const then = Date.now() + minutes * 60_000;
  jest.spyOn(Date, 'now').mockReturnValue(then);
}

beforeEach(async () => {
  keychain = {
    read: async () => keychain.secret,
    write: async (secret) => void (keychain.secret = secret),
    erase: async () => void (keychain.secret = null),
  };
  backend = createHttpBackend({ routes: appRoutes, serverUrl: server.url, secureStore: keychain });
  await backend.startSession(tokens(1));
  server.answers('/me', json({ id: 'ana' }));
  server.answers('/auth/refresh', json(tokens(2)));
});

afterEach(() => jest.restoreAllMocks());

test('a token is refreshed a minute before it expires, and its successor is kept', async () => {
  letMinutesPass(8);
  await getMe();
  letMinutesPass(1);
  await getMe();

  expect(tokensSent()).toEqual(['a1', 'a2']);
  expect(refreshes()).toEqual([{ refreshToken: 'r1' }]);
  expect(keychain.secret).toBe('r2');
});

test('on a 401 it refreshes and sends the same write again', async () => {
  server.answers('/me', unauthenticated, json({}));

  await backend.call('updateMe', { locale: 'pt' }, { idempotencyKey: 'k' });

  const write = { body: { locale: 'pt' }, headers: { 'idempotency-key': 'k' } };
  expect(server.requestsTo('/me')).toMatchObject([write, write]);
  expect(tokensSent()).toEqual(['a1', 'a2']);
});

test('a second 401 is the answer', async () => {
  server.answers('/me', unauthenticated);

  await expect(getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(tokensSent()).toEqual(['a1', 'a2']);
});

test('simultaneous calls share one refresh, as does one whose 401 comes late', async () => {
  const slow = held();
  server.answers('/me', slow, json({}));
  const late = getMe();
  await slow.arrival;
  letMinutesPass(10);

  await Promise.all([getMe(), getMe(), getMe()]);
  unauthenticated(await slow.arrival);
  await late;

  expect(refreshes()).toHaveLength(1);
  expect(tokensSent()).toEqual(['a1', 'a2', 'a2', 'a2', 'a2']);
});

test('a refused refresh says that the session is over', async () => {
  server.answers('/auth/refresh', unauthenticated);
  letMinutesPass(10);

  await expect(getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(tokensSent()).toEqual([]);
});

test('a network failure during a refresh signs nobody out', async () => {
  server.answers('/auth/refresh', hangUp, json(tokens(2)));
  letMinutesPass(10);

  await expect(getMe()).rejects.toMatchObject({ code: 'offline' });

  expect(await getMe()).toEqual({ id: 'ana' });
  expect(refreshes()).toEqual([{ refreshToken: 'r1' }, { refreshToken: 'r1' }]);
});

test('a reloaded tab goes on with its cookie, unless another tab has signed someone else in', async () => {
  const reloadAs = (userId) => {
    const tab = createHttpBackend({ routes: appRoutes, serverUrl: server.url, cookie: 'app' });
    tab.resumeSession(userId);
    return tab.call('getMe', {});
  };

  await expect(reloadAs('rui')).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await reloadAs('ana')).toEqual({ id: 'ana' });
  expect(refreshes()).toEqual([{ cookie: 'app' }, { cookie: 'app' }]);
});

test('after signing out nothing is sent, so a cookie left behind is not kept alive', async () => {
  await backend.forgetSession();

  await expect(getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(server.requests).toEqual([]);
});

test('a refresh answered after signing out does not bring the session back', async () => {
  const slow = held();
  server.answers('/auth/refresh', slow);
  letMinutesPass(10);
  const call = getMe();
  await slow.arrival;

  await backend.forgetSession();
  json(tokens(2))(await slow.arrival);

  await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(keychain.secret).toBeNull();
});

test('nor does one that the keychain is still saving', async () => {
  keychain.write = () => backend.forgetSession();
  letMinutesPass(10);

  await expect(getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
  await expect(getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
});

test("one user's write is never sent again as the next user", async () => {
  const slow = held();
  server.answers('/me', slow, json({}));
  const write = backend.call('updateMe', { fullName: 'Ana' });
  await slow.arrival;

  await backend.forgetSession();
  await backend.startSession(tokens(9, 'rui'));
  unauthenticated(await slow.arrival);

  await expect(write).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(tokensSent()).toEqual(['a1']);
});
