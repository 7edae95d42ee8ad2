import { productOf } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { accept, type ClientScope } from '../../scope';

export async function listOrders({ db, client }: ClientScope, { from, to }: Given<'listOrders'>): Answer<'listOrders'> {
  const items = await db
    .selectFrom('lensOrder')
    .select(['id', 'number', 'surgeryId', 'qty', 'deliveryDate', 'address', 'status', 'origin'])
    .select([productOf('productId').as('product'), productOf('injectorProductId').as('injector')])
    .where('clientId', '=', client.id)
    .where((order) => order.between('deliveryDate', from, to))
    .orderBy('deliveryDate')
    .orderBy('number')
    .execute();
  return accept({ items });
}
