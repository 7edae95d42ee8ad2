import type { StockCounts } from '@iol/contract';
import { EXPIRING_SOON_DAYS, type Day, type Optics, type ProductKind } from '@iol/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { compiledOnce } from '../../db/compiled-once';
import { isRecalled } from '../../db/fragments';
import type { ClientScope } from '../../scope';

export interface ProductCount extends Optics, Required<StockCounts> {
  warehouseId: string;
  productId: string;
  kind: ProductKind;
}

/** The counts of each product in each warehouse, by the rule of `markOf`. */
export function stockCountsOf(clientId: Expression<string>, today: Day | Expression<Day>): RawBuilder<unknown> {
  // The product is asked first, since few are under a recall. The order is the index's, and keeps each mark to one reckoning.
  return sql`(
    select warehouse_id as "warehouseId", product_id as "productId",
      count(*) filter (where mark is null or mark = 'expiring')::int as count,
      count(*) filter (where mark = 'expiring')::int as expiring,
      count(*) filter (where mark = 'expired')::int as expired,
      count(*) filter (where mark = 'recalled')::int as recalled,
      count(*) filter (where mark = 'pending')::int as "pendingReturn"
    from (
      select product_id, warehouse_id, case
        when status = 'pending_return' then 'pending'
        when product_id in (select unnest(product_ids) from recall where lifted_at is null) and ${isRecalled('unit')} then 'recalled'
        when expiry < ${today} then 'expired'
        when expiry <= ${today}::date + ${sql.lit(EXPIRING_SOON_DAYS)} then 'expiring' end as mark
      from stock_item unit
      where client_id = ${clientId} and status in ('in_stock', 'reserved', 'pending_return')
      order by product_id, warehouse_id
    ) marked
    group by product_id, warehouse_id)`;
}

// Behind a sub-select the client does not sway the planner, which then keeps one plan for all.
const readCounts = compiledOnce(
  (_, { clientId, today }: { clientId: string; today: Day }) => sql<ProductCount>`
    select counted.*, kind, model, dioptre, nullif(cylinder, 0) as cylinder
    from ${stockCountsOf(sql`(select ${clientId}::uuid)`, today)} counted
    join product on product.id = "productId"
    order by kind, model, dioptre, cylinder nulls first, gtin`,
);

/** In the tree's order. */
export const countStock = ({ db, client, today }: ClientScope): Promise<ProductCount[]> =>
  readCounts(db.withoutPlugins(), { clientId: client.id, today });
