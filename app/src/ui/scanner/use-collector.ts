import { useEffect, useState, useSyncExternalStore } from 'react';
import { newId, useCall } from '../../api';
import { usePorts } from '../../ports';
import { countScans } from './collection';
import { createCollector, type CollectorActions, type CollectorOptions, type Pile } from './collector';
import { useKeptPiles, type PileId } from './use-kept-piles';

export interface Collector<Details = unknown> extends Pile<Details>, CollectorActions<Details> {
  /** False while a scan waits for the server or for the user's choice: sending the lines then would leave it out. */
  isSettled: boolean;
  isEmpty: boolean;
  /** It began with scans that an earlier visit left unsent. */
  isResumed: boolean;
  /** Takes the pile off the device, once it is sent or given up. */
  forget(): void;
}

interface Options<Details> extends CollectorOptions<Details> {
  id: PileId;
  receiving?: boolean;
}

/**
 * Collects units scanned one after another, and keeps them on the device. Draw it with `CollectingScanner`. The options
 * are read once.
 */
export function useCollector<Details>({ id, receiving, ...options }: Options<Details>): Collector<Details> {
  const call = useCall();
  const { haptics, monitor } = usePorts();
  const { all, keep, drop } = useKeptPiles<Details>();
  const [kept] = useState(all.find((each) => each.id === id)?.pile);
  const [isForgotten, setForgotten] = useState(false);
  const [store] = useState(() =>
    createCollector(options, {
      kept,
      newId,
      identify: (code) => call('identifyScan', { code, receiving }),
      signal: (verdict) => haptics.signal(verdict),
    }),
  );

  useEffect(() => {
    if (isForgotten) return;
    return store.subscribe(() => {
      const pile = store.read();
      const stored = countScans(pile) > 0 ? keep({ id, pile, keptAt: new Date().toISOString() }) : drop([id]);
      stored.catch((error) => monitor.report(error, 'handled'));
    });
  }, [store, id, keep, drop, monitor, isForgotten]);

  const pile = useSyncExternalStore(store.subscribe, store.read);
  return {
    ...pile,
    ...store.actions,
    isSettled: pile.checking.length + pile.choices.length + pile.unchecked.length === 0,
    isEmpty: countScans(pile) === 0,
    isResumed: Boolean(kept),
    forget() {
      setForgotten(true);
      void drop([id]);
    },
  };
}
