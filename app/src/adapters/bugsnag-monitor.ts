import type { Client } from '@bugsnag/browser';
import type { Monitor } from '../ports';

/** `withClient` runs an act on the platform's SDK: at once, when it has loaded, or never. */
export function bugsnagMonitor(withClient: (act: (client: Client) => void) => void): Monitor {
  return {
    identify: ({ userId, clientId }) =>
      withClient((client) => {
        client.setUser(userId);
        if (clientId) client.addMetadata('client', { id: clientId });
        else client.clearMetadata('client');
      }),
    report: (error, kind) =>
      withClient((client) =>
        client.notify(error as Error, (event) => {
          event.unhandled = kind === 'crash';
          event.severity = kind === 'crash' ? 'error' : 'warning';
        }),
      ),
    noteScan: (outcome) => withClient((client) => client.leaveBreadcrumb('Scan', { ...outcome })),
  };
}
