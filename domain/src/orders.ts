import { laterOf, type Day } from './dates';
import type { Product } from './product';

export const orderStatuses = ['submitted', 'confirmed', 'shipped', 'delivered', 'cancelled'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const orderOrigins = ['manual', 'restock'] as const;

/** Orders whose lens is still to come. */
export const openOrderStatuses = ['submitted', 'confirmed', 'shipped'] as const satisfies OrderStatus[];

/** Orders that the clinic can still cancel or move. */
export const unshippedOrderStatuses: readonly OrderStatus[] = ['submitted', 'confirmed'];

export const isUnshipped = ({ status }: { status: OrderStatus }): boolean => unshippedOrderStatuses.includes(status);

export function ordersOfLines<Order extends { planLineId: string | null }>(
  orders: Order[],
  lines: { id: string }[],
): Order[] {
  return orders.filter(({ planLineId }) => lines.some(({ id }) => id === planLineId));
}

/** When a surgery moves, unshipped orders that were due on its day, or would now come late, move with it. */
export function ordersThatFollow<Order extends { status: OrderStatus; deliveryDate: Day }>(
  orders: Order[],
  { from, to, today }: { from: Day; to: Day; today: Day },
): { orders: Order[]; deliveryDate: Day } {
  const deliveryDate = laterOf(to, today);
  const follows = (due: Day): boolean => from !== to && due !== deliveryDate && (due === from || due > deliveryDate);
  return { orders: orders.filter((order) => isUnshipped(order) && follows(order.deliveryDate)), deliveryDate };
}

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
