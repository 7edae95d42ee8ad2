import { shelfStatuses, unitStatuses, type UnitStatus } from './unit';

interface Transition {
  /** Null stands for a unit that is new. */
  from: readonly (UnitStatus | null)[];
  to: readonly UnitStatus[];
}

const neverImplanted = unitStatuses.filter((status) => status !== 'implanted' && status !== 'explanted');

const transitions = {
  shipped: [{ from: [null, 'returned'], to: ['in_transit'] }],
  shipment_cancelled: [{ from: ['in_transit'], to: ['returned'] }],
  received: [
    { from: [null, 'returned'], to: ['in_stock'] },
    { from: ['in_transit'], to: ['in_stock', 'damaged', 'missing'] },
  ],
  reserved: [{ from: ['in_stock'], to: ['reserved'] }],
  released: [{ from: ['reserved'], to: ['in_stock'] }],
  transferred: [{ from: ['in_stock'], to: ['in_stock'] }],
  implanted: [{ from: shelfStatuses, to: ['implanted'] }],
  wasted: [{ from: shelfStatuses, to: ['wasted'] }],
  reported: [{ from: neverImplanted, to: ['implanted'] }],
  adjusted: [
    { from: shelfStatuses, to: ['missing', 'damaged'] },
    { from: ['missing', 'damaged'], to: ['in_stock'] },
  ],
  voided: [
    { from: ['implanted'], to: ['in_stock', 'wasted'] },
    { from: ['wasted'], to: ['in_stock'] },
    { from: ['explanted'], to: ['implanted'] },
  ],
  explanted: [{ from: ['implanted'], to: ['explanted'] }],
  return_requested: [{ from: shelfStatuses, to: ['pending_return'] }],
  returned: [{ from: ['pending_return'], to: ['returned'] }],
  return_rejected: [{ from: ['pending_return'], to: ['in_stock', 'damaged'] }],
  return_withdrawn: [{ from: ['pending_return'], to: ['in_stock', 'damaged'] }],
  collected: [{ from: ['damaged', 'wasted', 'explanted'], to: ['returned'] }],
  corrected: unitStatuses.map((status) => ({ from: [status], to: [status] })),
} satisfies Record<string, Transition[]>;

export type StockEventType = keyof typeof transitions;
export const stockEventTypes = Object.keys(transitions) as StockEventType[];

export function canMove(event: StockEventType, from: UnitStatus | null, to: UnitStatus): boolean {
  const allowed: Transition[] = transitions[event];
  return allowed.some((transition) => transition.from.includes(from) && transition.to.includes(to));
}
