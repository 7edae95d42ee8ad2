import { Passkey, type PasskeyError } from 'react-native-passkey';
import type { PasskeyMishap, Passkeys } from '../../ports';

const mishaps: Record<string, PasskeyMishap> = {
  UserCancelled: 'dismissed',
  NoCredentials: 'dismissed',
  TimedOut: 'dismissed',
  CredentialAlreadyExists: 'alreadyHeld',
};

// The library rejects with plain objects.
const mishapOf = ({ error }: PasskeyError): PasskeyMishap => mishaps[error] ?? 'failed';

export const phonePasskeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  create: (options) => Passkey.create(options).catch(mishapOf),
  get: (options) => Passkey.get(options).catch(mishapOf),
};
