import { spawnSync } from 'node:child_process';

// An empty value outranks the developer's own app/.env, and counts as not set.
const unset = { SERVER_URL: '', BUGSNAG_API_KEY: '', BUILD_NUMBER: '' };
const print = (settings, ...flags) =>
  spawnSync(process.execPath, ['app/scripts/print-settings.mjs', ...flags], {
    env: { ...unset, ...settings },
    encoding: 'utf8',
  });

test('with no settings, a debug build reaches `npm run dev` and is not monitored', () => {
  expect(JSON.parse(print({}).stdout)).toMatchObject({ SERVER_URL: 'http://localhost:5173', BUGSNAG_API_KEY: '' });
});

test('links and passkeys get their host from the address', () => {
  expect(JSON.parse(print({ SERVER_URL: 'https://lio.example:8443/' }).stdout)).toMatchObject({
    SERVER_URL: 'https://lio.example:8443',
    SERVER_HOST: 'lio.example',
  });
});

test('a release accepts HTTPS, and prints no password', () => {
  const settings = { SERVER_URL: 'https://lio.example', ANDROID_KEYSTORE_PASSWORD: 'secret' };
  expect(print(settings, '--release')).toMatchObject({ status: 0, stdout: '', stderr: '' });
});

test.each([
  ['SERVER_URL', ''],
  ['SERVER_URL', 'http://lio.example'],
  ['SERVER_URL', 'https://lio.example/api'],
  ['BUGSNAG_API_KEY', 'not-a-key'],
])('a release refuses %s=%s by name', (name, value) => {
  const answer = print({ SERVER_URL: 'https://lio.example', [name]: value }, '--release');
  expect(answer).toMatchObject({ status: 1, stderr: expect.stringContaining(name) });
});
