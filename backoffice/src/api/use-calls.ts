import {
  createKeyKeeper,
  failureOf,
  fetchFile,
  routes,
  type Failure,
  type FileRequest,
  type FileRouteName,
  type Input,
  type Output,
  type ReadName,
  type WriteName,
} from '@iol/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as newId } from 'uuid';
import { useSession } from './session';

export interface Read<Data> {
  data: Data | undefined;
  failure: Failure | undefined;
  isFetching: boolean;
  refresh(): unknown;
  /** When the data was read, in milliseconds. */
  readAt?: number;
  /** The data is still the previous filter's. */
  isOutdated?: boolean;
  /** Present while there is another page. */
  loadMore?(): unknown;
}

type Query = Pick<UseQueryResult, 'data' | 'error' | 'isFetching' | 'dataUpdatedAt'> & { refetch(): unknown };

const asRead = <Data>({ data, error, isFetching, dataUpdatedAt, refetch }: Query): Read<Data> => ({
  data: data as Data | undefined,
  failure: error ? failureOf(error) : undefined,
  isFetching,
  refresh: () => refetch(),
  readAt: dataUpdatedAt,
});

/** A null input reads nothing. */
export function useRead<Name extends ReadName>(name: Name, input: Input<Name> | null): Read<Output<Name>> {
  const { backend, language } = useSession();
  const query = useQuery<unknown>({
    queryKey: [name, input],
    queryFn: () => backend.call(name, input as Input<Name>, { language }),
    enabled: input !== null,
  });
  return asRead(query);
}

/** For routes that take no input and answer with numbers. Each is read once, however often it is named. */
export function useCounts(names: ReadName[]): Partial<Record<ReadName, Read<Record<string, number>>>> {
  const { backend } = useSession();
  const distinct = [...new Set(names)];
  const queries = distinct.map((name) => ({
    queryKey: [name, {}],
    queryFn: (): Promise<unknown> => backend.call(name, {}),
  }));
  return Object.fromEntries(useQueries({ queries }).map((query, index) => [distinct[index], asRead(query)]));
}

interface Page {
  items: unknown[];
  next?: string | null;
}

/** A list, which stays on screen while a new filter is read. The data is the first page, with every page's items. */
export function usePages<Name extends ReadName>(name: Name, input: Input<Name>): Read<Output<Name>> {
  const { backend, language } = useSession();
  const query = useInfiniteQuery({
    queryKey: [name, input, 'pages'],
    queryFn: async ({ pageParam }) =>
      (await backend.call(name, { ...input, after: pageParam || undefined }, { language })) as unknown as Page,
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => ({ ...pages[0], items: pages.flatMap(({ items }) => items) }) as unknown as Output<Name>,
    placeholderData: keepPreviousData,
  });
  const loadMore = query.hasNextPage ? () => query.fetchNextPage() : undefined;
  return { ...asRead<Output<Name>>(query), isOutdated: query.isPlaceholderData, loadMore };
}

export interface Attempt<Given = never, Value = unknown> {
  run(given: Given, onDone?: (value: Value) => unknown, onFailure?: (failure: Failure) => void): void;
  value: Value | undefined;
  isPending: boolean;
  failure: Failure | undefined;
  reset(): void;
}

export function useAttempt<Given, Value>(act: (given: Given) => Promise<Value>): Attempt<Given, Value> {
  const { mutateAsync, data, error, isPending, reset } = useMutation({ mutationFn: act });
  const run: Attempt<Given, Value>['run'] = (given, onDone, onFailure) =>
    void (isPending || mutateAsync(given).then(onDone, (thrown) => onFailure?.(failureOf(thrown))));
  return { run, value: data, isPending, failure: error ? failureOf(error) : undefined, reset };
}

/** A repeatable write. What is on screen is read again afterwards. An upload's bytes go in `file`. */
export function useWrite<Name extends WriteName>(name: Name): Attempt<Input<Name> & { file?: Blob }, Output<Name>> {
  const { backend, language } = useSession();
  const queries = useQueryClient();
  const [withKey] = useState(() => createKeyKeeper(newId, routes[name]));
  return useAttempt(({ file, ...input }) =>
    withKey(input, (idempotencyKey) =>
      backend.call(name, input as Input<Name>, { language, idempotencyKey, file }),
    ).finally(() => void queries.invalidateQueries()),
  );
}

async function saveFile(request: FileRequest): Promise<void> {
  const { blob, fileName } = await fetchFile(request);
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export function useDocument<Name extends FileRouteName>(name: Name): Attempt<Input<Name>, void> {
  const { backend, language } = useSession();
  return useAttempt((input) => backend.download(name, input, { language }, saveFile));
}
