import type { CallOptions, Failure, Input, Output, ReadName, RouteName } from '@iol/contract';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { call } from './call';
import { reads, type ReadKey } from './reads';
import { useAppDispatch, useClientId, useSession } from './use-session';

export interface Read<Data> {
  /** From the cache at first, if it was seen before. */
  data: Data | undefined;
  failure: Failure | undefined;
  isFetching: boolean;
  updatedAt: string | undefined;
  refresh(): void;
}

export interface PagedRead<Data> extends Read<Data> {
  hasMore: boolean;
  loadMore(): void;
}

export function useKey(name: ReadName, input: object | null): ReadKey | typeof skipToken {
  const userId = useSession(({ me }) => me?.id);
  const clientId = useClientId();
  return input && userId ? { userId, clientId, name, input } : skipToken;
}

interface Query {
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): unknown;
}

/** Reads again on returning to the screen, and when something may have changed while it shows. */
function useFresh({
  error,
  isFetching,
  isUninitialized,
  refetch,
}: Query): Pick<Read<never>, 'failure' | 'isFetching' | 'refresh'> {
  const navigation = useNavigation();
  const revision = useSession((session) => session.revision);
  const readAt = useRef<number | null>(revision);
  const refresh = useCallback(() => void (isUninitialized || refetch()), [isUninitialized, refetch]);

  // By events, since `useIsFocused` would draw the whole screen once more as it is left.
  useEffect(() => navigation.addListener('blur', () => (readAt.current = null)), [navigation]);
  useFocusEffect(
    useCallback(() => {
      if (isFetching || readAt.current === revision) return;
      readAt.current = revision;
      refresh();
    }, [isFetching, revision, refresh]),
  );

  return { failure: error as Failure | undefined, isFetching, refresh };
}

/** A null input reads nothing. */
export function useRead<Name extends ReadName>(name: Name, input: Input<Name> | null): Read<Output<Name>> {
  const query = reads.useReadQuery(useKey(name, input));
  return {
    ...useFresh(query),
    data: query.currentData?.answer as Output<Name> | undefined,
    updatedAt: query.currentData?.at,
  };
}

/** For a route that takes `after` and answers `{ items, next }`. The data is the first page, with every page's items. */
export function usePages<Name extends ReadName>(name: Name, input: Input<Name> | null): PagedRead<Output<Name>> {
  const query = reads.usePagesInfiniteQuery(useKey(name, input));
  const pages = query.currentData?.pages;
  const data = useMemo(() => {
    const answers = pages?.map((page) => page.answer as { items: unknown[] });
    return answers && ({ ...answers[0], items: answers.flatMap(({ items }) => items) } as Output<Name>);
  }, [pages]);
  const loadMore = (): void => void (query.hasNextPage && !query.isFetching && query.fetchNextPage());
  return { ...useFresh(query), data, updatedAt: pages?.[0]?.at, hasMore: query.hasNextPage, loadMore };
}

type Call = <Name extends RouteName>(name: Name, input: Input<Name>, options?: CallOptions) => Promise<Output<Name>>;

/** A call that never touches the cache, as a verdict must not. It rejects with an `ApiError`. */
export function useCall(): Call {
  const dispatch = useAppDispatch();
  const clientId = useClientId() ?? undefined;
  return useCallback<Call>(
    (name, input, options) => dispatch(call(name, input, { clientId, ...options })),
    [dispatch, clientId],
  );
}
