import { config } from 'dotenv';
import { SetupError } from '../settings';

/** Reads `.env`, then runs the program. What the operator can mend is said without a stack trace. */
export async function runProgram(main: () => Promise<void>): Promise<void> {
  config({ quiet: true });
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}

export function stopOnSignal(stop: () => Promise<unknown>): void {
  let stopping: Promise<unknown> | undefined;
  // npm passes Ctrl-C on, so the signal can come twice.
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void (stopping ??= stop().then(() => process.exit())));
}
