import { unshippedOrderStatuses, type Day } from '@iol/domain';
import { anyOf } from '../../db/fragments';
import type { ClientScope } from '../../scope';

/** Asks for another delivery date. The supplier confirmed the old one, so the orders wait for it again. */
export async function moveOrders({ db }: ClientScope, orders: { id: string }[], deliveryDate: Day): Promise<void> {
  if (orders.length === 0) return;
  await db
    .updateTable('lensOrder')
    .set({ deliveryDate, status: 'submitted' })
    .where('id', '=', anyOf(orders.map(({ id }) => id)))
    .where('status', '=', anyOf(unshippedOrderStatuses))
    .execute();
}
