import { encryptedCache } from '../../app/src/adapters/phone/encrypted-cache';

function phone() {
  const file = new Map();
  const keychain = {
    secret: null,
    read: jest.fn(async () => keychain.secret),
    write: async (secret) => void (keychain.secret = secret),
  };
  const mmkv = {
    deleteMMKV: () => file.clear(),
    createMMKV: jest.fn(() => ({
      getAllKeys: () => [...file.keys()],
      getString: (key) => file.get(key),
      set: (key, value) => void file.set(key, value),
      remove: (key) => file.delete(key),
    })),
  };
  return { keychain, mmkv, start: () => encryptedCache(mmkv, keychain) };
}

test('operations asked before the key arrives keep their order, and outlive a restart', async () => {
  const { start } = phone();
  const cache = start();
  await Promise.all([
    cache.write('unsent/1', 'first'),
    cache.write('unsent/2', { eye: 'left' }),
    cache.erase(['unsent/1']),
    cache.write('session', {}),
  ]);

  expect(await start().read('unsent/')).toEqual({ 'unsent/2': { eye: 'left' } });
});

test('each phone makes one key of its own, of the size that AES-256 takes', async () => {
  const [one, other] = [phone(), phone()];
  for (const { start } of [one, one, other]) await start().read('');
  const opened = { id: 'cache', encryptionKey: one.keychain.secret, encryptionType: 'AES-256' };

  expect(one.mmkv.createMMKV.mock.calls).toEqual([[opened], [opened]]);
  expect(Buffer.byteLength(one.keychain.secret)).toBe(32);
  expect(other.keychain.secret).not.toBe(one.keychain.secret);
});

test('a lost key starts an empty cache', async () => {
  const { start, keychain } = phone();
  await start().write('session', {});
  keychain.secret = null;

  expect(await start().read('')).toEqual({});
});

test('a keychain that fails once loses no unsent work', async () => {
  const { start, keychain } = phone();
  await start().write('unsent/1', 'implant');
  keychain.read.mockRejectedValueOnce(new Error('locked'));
  const cache = start();

  await expect(cache.read('unsent/')).rejects.toThrow('locked');
  expect(await cache.read('unsent/')).toEqual({ 'unsent/1': 'implant' });
});
