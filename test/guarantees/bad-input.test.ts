import { buildRequest, pathParameters, routes, takesJsonBody } from '@iol/contract';
import { buildClinic } from '../support/clinic';
import { extremes, LONE_SURROGATE, nestDeeply, outOfRange, unstorableTexts, wronglyTyped } from './bad-input-values';
import { exampleOf } from './examples';
import { fieldsOf, valueAt, withValueAt } from './input-fields';
import { worldForFile } from './world';

const world = worldForFile();
const { server } = world;

afterEach(() => jest.restoreAllMocks());

const isScannedCode = ({ description }) => description?.includes('scanner');

function hasLimit({ type, format, pattern, ...rules }) {
  if (type === 'array') return 'maxItems' in rules;
  if (type === 'object') return !rules.additionalProperties;
  if (type !== 'string') return type !== undefined;
  const isBoundedPattern = pattern && !/[*+]|,}/.test(pattern);
  return Boolean(rules.maxLength || rules.enum || rules.const || ['uuid', 'date'].includes(format) || isBoundedPattern);
}

test('every string and list of every input has a stated limit', () => {
  const unlimited = Object.entries(routes).flatMap(([name, route]) =>
    fieldsOf(route).flatMap((field) => (hasLimit(field) ? [] : `${name}.${field.name}`)),
  );
  expect(unlimited).toEqual([]);
});

/** Sends variations on a request that would succeed. None is committed, so each meets the same records. */
async function prepare(name) {
  const clinic = await buildClinic(server);
  const { input, file } = await exampleOf(name, clinic, world);
  const options = { serverUrl: '', accessToken: world.rightCaller(name, clinic).accessToken, clientId: clinic.id };

  const { transact } = server.runtime.database;
  jest.replaceProperty(server.runtime, 'database', {
    ...server.runtime.database,
    transact: (work) => transact(work, () => false),
  });

  async function send({ sent = input, headers, body }) {
    const request = buildRequest(routes[name], sent, options);
    const payload = body ?? file ?? nestDeeply(request.body);
    const { method, url } = request;
    const answer = await server.http.inject({ method, url, headers: { ...request.headers, ...headers }, payload });
    const isProblem = answer.headers['content-type'].startsWith('application/problem+json');
    return { status: answer.statusCode, ...(isProblem && answer.json()) };
  }
  return { input, send };
}

const isRefused = ({ status, title }) => status >= 400 && status < 500 && Boolean(title);
const isHandled = (answer) => answer.status < 300 || isRefused(answer);

const timesMet = new Map();

/** A rule gets all its cases where it is first met, and one of them, in turn, wherever it is used again. */
function inTurn(rule, cases) {
  const key = JSON.stringify(rule);
  const times = timesMet.get(key) ?? 0;
  timesMet.set(key, times + 1);
  return times === 0 || process.env.EVERY_BAD_INPUT ? cases : cases.slice(times % cases.length).slice(0, 1);
}

function fieldCases(route, input) {
  return fieldsOf(route).flatMap((field) => {
    const isInPath = pathParameters(route).includes(field.name);
    const isInJson = takesJsonBody(route) && !isInPath;
    const namesField = (answer) =>
      isRefused(answer) && answer.errors?.some((error) => error.field.startsWith(field.name));
    const isClear = isInPath ? isRefused : namesField;
    const unstorable = unstorableTexts.filter(
      (text) => field.type === 'string' && (isInJson || text !== LONE_SURROGATE),
    );

    const expecting = (isRight, values) =>
      values.map((value) => ({ what: [field.name, value], sent: withValueAt(input, field.path, value), isRight }));
    const breaches = [
      ...expecting(isClear, [...outOfRange(field), ...(isInJson ? wronglyTyped(field) : [])]),
      // A scanner may read any bytes, and the answer to those is "unreadable".
      ...expecting(isScannedCode(field) ? isHandled : isClear, unstorable),
    ];
    return [
      ...inTurn({ ...field, path: null, name: null, isInPath, isInJson }, breaches),
      ...expecting(isHandled, [...extremes(field, valueAt(input, field.path)), ...(isInJson ? [null] : [])]),
    ];
  });
}

function bodyCases(route) {
  if (!takesJsonBody(route) && !route.upload) return [];
  const malformed = ['{"a":', '[]', '"text"', '{"__proto__":{"a":1}}', '\u0000', Buffer.from([0xff, 0xfe, 0x7b])];
  const tooLong = String((route.maxBodyBytes ?? 2 ** 20) + 1);
  return [
    ...inTurn(
      route.upload ? route.path : 'JSON',
      malformed.map((body) => ({ what: ['body', body], body, isRight: isRefused })),
    ),
    { what: ['long body'], headers: { 'Content-Length': tooLong }, isRight: ({ code }) => code === 'too_large' },
  ];
}

function headerCases({ access }) {
  const garbling = (isRight, ...names) => {
    const headers = Object.fromEntries(names.map((name) => [name, `Bearer %zz;q=ÿ,"'.=${'9'.repeat(2000)}`]));
    return { what: names, headers, isRight };
  };
  return [
    garbling(isHandled, 'Accept-Language', 'Accept-Encoding', 'Cookie', 'X-Forwarded-For'),
    ...inTurn(access, [
      garbling(access === 'public' ? isHandled : isRefused, 'Authorization'),
      garbling(access.roles ? isRefused : isHandled, 'X-Client-Id'),
      garbling(isHandled, 'Idempotency-Key'),
      garbling(isHandled, 'Content-Type'),
    ]),
  ];
}

test.each(Object.entries(routes))('%s answers bad input clearly, and never fails on it', async (name, route) => {
  const { input, send } = await prepare(name);

  const wronglyAnswered = [];
  for (const { what, isRight, ...request } of [
    ...fieldCases(route, input),
    ...bodyCases(route),
    ...headerCases(route),
  ]) {
    const answer = await send(request);
    const cause = answer.status === 500 ? server.logs.findLast(({ err }) => err).err.message : answer.code;
    if (!isRight(answer)) wronglyAnswered.push(`${JSON.stringify(what).slice(0, 60)}: ${answer.status} ${cause}`);
  }
  expect(wronglyAnswered).toEqual([]);
});

test.each(['%', '%00', '%ED%A0%80', '..%2F..', '9'.repeat(5000)].map((id) => [id.slice(0, 12), id]))(
  'a path that holds %s is refused',
  async (_, id) => {
    const headers = { Authorization: `Bearer ${world.erp.accessToken}` };
    const answer = await fetch(`${server.url}/api${routes.getUser.path.replace(':id', id)}`, { headers });
    expect(isRefused(await answer.json())).toBe(true);
  },
);
