import type { SecureStore } from '@iol/contract';
import type * as Mmkv from 'react-native-mmkv';
import type { Cache } from '../../ports';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const STORE_ID = 'cache';

/** MMKV takes its key as text of at most 32 bytes, so each byte is one of 64 ASCII characters. */
const newKey = (): string =>
  String.fromCharCode(...crypto.getRandomValues(new Uint8Array(32)).map((byte) => 48 + (byte % 64)));

export function encryptedCache(mmkv: Pick<typeof Mmkv, 'createMMKV' | 'deleteMMKV'>, keyStore: SecureStore): Cache {
  let opening: Promise<Mmkv.MMKV> | undefined;

  async function startAfresh(): Promise<string> {
    // Whatever was written under a lost key can never be read.
    mmkv.deleteMMKV(STORE_ID);
    const key = newKey();
    await keyStore.write(key);
    return key;
  }

  async function open(): Promise<Mmkv.MMKV> {
    try {
      const encryptionKey = (await keyStore.read()) ?? (await startAfresh());
      return mmkv.createMMKV({ id: STORE_ID, encryptionKey, encryptionType: 'AES-256' });
    } catch (error) {
      // A keychain that fails may still hold the key to unsent work, so the next operation asks it again.
      opening = undefined;
      throw error;
    }
  }

  const withStore = <Result>(act: (store: Mmkv.MMKV) => Result): Promise<Result> => (opening ??= open()).then(act);

  return {
    read: (prefix) =>
      withStore((store) => {
        const keys = store.getAllKeys().filter((key) => key.startsWith(prefix));
        return Object.fromEntries(keys.map((key) => [key, JSON.parse(store.getString(key) as string)]));
      }),
    write: (key, value) => withStore((store) => store.set(key, JSON.stringify(value))),
    erase: (keys) => withStore((store) => keys.forEach((key) => store.remove(key))),
  };
}
