import type { SupplierOrderView } from '@iol/contract';
import { sql, type RawBuilder } from 'kysely';
import { productOf } from '../../db/fragments';
import { hasWords } from '../../db/has-words';
import { readPage } from '../../db/paging';
import type { Answer, Given } from '../../http/handler';
import { accept, type Scope } from '../../scope';
import { isOpenOrder, owedOf, owesUnits } from './order-progress';

const views: Record<SupplierOrderView, RawBuilder<boolean>> = {
  open: sql`status in ('submitted', 'confirmed', 'shipped')`,
  to_confirm: sql`status = 'submitted'`,
  to_ship: sql`(status in ('confirmed', 'shipped') and ${owesUnits})`,
  awaiting_address: sql`(${isOpenOrder} and address is null)`,
  shipped: sql`status = 'shipped'`,
  delivered: sql`status = 'delivered'`,
  cancelled: sql`status = 'cancelled'`,
  all: sql`true`,
};

const inTransit = sql<number>`(
  select count(*)::integer from shipment_line where order_id = lens_order.id and outcome = 'in_transit')`;

function matches(search: string): RawBuilder<boolean> {
  if (/^\d{1,7}$/.test(search)) return sql`number = ${search}`;
  return sql`(client_id in (select id from client where ${hasWords(sql`name || ' ' || code`, search)})
    or product_id in (select id from product where ${hasWords(sql`model || ' ' || gtin`, search)}))`;
}

export async function listSupplierOrders(
  { db }: Scope,
  { view, clientId, search, after }: Given<'listSupplierOrders'>,
): Answer<'listSupplierOrders'> {
  let orders = db
    .selectFrom('lensOrder')
    .innerJoin('client', 'client.id', 'clientId')
    .select(['lensOrder.id', 'number', 'clientId', 'name as clientName', 'qty', 'deliveryDate', 'address', 'status'])
    .select([
      'origin',
      'restCancelled',
      sql<boolean>`surgery_id is not null`.as('forSurgery'),
      inTransit.as('inTransit'),
    ])
    .select([productOf('productId').as('product'), productOf('injectorProductId').as('injector')])
    .select([owedOf('productId').as('owed'), owedOf('injectorProductId').as('injectorsOwed')])
    .where(views[view]);
  if (clientId) orders = orders.where('clientId', '=', clientId);
  if (search) orders = orders.where(matches(search));

  const isHistory = ['delivered', 'cancelled', 'all'].includes(view);
  orders = isHistory ? orders.orderBy('number', 'desc') : orders.orderBy('deliveryDate').orderBy('number');
  const isLater = isHistory
    ? sql<boolean>`number < (select number from lens_order where id = ${after})`
    : sql<boolean>`(delivery_date, number) > (select delivery_date, number from lens_order where id = ${after})`;
  return accept(await readPage(after ? orders.where(isLater) : orders));
}

export async function countShippingWork({ db }: Scope): Answer<'countShippingWork'> {
  const count = (rows: RawBuilder<unknown>): RawBuilder<number> => sql`(select count(*)::integer from ${rows})`;
  const counts = db.selectNoFrom([
    count(sql`lens_order where ${views.to_confirm}`).as('toConfirm'),
    count(sql`lens_order where ${views.to_ship}`).as('toShip'),
    count(sql`receiving_difference where reviewed_at is null`).as('differences'),
  ]);
  return accept(await counts.executeTakeFirstOrThrow());
}
