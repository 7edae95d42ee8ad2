import Bugsnag from '@bugsnag/react-native';
import { bugsnagMonitor, isOurBreadcrumb, scrubReport } from '@iol/contract';
import type { Monitor } from '../../ports';

/** The native side starts first, and only with a key. Starting this side without it would throw. */
export function phoneMonitor(hasKey: boolean): Monitor {
  if (!hasKey) return bugsnagMonitor(() => undefined);
  const client = Bugsnag.start({ onError: scrubReport, onBreadcrumb: isOurBreadcrumb });
  return bugsnagMonitor((act) => act({ client, send: (error, describe) => client.notify(error, describe) }));
}
