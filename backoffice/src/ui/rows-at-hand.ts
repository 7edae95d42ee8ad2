import type { Read } from '../api';

/** For a table whose rows came with the record that holds them. */
export const rowsAtHand = <Row>(items: Row[]): Read<{ items: Row[] }> => ({
  data: { items },
  failure: undefined,
  isFetching: false,
  refresh: () => undefined,
});
