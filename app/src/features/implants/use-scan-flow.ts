import { failureOf } from '@iol/contract';
import { colourOf } from '@iol/domain';
import { useRef, useState } from 'react';
import { useCall } from '../../api';
import { usePorts } from '../../ports';
import { acceptedLens, advance, type FlowEvent, type ScanFlow, type ScanInput } from './scan-flow';

export interface ScanFlowControls {
  flow: ScanFlow;
  check(scan: ScanInput): void;
  send(event: FlowEvent): void;
}

export function useScanFlow(surgeryId: string): ScanFlowControls {
  const call = useCall();
  const { haptics } = usePorts();
  const [flow, setFlow] = useState<ScanFlow>({});
  const latest = useRef(flow);
  const queue = useRef(Promise.resolve());

  function send(event: FlowEvent): void {
    latest.current = advance(latest.current, event);
    setFlow(latest.current);
  }

  async function verdictOn(scan: ScanInput): Promise<FlowEvent> {
    const lens = acceptedLens(latest.current);
    if (lens && !lens.product.preloaded) {
      const check = await call('checkScan', { ...scan, lensItemId: lens.id });
      const units = check.item ? [check.item] : check.candidates;
      if (units.length === 0 || units.some(({ product }) => product.kind === 'injector'))
        return { type: 'injectorChecked', checked: { scan, check } };
      // Another barcode of the same box adds nothing to a lens that was read whole.
      const wasReadWhole = !latest.current.lens?.check.warnings.includes('compare_with_box');
      if (wasReadWhole && check.reason !== 'label_mismatch' && units.every(({ id }) => id === lens.id))
        return { type: 'sameLensSeen' };
    }
    // A lens shown in place of the injector takes the first one's place, and gets its own verdict.
    return { type: 'lensChecked', checked: { scan, check: await call('checkScan', { ...scan, surgeryId }) } };
  }

  // In turn, because a fast hand scans the injector before the lens has its verdict.
  function check(scan: ScanInput): void {
    queue.current = queue.current.then(async () => {
      send({ type: 'scanned', scan });
      const event = await verdictOn(scan).catch((error): FlowEvent => ({
        type: 'failed',
        scan,
        failure: failureOf(error),
      }));
      send(event);
      if (event.type !== 'sameLensSeen') haptics.signal('checked' in event ? colourOf(event.checked.check) : 'red');
    });
  }

  return { flow, check, send };
}
