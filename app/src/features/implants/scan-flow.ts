import type { Failure, Input, ScanCheck } from '@iol/contract';
import type { Unit } from '@iol/domain';

export type ScanInput = Pick<Input<'checkScan'>, 'code' | 'typed' | 'pickedItemId'>;

export interface Checked {
  scan: ScanInput;
  check: ScanCheck;
}

export interface ScanFlow {
  lens?: Checked;
  overrideReason?: string;
  injector?: Checked;
  /** The last scan, until its verdict comes. It may be another lens, so no earlier verdict shows meanwhile. */
  awaited?: { scan: ScanInput; failure?: Failure };
}

export type FlowEvent =
  | { type: 'scanned'; scan: ScanInput }
  | { type: 'failed'; scan: ScanInput; failure: Failure }
  | { type: 'lensChecked' | 'injectorChecked'; checked: Checked }
  | { type: 'sameLensSeen' }
  | { type: 'overridden'; reason: string }
  | { type: 'restarted' };

const refusalsOf = ({ check }: Checked): string =>
  [check.item?.id, check.surgery?.version, ...check.overridable].join();

export function advance(flow: ScanFlow, event: FlowEvent): ScanFlow {
  switch (event.type) {
    case 'scanned':
      return { ...flow, awaited: { scan: event.scan } };
    case 'failed':
      return { ...flow, awaited: { scan: event.scan, failure: event.failure } };
    case 'lensChecked': {
      // A reason and an injector hold only for the lens and the refusals that they were given for.
      const isUnchanged = flow.lens && refusalsOf(flow.lens) === refusalsOf(event.checked);
      return { ...(isUnchanged && flow), lens: event.checked, awaited: undefined };
    }
    case 'injectorChecked':
      return { ...flow, injector: event.checked, awaited: undefined };
    case 'sameLensSeen':
      return { ...flow, awaited: undefined };
    case 'overridden':
      return { ...flow, overrideReason: event.reason };
    case 'restarted':
      return {};
  }
}

/** The lens, once it has passed or been overridden. */
export function acceptedLens({ lens, overrideReason }: ScanFlow): Unit | null {
  return lens && (lens.check.ok || (overrideReason && lens.check.overridable.length > 0)) ? lens.check.item : null;
}

export type Step = 'lens' | 'refused' | 'injector' | 'confirm';

export function stepOf(flow: ScanFlow): Step {
  const lens = acceptedLens(flow);
  if (!lens) return flow.lens && flow.lens.check.reason !== 'ambiguous' ? 'refused' : 'lens';
  return lens.product.preloaded || flow.injector?.check.ok ? 'confirm' : 'injector';
}

/** What to send, or null while confirming must stay disabled. */
export function confirmationOf(flow: ScanFlow): Input<'confirmImplant'> | null {
  const check = flow.lens?.check;
  if (!check?.surgery || flow.awaited || stepOf(flow) !== 'confirm') return null;
  return {
    surgeryId: check.surgery.id,
    surgeryVersion: check.surgery.version,
    lensItemId: check.item?.id,
    injectorItemId: flow.injector?.check.item?.id,
    overrideReason: flow.overrideReason,
    overrides: check.overridable,
  };
}
