import type { OrderToShip } from '@iol/domain';
import { sql, type RawBuilder } from 'kysely';
import { anyOf, isRecalled } from '../../db/fragments';
import type { Scope } from '../../scope';

// A unit that arrived damaged, or never did, is owed again.
const servingLines = sql`from shipment_line line
  where line.order_id = lens_order.id and line.outcome in ('in_transit', 'received')`;

export const isOpenOrder = sql<boolean>`(lens_order.status in ('submitted', 'confirmed', 'shipped') and not rest_cancelled)`;

/** How many units of the order's lens, or of its injector, are still to ship. */
export function owedOf(product: 'productId' | 'injectorProductId'): RawBuilder<number> {
  const id = sql.ref(`lensOrder.${product}`);
  return sql`case when ${isOpenOrder} and ${id} is not null
    then lens_order.qty - (select count(*)::integer ${servingLines} and line.product_id = ${id}) else 0 end`;
}

export const owesUnits = sql<boolean>`(${owedOf('productId')} + ${owedOf('injectorProductId')} > 0)`;

/** An order also stays open for its injector alone, or for a lens that was recalled on its way. */
export const bringsLens = sql<boolean>`(${owedOf('productId')} > 0 or exists (
  select ${servingLines} and line.outcome = 'in_transit' and line.product_id = lens_order.product_id
    and not ${isRecalled('line')}))`;

/** Orders are locked after units, and read apart from the lock so that a shipment made meanwhile is seen. */
export async function lockOrders({ db }: Scope, which: RawBuilder<boolean>): Promise<void> {
  await db.selectFrom('lensOrder').select('id').where(which).orderBy('id').forNoKeyUpdate().execute();
}

export async function lockOrdersToShip(
  scope: Scope,
  numbers: number[],
): Promise<Map<number, OrderToShip & { id: string }>> {
  if (numbers.length === 0) return new Map();
  const which = sql<boolean>`number = any(${numbers}::bigint[])`;
  await lockOrders(scope, which);
  const orders = await scope.db
    .selectFrom('lensOrder')
    .select(['id', 'number', 'clientId', 'productId', 'injectorProductId', isOpenOrder.as('isOpen')])
    .select([owedOf('productId').as('lenses'), owedOf('injectorProductId').as('injectors')])
    .select(sql<boolean>`address is not null`.as('hasAddress'))
    .where(which)
    .execute();
  return new Map(
    orders.map(({ number, productId, injectorProductId, lenses, injectors, ...order }) => [
      number,
      { ...order, owed: { [productId]: lenses, ...(injectorProductId && { [injectorProductId]: injectors }) } },
    ]),
  );
}

/** Brings the orders' statuses in line with their shipments. One left with nothing waits again, if it is still wanted. */
export async function settleOrders(scope: Scope, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await lockOrders(scope, sql`id = any(${ids})`);
  await scope.db
    .updateTable('lensOrder')
    .set({
      status: sql`case
        when exists (select ${servingLines} and line.outcome = 'in_transit') then 'shipped'
        when exists (select ${servingLines}) then case when ${owesUnits} then 'shipped' else 'delivered' end
        when rest_cancelled then 'cancelled'
        else 'confirmed' end::order_status`,
    })
    .where('id', '=', anyOf(ids))
    .execute();
}
