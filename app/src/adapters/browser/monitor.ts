import { bufferReports, quietBugsnagConfig, type Backend } from '@iol/contract';
import type { Monitor } from '../../ports';
import { bugsnagMonitor, type Sdk } from '../bugsnag-monitor';

const RETRY_AFTER_MS = 30_000;

const pause = (ms: number): Promise<unknown> => new Promise((resume) => setTimeout(resume, ms));

async function loadSdk(backend: Backend): Promise<Sdk | null> {
  try {
    const { bugsnag } = await backend.call('getMonitoring', {});
    if (!bugsnag) return null;
    const { default: Bugsnag } = await import('@bugsnag/browser');
    const client = Bugsnag.start({
      ...quietBugsnagConfig(bugsnag),
      // What the SDK catches by itself, it tries to send only once.
      autoDetectErrors: false,
      collectUserIp: false,
      generateAnonymousId: false,
      trackInlineScripts: false,
      logger: null,
    });
    // The SDK stops after ten reports from a page, and would count each retry as one.
    return { client, send: bufferReports(client, (ms) => pause(ms).then(() => client.resetEventCount?.())) };
  } catch {
    // The app also opens with no connection.
    await pause(RETRY_AFTER_MS);
    return loadSdk(backend);
  }
}

/** Fetches the SDK only if the server has a key for it. What happens meanwhile waits, in order. */
export function browserMonitor(backend: Backend): Monitor {
  const loading = loadSdk(backend);
  const monitor = bugsnagMonitor((act) => void loading.then((sdk) => sdk && act(sdk)));
  // An extension's script, or a notice from the browser itself, comes with no error.
  addEventListener('error', ({ error }) => void (error && monitor.report(error, 'crash')));
  addEventListener('unhandledrejection', ({ reason }) => monitor.report(reason, 'crash'));
  return monitor;
}
