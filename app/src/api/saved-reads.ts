import type { Cache } from '../ports';
import { reads, type ReadKey } from './reads';
import type { Thunk } from './session';

export interface SavedRead {
  endpointName: string;
  arg: ReadKey;
  value: unknown;
  savedAt: number;
}

const MAX_SAVED_READS = 300;

export const readsPrefix = (userId: string): string => `read/${userId}/`;

export function restoreReads(userId: string): Thunk {
  return async (dispatch, _, { cache }) => {
    const saved = Object.entries(await cache.read<SavedRead>(readsPrefix(userId)));
    saved.sort(([, one], [, other]) => other.savedAt - one.savedAt);
    dispatch(reads.util.upsertQueryEntries(saved.slice(0, MAX_SAVED_READS).map(([, entry]) => entry as never)));
    await cache.erase(saved.slice(MAX_SAVED_READS).map(([key]) => key));
  };
}

export async function eraseReads(cache: Cache, userId: string): Promise<void> {
  await cache.erase(Object.keys(await cache.read(readsPrefix(userId))));
}
