import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { usePorts } from '../ports';
import type { AppState } from './store';
import { unsent, unsentPrefix, type UnsentKind, type UnsentRecord } from './unsent';
import { useClient, useMe } from './use-session';

export interface UnsentShelf<Work> {
  /** In the order first kept. */
  all: Work[];
  /** Adds the work, or replaces the one with its id. Resolves once it would survive a restart. */
  keep(work: Work): Promise<void>;
  drop(ids: string[]): Promise<void>;
  /** Takes up what another tab has done to that work, and says whether it had done anything. */
  catchUp(id: string): Promise<boolean>;
}

const prefixOf = (userId: string, clientId: string, kind: UnsentKind): string =>
  `${unsentPrefix(userId)}${clientId}/${kind}/`;

let lastOrder = 0;
// Work that the device has not managed to store is missing there, though no other tab has dropped it.
const unstored = new Set<string>();

/** One kind of this user's unsent work for this client. It outlives restarts and signing out. */
export function useUnsent<Work extends { id: string }>(kind: UnsentKind): UnsentShelf<Work> {
  const { cache } = usePorts();
  const store = useStore<AppState>();
  const records = useSelector((state: AppState) => state.unsent);
  const prefix = prefixOf(useMe().id, useClient().clientId, kind);

  const all = useMemo(() => {
    const ofKind = Object.entries(records).filter(([key]) => key.startsWith(prefix));
    return ofKind.sort(([, one], [, other]) => one.order - other.order).map(([, { work }]) => work as Work);
  }, [records, prefix]);

  const changes = useMemo(
    () => ({
      keep(work: Work) {
        const key = prefix + work.id;
        const record = {
          work,
          order: store.getState().unsent[key]?.order ?? (lastOrder = Math.max(Date.now(), lastOrder + 1)),
        };
        store.dispatch(unsent.actions.kept([key, record]));
        unstored.add(key);
        return cache.write(key, record).then(() => void unstored.delete(key));
      },
      drop(ids: string[]) {
        const keys = ids.map((id) => prefix + id);
        store.dispatch(unsent.actions.dropped(keys));
        return cache.erase(keys);
      },
      async catchUp(id: string) {
        const key = prefix + id;
        if (unstored.has(key)) return false;
        const known = store.getState().unsent[key];
        const stored = (await cache.read<UnsentRecord>(key))[key];
        if (known !== store.getState().unsent[key]) return true;
        if (JSON.stringify(stored) === JSON.stringify(known)) return false;
        store.dispatch(stored ? unsent.actions.kept([key, stored]) : unsent.actions.dropped([key]));
        return true;
      },
    }),
    [cache, store, prefix],
  );
  return { all, ...changes };
}

/** Of every kind and client. */
export const useUnsentCount = (): number => useSelector((state: AppState) => Object.keys(state.unsent).length);

export function useUnsentCountAt(clientId: string, kinds: UnsentKind[]): number {
  const userId = useMe().id;
  const isCounted = (key: string): boolean => kinds.some((kind) => key.startsWith(prefixOf(userId, clientId, kind)));
  return useSelector((state: AppState) => Object.keys(state.unsent).filter(isCounted).length);
}
