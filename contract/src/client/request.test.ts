import { hangUp, held, json, problem, scriptedServer } from '../../../test/stand-ins/scripted-server';
import { appRoutes } from '../app-routes';
import { createHttpBackend } from './http-backend';

const server = scriptedServer();
const page = (status) => (response) => response.writeHead(status, { 'Content-Type': 'text/html' }).end('<h1>Hola</h1>');

let backend;
const write = () => backend.call('updateMe', { locale: 'pt' });

beforeEach(() => {
  backend = createHttpBackend({ routes: appRoutes, serverUrl: server.url });
  return backend.startSession({ userId: 'ana', accessToken: 'a1', expiresIn: 600 });
});

afterEach(() => jest.useRealTimers());

test('text stays text in a path and in a query', async () => {
  server.answers('/surgeries/..%2Fme%3F', json({}));

  await backend.call('getSurgery', { id: '../me?', after: 'a&b=#ñ', to: undefined }, { clientId: 'c', language: 'pt' });

  const [{ url, headers }] = server.requests;
  expect([...url.searchParams]).toEqual([['after', 'a&b=#ñ']]);
  expect(headers).toMatchObject({ authorization: 'Bearer a1', 'x-client-id': 'c', 'accept-language': 'pt' });
});

test('a public call carries no token, and its 401 starts no refresh', async () => {
  server.answers('/auth/verify', problem(401, 'invalid_code'));

  await expect(backend.call('verifyCode', {})).rejects.toMatchObject({ code: 'invalid_code' });
  expect(server.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
});

const errors = [{ field: 'locale', message: 'Obligatorio' }];

test.each([
  ['a refusal', problem(403, 'no_access'), { code: 'no_access' }],
  ["a field's error", problem(400, 'invalid_input', errors), { code: 'invalid_input', errors }],
  ["a newer server's refusal", problem(409, 'not_yet_invented'), { code: 'invalid_input' }],
  ['a fault in the server', problem(500, 'internal_error'), { code: 'internal_error' }],
  ["a proxy's error page", page(502), { code: 'unavailable' }],
  ["a proxy's own 401", page(401), { code: 'unavailable' }],
  ["a guest network's welcome page", page(200), { code: 'offline' }],
  ['a dropped connection', hangUp, { code: 'offline' }],
])('%s is named and not retried', async (_, answer, failure) => {
  server.answers('/me', answer);

  await expect(write()).rejects.toMatchObject(failure);
  expect(server.requests).toHaveLength(1);
});

describe('a slow server', () => {
  async function writeAnsweredAfter(ms, answer) {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    const slow = held();
    server.answers('/me', slow);
    const outcome = write().catch(({ code }) => code);
    const response = await slow.arrival;
    jest.advanceTimersByTime(ms);
    answer(response);
    return outcome;
  }

  test('is awaited for ten seconds', async () => {
    expect(await writeAnsweredAfter(9999, json({}))).toEqual({});
  });

  test('then times out, and is not asked again', async () => {
    expect(await writeAnsweredAfter(10_000, json({}))).toBe('timeout');
    expect(server.requests).toHaveLength(1);
  });
});
