import { createStore, delMany, promisifyRequest, set } from 'idb-keyval';
import type { Cache } from '../../ports';

export function indexedCache(): Cache {
  const store = createStore('iol', 'cache');
  return {
    read: <Value>(prefix: string) =>
      store('readonly', async (records) => {
        const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
        const [keys, values] = await Promise.all([
          promisifyRequest(records.getAllKeys(range)),
          promisifyRequest(records.getAll(range)),
        ]);
        return Object.fromEntries(keys.map((key, index) => [key as string, values[index] as Value]));
      }),
    write: (key, value) => set(key, value, store),
    erase: (keys) => delMany(keys, store),
  };
}
