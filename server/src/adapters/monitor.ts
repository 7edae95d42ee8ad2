import { setTimeout as pause } from 'node:timers/promises';
import Bugsnag from '@bugsnag/node';
import { bufferReports, quietBugsnagConfig, type BugsnagSettings } from '@iol/contract';
import type { Logger } from 'pino';
import type { Monitor } from '../ports';

export function serverMonitor(settings: BugsnagSettings | null, log: Logger): Monitor {
  if (!settings) return { report: () => undefined };

  function crash(err: unknown): void {
    log.fatal({ err }, 'crashed');
    process.exit(1);
  }
  const client = Bugsnag.createClient({
    ...quietBugsnagConfig(settings),
    appType: 'server',
    sendCode: false,
    logger: log,
    onUncaughtException: crash,
    // Node ends the process on one of these, and the SDK by itself would let it run on.
    onUnhandledRejection: crash,
  });
  const send = bufferReports(client, (ms) => pause(ms, undefined, { ref: false }));
  return {
    report: (error, { userId, clientId } = {}) =>
      send(error as Error, (event) => {
        event.setUser(userId);
        if (clientId) event.addMetadata('client', { id: clientId });
      }),
  };
}
