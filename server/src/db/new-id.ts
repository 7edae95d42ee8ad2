import { v7 } from 'uuid';

/** Ids in the order of time keep a large table's new rows on a few pages of each index. */
export const newId = (): string => v7();
