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
