import type { ProductKind, Reason, VerdictColour } from '@iol/domain';
import type { Reporter } from '../monitoring';
import type { SendReport } from '../report-buffer';

/** Codes only: nothing of the label, the surgery or the patient. */
export interface ScanOutcome {
  kind: ProductKind;
  verdict: VerdictColour | 'queued';
  reason: Reason | null;
}

export interface Monitor {
  identify(reporter: Reporter): void;
  report(error: unknown, kind: 'crash' | 'handled'): void;
  /** A breadcrumb, which goes out with the next report. */
  noteScan(outcome: ScanOutcome): void;
}

/** What Bugsnag's SDKs for phones and for the browser have in common. */
export interface Sdk {
  client: {
    setUser(id?: string): void;
    addMetadata(section: string, values: object): void;
    clearMetadata(section: string): void;
    leaveBreadcrumb(message: string, values: object): void;
  };
  send: SendReport;
}

/** `withSdk` runs an act on the platform's SDK: at once, when it has loaded, or never. */
export function bugsnagMonitor(withSdk: (act: (sdk: Sdk) => void) => void): Monitor {
  return {
    identify: ({ userId, clientId }) =>
      withSdk(({ client }) => {
        client.setUser(userId);
        if (clientId) client.addMetadata('client', { id: clientId });
        else client.clearMetadata('client');
      }),
    report: (error, kind) =>
      withSdk(({ send }) =>
        send(error as Error, (event) => {
          event.unhandled = kind === 'crash';
          event.severity = kind === 'crash' ? 'error' : 'warning';
        }),
      ),
    noteScan: (outcome) => withSdk(({ client }) => client.leaveBreadcrumb('Scan', { ...outcome })),
  };
}
