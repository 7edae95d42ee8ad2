import type { StockCounts } from '@iol/contract';
import { EXPIRING_SOON_DAYS, type Day, type Optics, type ProductKind } from '@iol/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { isRecalled } from '../../db/fragments';
import type { ClientScope } from '../../scope';

export interface ProductCount extends Optics, Required<StockCounts> {
  warehouseId: string;
  productId: string;
  kind: ProductKind;
}

/** The counts of each product in each warehouse, by the rule of `markOf`. */
export function stockCountsOf(clientId: Expression<string>, today: Day | Expression<Day>): RawBuilder<unknown> {
  const soon = sql`${today}::date + ${sql.lit(EXPIRING_SOON_DAYS)}`;
  const tally = (condition: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
    select product_id, warehouse_id, count(*)::int as held,
      count(*) filter (where status = 'pending_return')::int as pending,
      count(*) filter (where expiry < ${today} and status <> 'pending_return')::int as expired,
      count(*) filter (where expiry <= ${soon} and expiry >= ${today} and status <> 'pending_return')::int as expiring
    from stock_item unit
    where client_id = ${clientId} and status in ('in_stock', 'reserved', 'pending_return') and ${condition}
    group by product_id, warehouse_id)`;

  // Recalled units are counted apart and taken off, so that the rest never leave the index.
  const underRecall = sql`product_id = any(array(select unnest(product_ids) from recall where lifted_at is null))
    and ${isRecalled('unit')}`;

  return sql`(
    select warehouse_id as "warehouseId", product_id as "productId",
      total.held - total.pending - total.expired - coalesce(recalled.held - recalled.pending - recalled.expired, 0) as count,
      total.expiring - coalesce(recalled.expiring, 0) as expiring,
      total.expired - coalesce(recalled.expired, 0) as expired,
      coalesce(recalled.held - recalled.pending, 0) as recalled,
      total.pending as "pendingReturn"
    from ${tally(sql`true`)} total
    left join ${tally(underRecall)} recalled using (product_id, warehouse_id))`;
}

/** In the tree's order. */
export async function countStock({ db, client, today }: ClientScope): Promise<ProductCount[]> {
  // Behind a sub-select the client does not sway the planner, which then keeps one plan for all.
  const { rows } = await sql<ProductCount>`
    select counted.*, kind, model, dioptre, nullif(cylinder, 0) as cylinder
    from ${stockCountsOf(sql`(select ${client.id}::uuid)`, today)} counted
    join product on product.id = "productId"
    order by kind, model, dioptre, cylinder nulls first, gtin
  `.execute(db.withoutPlugins());
  return rows;
}
