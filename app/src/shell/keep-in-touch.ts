import { AppState } from 'react-native';
import { syncProfile } from '../api/call';
import { session } from '../api/session';
import type { AppStore } from '../api/store';
import type { Network } from '../ports';

const PROBE_INTERVAL_MS = 5000;

/** Notices a lost connection, a regained one, and a return to the app. Gives the function that stops it. */
export function keepInTouch(store: AppStore, network: Network): () => void {
  const probe = (): void => void store.dispatch(syncProfile());

  // Hospital Wi-Fi can be connected and lead nowhere, so only the server's answer counts as being back.
  const stopListening = network.onChange((connected) =>
    connected ? probe() : store.dispatch(session.actions.connectionChanged(false)),
  );
  const timer = setInterval(() => store.getState().session.isOnline || probe(), PROBE_INTERVAL_MS);
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    store.dispatch(session.actions.outdated());
    probe();
  });

  return () => {
    stopListening();
    clearInterval(timer);
    foreground.remove();
  };
}
