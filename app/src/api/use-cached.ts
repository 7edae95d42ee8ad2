import type { Input, Output, ReadName } from '@iol/contract';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useEffectEvent } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { reads, type Stamped } from './reads';
import type { AppState } from './store';
import { useKey } from './use-read';
import { useAppDispatch, useClientId, useSession } from './use-session';

const FRESH_FOR_MS = 5 * 60_000;

export interface CachedAnswer<Name extends ReadName> extends Stamped {
  answer: Output<Name>;
}

/** Every answer of that route that the device holds for this client, whatever the input was. */
export function useCachedAnswers<Name extends ReadName>(name: Name): CachedAnswer<Name>[] {
  const clientId = useClientId();
  return useSelector((state: AppState) => {
    const { me } = state.session;
    return reads.util
      .selectCachedArgsForQuery(state, 'read')
      .filter((key) => key.name === name && key.userId === me?.id && key.clientId === clientId)
      .flatMap((key) => reads.endpoints.read.select(key)(state).data ?? []) as CachedAnswer<Name>[];
  }, shallowEqual);
}

/** Keeps a recent answer in the cache for a screen that may first open offline. A null input reads nothing. */
export function useFetchAhead<Name extends ReadName>(name: Name, input: Input<Name> | null): void {
  const store = useStore<AppState>();
  const dispatch = useAppDispatch();
  const key = useKey(name, input);
  const wanted = JSON.stringify(input);
  const revision = useSession((session) => session.revision);

  const fetchIfOld = useEffectEvent(() => {
    if (key === skipToken) return;
    const cached = reads.endpoints.read.select(key)(store.getState()).data;
    if (cached && Date.now() - Date.parse(cached.at) < FRESH_FOR_MS) return;
    dispatch(reads.util.prefetch('read', key, { force: true }));
  });
  useEffect(() => fetchIfOld(), [wanted, revision]);
}
