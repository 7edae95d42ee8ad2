import { useState, useSyncExternalStore } from 'react';
import { useCall } from '../../api';
import { usePorts } from '../../ports';
import type { Collection } from './collection';
import { createCollector, type CollectorActions, type CollectorOptions } from './collector';

export interface Collector extends Collection, CollectorActions {
  /** False while a scan waits for the server or for the user's choice: sending the lines then would leave it out. */
  isSettled: boolean;
}

/** Collects units scanned one after another. Draw it with `CollectingScanner`. The options are read once. */
export function useCollector({ receiving, ...options }: CollectorOptions & { receiving?: boolean }): Collector {
  const call = useCall();
  const { haptics } = usePorts();
  const [store] = useState(() =>
    createCollector(options, {
      identify: (code) => call('identifyScan', { code, receiving }),
      signal: (verdict) => haptics.signal(verdict),
    }),
  );
  const collection = useSyncExternalStore(store.subscribe, store.read);
  const isSettled = collection.checking + collection.choices.length + collection.unchecked.length === 0;
  return { ...collection, ...store.actions, isSettled };
}
