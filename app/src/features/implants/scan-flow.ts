import type { Failure, Input, ScanCheck, SurgeryHeading } from '@iol/contract';
import type { ProductKind, Reason, Unit } from '@iol/domain';

export type ScanInput = Pick<Input<'checkScan'>, 'code' | 'typed' | 'pickedItemId'>;

/** Asked for before scanning a second lens. */
export type Addition = Pick<Input<'confirmImplant'>, 'anotherLens' | 'replacesImplantId'>;

export interface Scan {
  id: string;
  at: string;
  /** As the screen showed it then. */
  surgery: SurgeryHeading;
  input: ScanInput;
  addition?: Addition;
}

/** A scan, with its verdict once the server has given one. */
export interface Slot {
  scan: Scan;
  check?: ScanCheck;
}
export type Checked = Required<Slot>;

interface Confirmation {
  input: Input<'confirmImplant'>;
  idempotencyKey: string;
}

/** What the device keeps of a flow until it is confirmed or the user discards it. It holds no verdict. */
export interface KeptScan {
  id: string;
  lens: Scan;
  injector?: Scan;
  sent?: Confirmation;
}

export interface ScanFlow {
  lens?: Slot;
  injector?: Slot;
  overrideReason?: string;
  /** The server is being asked. It may be about another lens, so no earlier verdict shows meanwhile. */
  isChecking?: boolean;
  /** Why the server gave no verdict. No earlier one stands either. */
  failure?: Failure;
  /** The lens waited for its verdict, so it may be in the eye whatever that says. */
  hasWaited?: boolean;
  /** The user began to report it. */
  isInTheEye?: boolean;
  /** A confirmation with no answer yet. It may have been booked, so only the very same request may follow it. */
  sent?: Confirmation;
  isInDoubt?: boolean;
  notConfirmed?: { reason?: Reason | null; failure?: Failure };
}

export type FlowEvent =
  | { type: 'checking' | 'sameLensSeen' | 'restarted' | 'unanswered' | 'saidImplanted' | 'injectorWasted' }
  | { type: 'lensChecked' | 'injectorChecked'; checked: Checked }
  | { type: 'rechecked'; checked: Checked; injector?: Slot }
  | { type: 'queued'; scan: Scan; place: ProductKind | 'repeat'; failure: Failure }
  | { type: 'failed'; failure: Failure }
  | { type: 'picked'; place: ProductKind; itemId: string }
  | { type: 'overridden'; reason: string }
  | { type: 'resumed'; kept: KeptScan }
  | { type: 'sent'; confirmation: Confirmation }
  | { type: 'notConfirmed'; why: ScanFlow['notConfirmed'] };

/** Names a verdict's refusals, so that a reason given for them covers no others. */
export const refusalsOf = (slot: Slot | undefined): string =>
  [slot?.check?.item?.id, slot?.check?.surgery?.version, slot?.check?.overridable].join();

function withVerdict(flow: ScanFlow, lens: Checked): ScanFlow {
  const overrideReason = refusalsOf(flow.lens) === refusalsOf(lens) ? flow.overrideReason : undefined;
  return { ...flow, lens, overrideReason, isChecking: false, failure: undefined };
}

export function advance(flow: ScanFlow, event: FlowEvent): ScanFlow {
  switch (event.type) {
    case 'checking':
      return { ...flow, isChecking: true };
    case 'lensChecked': {
      const { scan, check } = event.checked;
      if (!flow.lens || !check.item || check.item.id !== flow.lens.check?.item?.id) return { lens: event.checked };
      return withVerdict(flow, { scan: { ...flow.lens.scan, input: scan.input }, check });
    }
    case 'injectorChecked':
      return { ...flow, injector: event.checked, isChecking: false };
    case 'sameLensSeen':
      return { ...flow, isChecking: false };
    case 'rechecked':
      return withVerdict({ ...flow, injector: event.injector }, event.checked);
    case 'queued': {
      const slot = { scan: event.scan };
      const placed = { lens: { lens: slot }, injector: { ...flow, injector: slot }, repeat: flow }[event.place];
      return advance(placed, { type: 'failed', failure: event.failure });
    }
    case 'failed':
      return { ...flow, failure: event.failure, hasWaited: true, isChecking: false };
    case 'picked': {
      const slot = flow[event.place];
      if (!slot) return flow;
      const scan = { ...slot.scan, input: { ...slot.scan.input, pickedItemId: event.itemId } };
      return { ...flow, [event.place]: { ...slot, scan }, isChecking: true };
    }
    case 'overridden':
      return { ...flow, overrideReason: event.reason };
    case 'resumed': {
      const { lens, injector, sent } = event.kept;
      return {
        lens: { scan: lens },
        injector: injector && { scan: injector },
        hasWaited: true,
        sent,
        isInDoubt: Boolean(sent),
        isChecking: !sent,
      };
    }
    case 'sent':
      return { ...flow, sent: event.confirmation, notConfirmed: undefined };
    case 'unanswered':
      return { ...flow, isInDoubt: true };
    case 'notConfirmed':
      return { ...flow, sent: undefined, isInDoubt: false, notConfirmed: event.why, hasWaited: true, isChecking: true };
    case 'saidImplanted':
      return { ...flow, isInTheEye: true };
    case 'injectorWasted':
      return { ...flow, injector: undefined };
    case 'restarted':
      return {};
  }
}

/** The lens, once it has passed or been overridden. */
export function acceptedLens({ lens, overrideReason }: ScanFlow): Unit | null {
  const check = lens?.check;
  return check && (check.ok || (overrideReason && check.overridable.length > 0)) ? check.item : null;
}
