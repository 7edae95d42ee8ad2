import { createStore, delMany, entries, set } from 'idb-keyval';
import type { Cache } from '../../ports';

export function indexedCache(): Cache {
  const store = createStore('iol', 'cache');
  return {
    async read<Value>(prefix: string) {
      const all = await entries<string, Value>(store);
      return Object.fromEntries(all.filter(([key]) => key.startsWith(prefix)));
    },
    write: (key, value) => set(key, value, store),
    erase: (keys) => delMany(keys, store),
  };
}
