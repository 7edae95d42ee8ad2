import { setTimeout as pause } from 'node:timers/promises';

/** Waits for something that happens in the background, and gives it. */
export async function eventually<Found>(look: () => Found | Promise<Found>, timeoutMs = 20_000) {
  for (const deadline = Date.now() + timeoutMs; Date.now() < deadline; await pause(25)) {
    const found = await look();
    if (found) return found;
  }
  throw new Error(`It never happened: ${look}`);
}
