import type { ShipmentOutcome } from './shipment';

/** What tells one box from another. Those without a serial are interchangeable within product and lot. */
export interface BoxIdentity {
  gtin: string;
  serial: string | null;
  lot: string | null;
}

export interface ArrivedBox extends BoxIdentity {
  qty: number;
  /** How many of them. */
  damaged: number;
}

export const keyOfBox = ({ gtin, serial, lot }: BoxIdentity): string =>
  serial === null ? `${gtin} lot ${lot?.toUpperCase() ?? ''}` : `${gtin} serial ${serial}`;

export interface Receipt<Line> {
  received: Line[];
  damaged: Line[];
  /** On their way, and not among the boxes. */
  rest: Line[];
  unexpected: (BoxIdentity & { qty: number })[];
}

/** Holds the boxes that arrived against a shipment's lines, which are one for each unit. */
export function matchReceipt<Line extends BoxIdentity & { outcome: ShipmentOutcome }>(
  lines: Line[],
  boxes: ArrivedBox[],
): Receipt<Line> {
  const groups = new Map<string, { awaited: Line[]; arrivedBefore: Line[] }>();
  for (const line of lines) {
    const group = groups.get(keyOfBox(line)) ?? { awaited: [], arrivedBefore: [] };
    groups.set(keyOfBox(line), group);
    if (line.outcome === 'in_transit') group.awaited.push(line);
    if (line.outcome === 'received' || line.outcome === 'damaged') group.arrivedBefore.push(line);
  }

  const receipt: Omit<Receipt<Line>, 'rest'> = { received: [], damaged: [], unexpected: [] };
  for (const { gtin, serial, lot, qty, damaged } of boxes) {
    const { awaited = [], arrivedBefore = [] } = groups.get(keyOfBox({ gtin, serial, lot })) ?? {};
    const taken = awaited.splice(0, qty);
    receipt.damaged.push(...taken.slice(0, damaged));
    receipt.received.push(...taken.slice(damaged));
    // A box that a colleague has already received is no surprise.
    const surplus = qty - taken.length - arrivedBefore.splice(0, qty - taken.length).length;
    if (surplus > 0) receipt.unexpected.push({ gtin, serial, lot, qty: surplus });
  }
  return { ...receipt, rest: [...groups.values()].flatMap(({ awaited }) => awaited) };
}
