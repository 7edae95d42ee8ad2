import { openOrderStatuses } from '@iol/domain';
import { anyOf } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type ClientScope } from '../../scope';
import { settleOrders } from '../shipping';

/** Every order that a clinic cancels is cancelled here. What has shipped, even a moment ago, still comes. */
export async function cancelOrders(scope: ClientScope, orders: { id: string }[]): Promise<void> {
  if (orders.length === 0) return;
  const cancelled = await scope.db
    .updateTable('lensOrder')
    .set({ restCancelled: true })
    .where('clientId', '=', scope.client.id)
    .where('id', '=', anyOf(orders.map(({ id }) => id)))
    .where('status', '=', anyOf(openOrderStatuses))
    .returning('id')
    .execute();
  const ids = cancelled.map(({ id }) => id);
  await settleOrders(scope, ids);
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
