import { serverForFile } from '../../../../test/support/server';
import { readSettings } from '../../settings';

const fingerprintOf = (byte) => Array(32).fill(byte).join(':');
const wellKnown = (server, name) => fetch(`${server.url}/.well-known/${name}`, { redirect: 'error' });

describe('with the apps named in the settings', () => {
  const ANDROID_CERT_FINGERPRINTS = `${fingerprintOf('ab')}, ${fingerprintOf('01')}`;
  const server = serverForFile({ settings: { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_FINGERPRINTS } });

  test("iOS gets the passkeys, and every link but the back office's and the API's", async () => {
    const answer = await wellKnown(server, 'apple-app-site-association');
    const { webcredentials, applinks } = await answer.json();

    expect(answer.headers.get('Content-Type')).toMatch(/^application\/json/);
    expect(webcredentials.apps).toEqual(['ABCDE12345.com.iolmanagement.app']);
    expect(applinks.details[0].appIDs).toEqual(webcredentials.apps);
    expect(applinks.details[0].components).toEqual([
      { '/': '/admin', exclude: true },
      { '/': '/admin/*', exclude: true },
      { '/': '/api', exclude: true },
      { '/': '/api/*', exclude: true },
      { '/': '*' },
    ]);
  });

  test('Android gets them for each signing certificate', async () => {
    const [{ relation, target }] = await (await wellKnown(server, 'assetlinks.json')).json();

    expect(relation).toContain('delegate_permission/common.get_login_creds');
    expect(target.package_name).toBe('com.iolmanagement.app');
    expect(target.sha256_cert_fingerprints).toEqual([fingerprintOf('AB'), fingerprintOf('01')]);
  });

  test('a fingerprint that is not SHA-256 stops the start', () => {
    const environment = { ...server.environment, ANDROID_CERT_FINGERPRINTS: 'AB:CD' };
    expect(() => readSettings(environment)).toThrow(/ANDROID_CERT_FINGERPRINTS.*SHA-256/);
  });
});

describe('with no app named', () => {
  const server = serverForFile();

  test.each(['apple-app-site-association', 'assetlinks.json'])('there is no %s', async (name) => {
    expect((await wellKnown(server, name)).status).toBe(404);
  });
});
