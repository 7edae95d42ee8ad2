import type { Me } from '@iol/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { syncProfile } from './call';
import { session } from './session';
import { useAttempt } from './use-attempt';
import type { Read } from './use-read';
import { useAppDispatch, useIsOnline, useMe, useSession } from './use-session';

/** The session's profile as a screen's `read`. Refreshing it also refreshes every other read on the screen. */
export function useFreshProfile(): Read<Me> {
  const dispatch = useAppDispatch();
  const sync = useAttempt<void, void>(() => {
    dispatch(session.actions.outdated());
    return dispatch(syncProfile());
  });

  const isOnline = useIsOnline();
  useFocusEffect(useCallback(() => void (isOnline && dispatch(syncProfile())), [dispatch, isOnline]));

  return {
    data: useMe(),
    updatedAt: useSession(({ syncedAt }) => syncedAt),
    failure: sync.failure,
    isFetching: sync.isPending,
    refresh: () => void sync.run(),
  };
}
