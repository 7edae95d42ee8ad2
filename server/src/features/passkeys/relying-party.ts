import { isoBase64URL } from '@simplewebauthn/server/helpers';
import type { Settings } from '../../settings';

/** COSE's numbers for ES256, EdDSA and RS256. */
export const ALGORITHMS = [-7, -8, -257];

export const relyingPartyId = ({ PUBLIC_URL }: Settings): string => new URL(PUBLIC_URL).hostname;

export const userHandleOf = (userId: string): string => isoBase64URL.fromUTF8String(userId);

const androidOrigin = (fingerprint: string): string =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

/** Browsers and the iOS app name the site. The Android app names its signing certificate. */
export const allowedOrigins = ({ PUBLIC_URL, ANDROID_CERT_FINGERPRINTS }: Settings): string[] => [
  PUBLIC_URL,
  ...ANDROID_CERT_FINGERPRINTS.map(androidOrigin),
];
