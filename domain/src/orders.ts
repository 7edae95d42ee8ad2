import type { Day } from './dates';
import type { Product } from './product';

export const orderStatuses = ['submitted', 'confirmed', 'shipped', 'delivered', 'cancelled'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const orderOrigins = ['manual', 'restock'] as const;
export type OrderOrigin = (typeof orderOrigins)[number];

/** Orders whose lens is still to come. */
export const openOrderStatuses = ['submitted', 'confirmed', 'shipped'] as const satisfies OrderStatus[];

interface OrderToCheck {
  product: Product & { retired: boolean };
  injectorProductId?: string;
  deliveryDate: Day;
}

export function checkOrder(
  { product, injectorProductId, deliveryDate }: OrderToCheck,
  today: Day,
): 'product_retired' | 'injector_incompatible' | 'delivery_date_past' | null {
  if (product.retired) return 'product_retired';
  if (injectorProductId && !product.injectorIds.includes(injectorProductId)) return 'injector_incompatible';
  return deliveryDate < today ? 'delivery_date_past' : null;
}
