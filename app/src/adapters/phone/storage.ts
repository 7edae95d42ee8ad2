import type { SecureStore } from '@iol/contract';
import { viewDocument } from '@react-native-documents/viewer';
import { AppState, Platform } from 'react-native';
import blobUtil from 'react-native-blob-util';
import * as Keychain from 'react-native-keychain';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import type { Cache, Documents } from '../../ports';
import { encryptedCache } from './encrypted-cache';
import { viewedDocuments } from './viewed-documents';

export function secretInKeychain(service: string): SecureStore {
  return {
    async read() {
      const saved = await Keychain.getGenericPassword({ service });
      return saved ? saved.password : null;
    },
    async write(secret) {
      await Keychain.setGenericPassword(service, secret, {
        service,
        // A reply can arrive after the phone has locked. Neither choice follows a backup to another phone.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async erase() {
      await Keychain.resetGenericPassword({ service });
    },
  };
}

export const phoneCache = (): Cache => encryptedCache({ createMMKV, deleteMMKV }, secretInKeychain('cache-key'));

export function phoneDocuments(): Documents {
  const documents = viewedDocuments(blobUtil, viewDocument);
  // Android shows a file in another app, so coming back means it is closed. iOS gives no such sign.
  if (Platform.OS === 'android')
    AppState.addEventListener('change', (state) => void (state === 'active' && documents.discardShown()));
  return documents;
}
