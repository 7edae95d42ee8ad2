import type { AppStore } from '../api/store';
import type { Monitor } from '../ports';

/** Follows the store and not a screen, so that a crash on the first drawing already has its ids. */
export function identifyToMonitor(store: AppStore, monitor: Monitor): void {
  let known = store.getState().session;
  store.subscribe(() => {
    const { session } = store.getState();
    if (session.me?.id === known.me?.id && session.clientId === known.clientId) return;
    known = session;
    monitor.identify({ userId: session.me?.id, clientId: session.clientId });
  });
}
