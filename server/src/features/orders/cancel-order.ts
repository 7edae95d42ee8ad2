import { openOrderStatuses, unshippedOrderStatuses, type OrderStatus } from '@iol/domain';
import { sql } from 'kysely';
import { anyOf } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type ClientScope } from '../../scope';

const onceCancelled = sql<OrderStatus>`case when status = any(${unshippedOrderStatuses}) then 'cancelled'
  when (select bool_and(outcome <> 'in_transit') from shipment_line where order_id = lens_order.id) then 'delivered'
  else status end`;

/** Every order that a clinic cancels is cancelled here. What has shipped, even a moment ago, still comes. */
export async function cancelOrders({ db, client }: ClientScope, orders: { id: string }[]): Promise<void> {
  if (orders.length === 0) return;
  await db
    .updateTable('lensOrder')
    .set({ status: onceCancelled, restCancelled: true })
    .where('clientId', '=', client.id)
    .where('id', '=', anyOf(orders.map(({ id }) => id)))
    .where('status', '=', anyOf(openOrderStatuses))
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
