import { failureOf, type Failure, type ReadName } from '@iol/contract';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { call } from './call';

export interface ReadKey {
  userId: string;
  clientId: string | null;
  name: ReadName;
  input: object;
}

export interface Stamped {
  answer: unknown;
  at: string;
}

const baseQuery: BaseQueryFn<ReadKey, Stamped, Failure> = async ({ name, input, clientId }, { dispatch }) => {
  try {
    const answer = await dispatch(call(name, input as never, { clientId: clientId ?? undefined }));
    return { data: { answer, at: new Date().toISOString() } };
  } catch (error) {
    return { error: failureOf(error) };
  }
};

// No tags: invalidating one would drop the answers that are off screen, and those are the offline data.
export const reads = createApi({
  reducerPath: 'reads',
  baseQuery,
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    read: build.query<Stamped, ReadKey>({ query: (key) => key }),
    pages: build.infiniteQuery<Stamped, ReadKey, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: ({ answer }) => (answer as { next: string | null }).next,
      },
      query: ({ queryArg, pageParam }) => ({
        ...queryArg,
        input: { ...queryArg.input, after: pageParam || undefined },
      }),
    }),
  }),
});
