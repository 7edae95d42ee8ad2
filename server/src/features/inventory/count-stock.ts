import type { StockCounts } from '@iol/contract';
import { expiringUntil, type Optics, type ProductKind } from '@iol/domain';
import { sql, type RawBuilder } from 'kysely';
import { isRecalled } from '../../db/fragments';
import type { ClientScope } from '../../scope';

export interface ProductCount extends Optics, Required<StockCounts> {
  warehouseId: string;
  productId: string;
  kind: ProductKind;
}

/** The counts of each product in each warehouse, in the tree's order, by the rule of `markOf`. */
export async function countStock({ db, client, today }: ClientScope): Promise<ProductCount[]> {
  // Behind a sub-select the client does not sway the planner, which then keeps one plan for all.
  const tally = (condition: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
    select product_id, warehouse_id, count(*)::int as held,
      count(*) filter (where status = 'pending_return')::int as pending,
      count(*) filter (where expiry < ${today} and status <> 'pending_return')::int as expired,
      count(*) filter (where expiry <= ${expiringUntil(today)} and expiry >= ${today} and status <> 'pending_return')::int as expiring
    from stock_item unit
    where client_id = (select ${client.id}::uuid) and status in ('in_stock', 'reserved', 'pending_return') and ${condition}
    group by product_id, warehouse_id)`;

  // Recalled units are counted apart and taken off, so that the rest never leave the index.
  const underRecall = sql`product_id = any(array(select unnest(product_ids) from recall where lifted_at is null))
    and ${isRecalled('unit')}`;

  const { rows } = await sql<ProductCount>`
    select warehouse_id as "warehouseId", product_id as "productId", kind, model, dioptre, nullif(cylinder, 0) as cylinder,
      total.held - total.pending - total.expired - coalesce(recalled.held - recalled.pending - recalled.expired, 0) as count,
      total.expiring - coalesce(recalled.expiring, 0) as expiring,
      total.expired - coalesce(recalled.expired, 0) as expired,
      coalesce(recalled.held - recalled.pending, 0) as recalled,
      total.pending as "pendingReturn"
    from ${tally(sql`true`)} total
    left join ${tally(underRecall)} recalled using (product_id, warehouse_id)
    join product on product.id = product_id
    order by kind, model, dioptre, cylinder nulls first, gtin
  `.execute(db.withoutPlugins());
  return rows;
}
