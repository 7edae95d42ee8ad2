import { quietBugsnagConfig } from '../monitoring';
import { bufferReports, type Notifier } from '../report-buffer';
import type { Backend } from './backend';
import { bugsnagMonitor, type Monitor, type Sdk } from './monitor';

type ImportSdk = () => Promise<{
  default: { start(config: { apiKey: string }): Sdk['client'] & Notifier & { resetEventCount?(): void } };
}>;

interface BrowserWindow {
  addEventListener(type: 'error', listener: (event: { error: unknown }) => void): void;
  addEventListener(type: 'unhandledrejection', listener: (event: { reason: unknown }) => void): void;
}

const RETRY_AFTER_MS = 30_000;

const inBrowser = {
  // What the SDK catches by itself, it tries to send only once.
  autoDetectErrors: false,
  collectUserIp: false,
  generateAnonymousId: false,
  trackInlineScripts: false,
  logger: null,
};

const pause = (ms: number): Promise<void> => new Promise((resume) => setTimeout(resume, ms));

async function loadSdk(backend: Backend, importSdk: ImportSdk): Promise<Sdk | null> {
  try {
    const { bugsnag } = await backend.call('getMonitoring', {});
    if (!bugsnag) return null;
    const client = (await importSdk()).default.start({ ...quietBugsnagConfig(bugsnag), ...inBrowser });
    // The SDK stops after ten reports from a page, and would count each retry as one.
    return { client, send: bufferReports(client, (ms) => pause(ms).then(() => client.resetEventCount?.())) };
  } catch {
    // The app also opens with no connection.
    await pause(RETRY_AFTER_MS);
    return loadSdk(backend, importSdk);
  }
}

/** Fetches the SDK only if the server has a key for it. What happens meanwhile waits, in order. */
export function browserMonitor(window: BrowserWindow, backend: Backend, importSdk: ImportSdk): Monitor {
  const loading = loadSdk(backend, importSdk);
  const monitor = bugsnagMonitor((act) => void loading.then((sdk) => sdk && act(sdk)));
  // An extension's script, or a notice from the browser itself, comes with no error.
  window.addEventListener('error', ({ error }) => void (error && monitor.report(error, 'crash')));
  window.addEventListener('unhandledrejection', ({ reason }) => monitor.report(reason, 'crash'));
  return monitor;
}
