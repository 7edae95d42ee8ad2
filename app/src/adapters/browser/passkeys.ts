import { mishapInBrowser } from '@iol/domain';
import { browserSupportsWebAuthn, startAuthentication, startRegistration } from '@simplewebauthn/browser';
import type { Passkeys } from '../../ports';

export const browserPasskeys: Passkeys = {
  isSupported: browserSupportsWebAuthn,
  create: (optionsJSON) => startRegistration({ optionsJSON }).catch(mishapInBrowser),
  get: (optionsJSON) => startAuthentication({ optionsJSON }).catch(mishapInBrowser),
};
