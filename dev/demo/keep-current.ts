import { setInterval } from 'node:timers/promises';
import type { Demo } from './demo';
import { todaysList } from './stories/operating-lists';

const NEW_DAY_CHECK_MS = 300_000;

/** Sees to it that there is always a list for today. */
export async function keepCurrent(demo: Demo): Promise<void> {
  // Whoever is trying the product may have disabled the surgeon or the module; that must not stop it starting.
  const bookToday = (): Promise<void> =>
    todaysList(demo).catch((err: unknown) => demo.runtime.ports.log.warn({ err }, "could not book today's list"));
  await bookToday();

  async function bookEachDay(): Promise<void> {
    for await (const book of setInterval(NEW_DAY_CHECK_MS, bookToday, { ref: false })) await book();
  }
  void bookEachDay();
}
