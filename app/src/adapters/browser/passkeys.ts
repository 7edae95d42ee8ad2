import { browserSupportsWebAuthn, startAuthentication, startRegistration } from '@simplewebauthn/browser';
import type { PasskeyMishap, Passkeys } from '../../ports';

// For privacy's sake, a browser with no passkey answers as if the user had cancelled.
const mishaps: Record<string, PasskeyMishap> = {
  NotAllowedError: 'dismissed',
  AbortError: 'dismissed',
  InvalidStateError: 'alreadyHeld',
};

const mishapOf = ({ name }: Error): PasskeyMishap => mishaps[name] ?? 'failed';

export const browserPasskeys: Passkeys = {
  isSupported: browserSupportsWebAuthn,
  create: (optionsJSON) => startRegistration({ optionsJSON }).catch(mishapOf),
  get: (optionsJSON) => startAuthentication({ optionsJSON }).catch(mishapOf),
};
