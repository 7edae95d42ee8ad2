import type { Clock } from '../../server/src/ports';

export interface MovableClock extends Clock {
  /** The clock runs on from that instant. */
  set(instant: Date | string): void;
  advance(minutes: number): void;
  reset(): void;
}

export function movableClock(): MovableClock {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set: (instant) => void (offset = new Date(instant).getTime() - Date.now()),
    advance: (minutes) => void (offset += minutes * 60_000),
    reset: () => void (offset = 0),
  };
}
