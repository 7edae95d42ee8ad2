/** What Bugsnag's SDKs for the browser and for Node have in common. */
interface Report {
  severity: string;
  unhandled: boolean;
  errors: unknown[];
  breadcrumbs: unknown[];
  device: object;
  getUser(): { id?: string };
  setUser(id?: string): void;
  getMetadata(section: string): object | undefined;
  addMetadata(section: string, values: object): void;
  clearMetadata(section: string): void;
}

type Describe = (report: Report) => void;

export interface Notifier {
  notify(error: Error, describe: Describe, onDone: (failure: unknown, report: Report) => void): void;
}

export type SendReport = (error: Error, describe: Describe) => void;

const MAX_WAITING = 32;
const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 5 * 60_000;
// About a day.
const MAX_RETRIES = 300;

/** By the time of a retry, someone else may have signed in. */
const sameAs =
  (first: Report): Describe =>
  (report) => {
    const { severity, unhandled, errors, breadcrumbs, device } = first;
    Object.assign(report, { severity, unhandled, errors, breadcrumbs, device });
    report.setUser(first.getUser().id);
    report.clearMetadata('client');
    const client = first.getMetadata('client');
    if (client) report.addMetadata('client', client);
  };

/** Only the phones' SDK keeps a report while the service is down. This does it for the others, in memory. */
export function bufferReports(notifier: Notifier, pause: (ms: number) => Promise<unknown>): SendReport {
  let waiting = 0;

  async function retry(error: Error, first: Report): Promise<void> {
    waiting++;
    for (let retries = 0; retries < MAX_RETRIES; retries++) {
      await pause(Math.min(FIRST_PAUSE_MS * 2 ** retries, LONGEST_PAUSE_MS));
      const failure = await new Promise((onDone) => notifier.notify(error, sameAs(first), onDone));
      if (!failure) break;
    }
    waiting--;
  }

  return (error, describe) =>
    notifier.notify(error, describe, (failure, first) => {
      if (failure && waiting < MAX_WAITING) void retry(error, first);
    });
}
