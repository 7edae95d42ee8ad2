import { setImmediate } from 'node:timers/promises';

/** Other requests get their turn between batches. */
export async function* inBatches<Item>(items: Iterable<Item>, size = 5000): AsyncGenerator<Item[]> {
  let batch: Item[] = [];
  for (const item of items) {
    if (batch.push(item) < size) continue;
    yield batch;
    batch = [];
    await setImmediate();
  }
  if (batch.length > 0) yield batch;
}
