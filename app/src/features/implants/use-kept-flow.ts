import { useRef, useState } from 'react';
import { useUnsent, type UnsentShelf } from '../../api';
import { usePorts } from '../../ports';
import { keptOf } from './read-flow';
import { advance, type FlowEvent, type KeptScan, type ScanFlow } from './scan-flow';

export const useKeptScans = (): UnsentShelf<KeptScan> => useUnsent<KeptScan>('implant-scan');

export interface KeptFlow {
  flow: ScanFlow;
  /** The device failed to store the scan, so it would not survive a restart. */
  isUnsaved: boolean;
  /** The flow now, for work that has been waiting. */
  latest(): ScanFlow;
  /** Takes effect at once, and resolves when the result is stored. */
  send(event: FlowEvent): Promise<void>;
  keep(kept: KeptScan): Promise<void>;
}

/** The flow's state, stored on the device at every step. Nothing here ever drops a scan. */
export function useKeptFlow(resumedId: string | undefined): KeptFlow {
  const { monitor } = usePorts();
  const shelf = useKeptScans();
  const [isUnsaved, setUnsaved] = useState(false);
  const [flow, setFlow] = useState<ScanFlow>(() => {
    const kept = shelf.all.find(({ id }) => id === resumedId);
    return kept ? advance({}, { type: 'resumed', kept }) : {};
  });
  const latest = useRef(flow);

  async function keep(kept: KeptScan): Promise<void> {
    try {
      await shelf.keep(kept);
      setUnsaved(false);
    } catch (error) {
      monitor.report(error, 'handled');
      setUnsaved(true);
    }
  }

  async function send(event: FlowEvent): Promise<void> {
    latest.current = advance(latest.current, event);
    setFlow(latest.current);
    const kept = keptOf(latest.current);
    if (kept) await keep(kept);
  }

  return { flow, isUnsaved, latest: () => latest.current, send, keep };
}
