import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 5000;

/** Other requests get their turn between batches. */
export async function* inBatches<Item>(items: Iterable<Item>): AsyncGenerator<Item[]> {
  let batch: Item[] = [];
  for (const item of items) {
    if (batch.push(item) < BATCH_SIZE) continue;
    yield batch;
    batch = [];
    await setImmediate();
  }
  if (batch.length > 0) yield batch;
}

/** No stored text can hold NUL, so two keys are equal only when their parts are. */
export const keyOf = (...parts: (string | number | null | undefined)[]): string => parts.join('\0');
