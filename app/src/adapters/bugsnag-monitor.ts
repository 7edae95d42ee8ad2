import type { Client } from '@bugsnag/browser';
import type { SendReport } from '@iol/contract';
import type { Monitor } from '../ports';

export interface Sdk {
  client: Client;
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
