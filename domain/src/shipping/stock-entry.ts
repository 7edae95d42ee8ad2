import type { Day } from '../dates';
import { isExpired, type UnitStatus } from '../stock/unit';

export const MAX_LOT_QTY = 10_000;
export const MAX_UNITS_ENTERED = 500_000;

/** Opening stock is on the shelf at once; shipments are in transit. */
export type StockEntryKind = 'stock' | 'shipments';

/** One unit with a serial, or `qty` units of a lot. */
export interface StockLine {
  clientId: string;
  /** Its name. */
  warehouse: string;
  productId: string;
  serial?: string | null;
  lot?: string | null;
  expiry: Day;
  qty?: number | null;
  document?: string | null;
  /** The number of the order that a shipment serves. */
  order?: number | null;
}

export type StockLineFault =
  | 'unidentified'
  | 'serial_with_qty'
  | 'qty_out_of_range'
  | 'document_required'
  | 'repeated_serial'
  | 'repeated_lot'
  | 'qty_changed'
  | 'other_client'
  | 'unsaleable'
  | 'other_expiry'
  | 'other_lot'
  | 'expired'
  | 'recalled'
  | 'unknown_order'
  | 'order_closed'
  | 'order_without_address'
  | 'not_ordered'
  | 'more_than_ordered'
  | 'too_many_units';

/** The unit that already bears a line's serial. */
export interface KnownSerial {
  id: string;
  clientId: string;
  status: UnitStatus;
  saleable: boolean;
  lot: string | null;
  expiry: Day;
  /** Whether it has ever been at the line's client. */
  wasHere: boolean;
  /** Whether the line's document has brought it before. */
  hadDocument: boolean;
  corrected: boolean;
}

/** What the records say about a line. */
export interface StockLineFacts {
  unit?: KnownSerial | null;
  /** The quantities that the line's document has already entered of its lot. */
  entered?: number[] | null;
  recalled?: boolean;
}

export type StockLineVerdict = 'created' | 'unchanged' | StockLineFault;

export const qtyOfLine = ({ qty }: Pick<StockLine, 'qty'>): number => qty ?? 1;

export function checkStockLine(kind: StockEntryKind, line: StockLine): StockLineFault | null {
  const qty = qtyOfLine(line);
  if (!line.serial && !line.lot) return 'unidentified';
  if (line.serial && qty !== 1) return 'serial_with_qty';
  if (!Number.isInteger(qty) || qty < 1 || qty > MAX_LOT_QTY) return 'qty_out_of_range';
  return !line.document && (kind === 'shipments' || !line.serial) ? 'document_required' : null;
}

function compareLabel(line: StockLine, unit: KnownSerial): StockLineFault | null {
  if (line.expiry !== unit.expiry) return 'other_expiry';
  return line.lot && unit.lot && line.lot.toUpperCase() !== unit.lot.toUpperCase() ? 'other_lot' : null;
}

function judgeKnownSerial(kind: StockEntryKind, line: StockLine, unit: KnownSerial): StockLineVerdict {
  if (kind === 'shipments' && unit.status === 'returned' && !unit.hadDocument) {
    return unit.saleable ? (compareLabel(line, unit) ?? 'created') : 'unsaleable';
  }
  // An old file still names the client that a unit has since left, and the label as it was before a correction.
  const isOldNews = unit.wasHere && (kind === 'stock' || unit.hadDocument);
  if (unit.clientId !== line.clientId && !isOldNews) return 'other_client';
  return (unit.corrected ? null : compareLabel(line, unit)) ?? 'unchanged';
}

const sum = (quantities: number[]): number => quantities.reduce((total, qty) => total + qty, 0);

interface Entering {
  kind: StockEntryKind;
  today: Day;
  /** Of all the lines being entered with this one's document, lot and order. */
  lotQuantities: number[];
}

export function judgeStockLine(
  line: StockLine,
  { unit, entered, recalled }: StockLineFacts,
  { kind, today, lotQuantities }: Entering,
): StockLineVerdict {
  if (entered) {
    const isSame = sum(entered) === sum(lotQuantities);
    const isPart = sum(entered) > sum(lotQuantities) && entered.includes(qtyOfLine(line));
    return isSame || isPart ? 'unchanged' : 'qty_changed';
  }
  const verdict = unit ? judgeKnownSerial(kind, line, unit) : 'created';
  // Opening stock is already on the clinic's shelf, so it must be recorded whatever its state.
  if (verdict !== 'created' || kind === 'stock') return verdict;
  if (isExpired(line, today)) return 'expired';
  return recalled ? 'recalled' : 'created';
}

export interface OrderToShip {
  clientId: string;
  isOpen: boolean;
  hasAddress: boolean;
  /** Units still to ship, by product id. */
  owed: Record<string, number>;
}

/** `taken` counts this line's units and those of earlier lines for the same order and product. */
export function checkOrderLine(line: StockLine, order: OrderToShip | undefined, taken: number): StockLineFault | null {
  if (order?.clientId !== line.clientId) return 'unknown_order';
  if (!order.isOpen) return 'order_closed';
  if (!order.hasAddress) return 'order_without_address';
  const owed = order.owed[line.productId];
  if (owed === undefined) return 'not_ordered';
  return taken > owed ? 'more_than_ordered' : null;
}
