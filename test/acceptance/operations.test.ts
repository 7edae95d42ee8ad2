import { once } from 'node:events';
import { cp, mkdtemp, readdir, readFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import { builtServerForFile, launch } from '../support/built-server';
import { callerWith } from '../support/caller';
import { eventually } from '../support/eventually';
import { takeMail } from '../support/mail';
import { freePort } from '../support/server';
import { clientRowOf } from '../support/set-up';

const server = builtServerForFile({ template: 'template0' });
let token;

beforeAll(async () => {
  const [made] = await Promise.all([
    server.admin('token', 'ERP central'),
    server.admin('invite', 'Rui@Fornecedor.example', 'pt'),
  ]);
  token = made.output.trimEnd().split('\n').at(-1);
  await server.start();
});

async function get(path, encodings = 'br, gzip') {
  const response = await fetch(server.url + path, { headers: { 'Accept-Encoding': encodings } });
  return { status: response.status, text: await response.text(), ...Object.fromEntries(response.headers) };
}

test('a token and an invitation made before the first start work after it, and there is no other data', async () => {
  await takeMail(server, 'rui@fornecedor.example', /Convite/);
  for (const list of ['listClients', 'listProducts'])
    expect((await callerWith(server, token).call(list)).items).toEqual([]);
});

test('the admin command answers a wrong address with its usage', async () => {
  expect(await server.admin('invite', 'rui')).toMatchObject({
    code: 1,
    errors: expect.stringMatching(/^EMAIL: .*\nUsage/),
  });
});

test('the build holds no demo data, stand-in or workbench', async () => {
  for (const folder of ['server/dist', 'app/dist/web', 'backoffice/dist']) {
    const files = (await readdir(folder, { recursive: true })).filter((name) => /\.(js|html)$/.test(name));
    const code = (await Promise.all(files.map((name) => readFile(join(folder, name), 'utf8')))).join();
    expect(files).not.toEqual([]);
    expect(
      code.match(/demo\.example|Clínica Demo|workbench|smtp-server|#region \S*\b(dev|test)\//i)?.[0],
    ).toBeUndefined();
  }
});

test.each(['/admin', '/admin/', '/admin/stock?search=21.5'])('%s is the back office', async (path) => {
  expect(await get(path)).toMatchObject({ status: 200, text: expect.stringContaining('/admin/assets/') });
});

test.each(['/', '/surgeries', '/admin'])(
  'the page %s is guarded and never kept, and its script is kept for good',
  async (path) => {
    const page = await get(path);
    const [script] = /[\w/]*\/assets\/[\w-]+\.js/.exec(page.text);

    expect(page).toMatchObject({
      'cache-control': 'no-cache',
      'content-type': expect.stringContaining('text/html'),
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'strict-transport-security': expect.any(String),
      'x-content-type-options': 'nosniff',
    });
    const plain = await get(script, 'identity');
    for (const encoding of ['br', 'gzip']) {
      const { text, ...headers } = await get(script, encoding);
      expect(headers).toMatchObject({
        'content-encoding': encoding,
        'cache-control': expect.stringContaining('immutable'),
      });
      expect(text === plain.text).toBe(true);
    }
  },
);

test("the service worker is never kept, and an old version's script is not answered with a page", async () => {
  expect(await get('/sw.js')).toMatchObject({ status: 200, 'cache-control': 'no-cache' });
  expect(await get('/admin/assets/gone-12345678.js')).toMatchObject({ status: 404 });
});

test('only large answers of the API are compressed', async () => {
  expect(await get('/api/health')).not.toHaveProperty('content-encoding');
  expect(await get('/api/openapi.json')).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': 'no-store' });
});

test.each([
  ['a port in use', {}, /^Cannot listen at HOST and PORT: .*\n$/],
  ['a folder that cannot be made', { FILES_DIR: 'package.json/files' }, /^Cannot write to FILES_DIR: .*\n$/],
])('%s stops the start with one line', async (_, settings, message) => {
  expect(await server.start(settings)).toMatchObject({ code: 1, errors: expect.stringMatching(message) });
});

test('with no build, the start says how to make one', async () => {
  const cwd = await mkdtemp(join(process.env.TEST_FOLDER, 'unbuilt-'));
  for (const file of ['server/require-build.js', 'server/package.json']) await cp(file, join(cwd, file));

  const program = await launch('start', [], { cwd }).ended;

  expect(program).toMatchObject({ code: 1, errors: 'There is no build yet. Run: npm run build\n' });
});

test('told to stop, the server finishes the request under way and then exits', async () => {
  const PORT = await freePort();
  const program = await server.start({ PORT });
  const api = `http://127.0.0.1:${PORT}/api`;
  const write = request(`${api}/admin/clients`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(write, 'continue');

  const stopped = program.stop();
  await eventually(() =>
    fetch(`${api}/health`).then(
      ({ ok }) => !ok,
      () => true,
    ),
  );
  const [response] = await once(write.end(JSON.stringify(clientRowOf())), 'response');

  expect(response.resume().statusCode).toBe(200);
  expect(await stopped).toMatchObject({ code: 0, errors: '' });
});
