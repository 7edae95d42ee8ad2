import { unshippedOrderStatuses } from '@iol/domain';
import { anyOf } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type ClientScope } from '../../scope';

/** Every order that a clinic cancels is cancelled here. Those that have shipped, even a moment ago, are left alone. */
export async function cancelOrders({ db, client }: ClientScope, orders: { id: string }[]): Promise<void> {
  if (orders.length === 0) return;
  await db
    .updateTable('lensOrder')
    .set({ status: 'cancelled' })
    .where('clientId', '=', client.id)
    .where('id', '=', anyOf(orders.map(({ id }) => id)))
    .where('status', '=', anyOf(unshippedOrderStatuses))
    .execute();
}

export async function cancelOrder(scope: ClientScope, { id }: Given<'cancelOrder'>): Answer<'cancelOrder'> {
  await cancelOrders(scope, [{ id }]);
  const order = await scope.db
    .selectFrom('lensOrder')
    .select('status')
    .where((row) => row.and({ id, clientId: scope.client.id }))
    .executeTakeFirst();
  if (!order) return refuse('not_found');
  return order.status === 'cancelled' ? accept({}) : refuse('order_shipped');
}
