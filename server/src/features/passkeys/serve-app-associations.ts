import type { FastifyInstance } from 'fastify';
import type { Settings } from '../../settings';

const APP_ID = 'com.iolmanagement.app';

// The first pattern that matches decides.
const linkedPaths = [
  ...['/admin', '/admin/*', '/api', '/api/*'].map((path) => ({ '/': path, exclude: true })),
  { '/': '*' },
];

/** The files by which iOS and Android let the app use this site's passkeys and open its links. */
export function serveAppAssociations(
  http: FastifyInstance,
  { APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS }: Settings,
): void {
  if (APPLE_TEAM_ID) {
    const apps = [`${APPLE_TEAM_ID}.${APP_ID}`];
    http.get('/.well-known/apple-app-site-association', () => ({
      webcredentials: { apps },
      applinks: { details: [{ appIDs: apps, components: linkedPaths }] },
    }));
  }

  if (ANDROID_CERT_FINGERPRINTS.length > 0) {
    http.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS },
      },
    ]);
  }
}
