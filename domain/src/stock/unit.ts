import type { Day } from '../dates';
import type { Product } from '../product';

export const unitStatuses = [
  'in_stock',
  'reserved',
  'in_transit',
  'pending_return',
  'missing',
  'damaged',
  'wasted',
  'returned',
  'implanted',
  'explanted',
] as const;
export type UnitStatus = (typeof unitStatuses)[number];

export const shelfStatuses = ['in_stock', 'reserved'] as const satisfies UnitStatus[];
/** A unit that is being returned is still in its warehouse. */
export const warehouseStatuses = [...shelfStatuses, 'pending_return'] as const satisfies UnitStatus[];

/** One physical lens or injector. */
export interface Unit {
  id: string;
  gtin: string;
  serial: string | null;
  lot: string | null;
  expiry: Day;
  status: UnitStatus;
  recalled: boolean;
  product: Product;
  warehouseId: string;
  warehouseName: string;
  /** The surgery that a reserved unit is held for. */
  heldFor: string | null;
}

export const isOnShelf = (unit: Pick<Unit, 'status'>): boolean =>
  shelfStatuses.some((status) => status === unit.status);

/** A unit may still be used on its expiry date. */
export const isExpired = (unit: Pick<Unit, 'expiry'>, today: Day): boolean => unit.expiry < today;

/** Units with no serial are told apart by their lot alone, so it is kept in one spelling. */
export const storedLot = ({ serial, lot }: Pick<Unit, 'serial' | 'lot'>): string | null =>
  lot && serial === null ? lot.toUpperCase() : lot;
