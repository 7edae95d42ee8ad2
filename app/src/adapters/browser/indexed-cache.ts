import { createStore, promisifyRequest } from 'idb-keyval';
import type { Cache } from '../../ports';

type Change = (records: IDBObjectStore) => unknown;

export function indexedCache(): Cache {
  const store = createStore('iol', 'cache');
  const waiting: Change[] = [];
  let saving: Promise<void> = Promise.resolve();

  function saveWaiting(): Promise<void> {
    const changes = waiting.splice(0);
    return store('readwrite', (records) => {
      for (const change of changes) change(records);
      records.transaction.commit();
      return promisifyRequest(records.transaction);
    });
  }

  /** Changes made during a transaction share the next. One each would fall behind a burst, and a reload would lose them. */
  function save(change: Change): Promise<void> {
    if (waiting.push(change) === 1) saving = saving.then(saveWaiting, saveWaiting);
    return saving;
  }

  return {
    async read<Value>(prefix: string) {
      await Promise.allSettled([saving]);
      return store('readonly', async (records) => {
        const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
        const [keys, values] = await Promise.all([
          promisifyRequest(records.getAllKeys(range)),
          promisifyRequest(records.getAll(range)),
        ]);
        return Object.fromEntries(keys.map((key, index) => [key as string, values[index] as Value]));
      });
    },
    write: (key, value) => save((records) => records.put(value, key)),
    erase: (keys) => save((records) => keys.map((key) => records.delete(key))),
  };
}
