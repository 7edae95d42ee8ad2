import { ApiError } from '@iol/contract';
import type { Monitor } from '../ports';

// One error passes several handlers on its way up.
let lastReported: unknown;

/** A refusal or network trouble is no fault of the app, and the server reports its own. */
export function reportSurprise(monitor: Monitor, error: unknown): void {
  if (error instanceof ApiError || error === lastReported) return;
  lastReported = error;
  monitor.report(error, 'handled');
}
