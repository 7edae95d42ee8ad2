import type { Client } from '@bugsnag/browser';
import { quietBugsnagConfig, type Backend } from '@iol/contract';
import type { Monitor } from '../../ports';
import { bugsnagMonitor } from '../bugsnag-monitor';

const RETRY_AFTER_MS = 30_000;

async function loadClient(backend: Backend): Promise<Client | null> {
  try {
    const { bugsnag } = await backend.call('getMonitoring', {});
    if (!bugsnag) return null;
    const { default: Bugsnag } = await import('@bugsnag/browser');
    return Bugsnag.start({
      ...quietBugsnagConfig(bugsnag),
      collectUserIp: false,
      generateAnonymousId: false,
      trackInlineScripts: false,
      logger: null,
    });
  } catch {
    // The app also opens with no connection.
    await new Promise((resolve) => setTimeout(resolve, RETRY_AFTER_MS));
    return loadClient(backend);
  }
}

/** Fetches the SDK only if the server has a key for it. What happens meanwhile waits, in order. */
export function browserMonitor(backend: Backend): Monitor {
  const loading = loadClient(backend);
  const monitor = bugsnagMonitor((act) => void loading.then((client) => client && act(client)));

  const untilLoaded = new AbortController();
  const { signal } = untilLoaded;
  addEventListener('error', ({ error }) => monitor.report(error, 'crash'), { signal });
  addEventListener('unhandledrejection', ({ reason }) => monitor.report(reason, 'crash'), { signal });
  void loading.then(() => untilLoaded.abort());
  return monitor;
}
