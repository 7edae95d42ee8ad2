import { sql } from 'kysely';
import { productOf, surgeryHeadingOf } from '../../db/fragments';
import { readPage } from '../../db/paging';
import type { Answer, Given } from '../../http/handler';
import { accept, type ClientScope } from '../../scope';

export async function listOrders(
  { db, client }: ClientScope,
  { from, to, after }: Given<'listOrders'>,
): Answer<'listOrders'> {
  const orders = db
    .selectFrom('lensOrder')
    .select(['id', 'number', 'surgeryId', 'qty', 'deliveryDate', 'address', 'status', 'origin'])
    .select([
      productOf('productId').as('product'),
      productOf('injectorProductId').as('injector'),
      surgeryHeadingOf('lensOrder.surgeryId').as('surgery'),
    ])
    .where('clientId', '=', client.id)
    .where((order) => order.between('deliveryDate', from, to))
    .orderBy('deliveryDate')
    .orderBy('number');
  const isLater = sql<boolean>`(delivery_date, number) > (select delivery_date, number from lens_order where id = ${after})`;
  return accept(await readPage(after ? orders.where(isLater) : orders));
}
