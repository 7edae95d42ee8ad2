import type { Read } from '../api';

/** For a table whose rows came with the record that holds them. One with no id goes by its position. */
export const rowsAtHand = <Row>(rows: Row[]): Read<{ items: (Row & { id: string })[] }> => ({
  data: { items: rows.map((row, index) => ({ id: String(index), ...row })) },
  failure: undefined,
  isFetching: false,
  refresh: () => undefined,
});
