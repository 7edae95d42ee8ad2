import type { Day } from '@iol/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { isRecalled } from '../../db/fragments';
import { isAvailable } from '../../ledger';
import { isOpenOrder, owedOf } from '../shipping';

type ClientId = string | Expression<string>;
type Today = Day | Expression<Day>;

// One unit of such an order is reserved as it arrives, and so never fills the shelf.
const isAwaitedBySurgery = sql`exists (
  select from lens_order join surgery on surgery.id = lens_order.surgery_id
  where lens_order.id = due.order_id and lens_order.product_id = due.product_id
    and lens_order.plan_line_id is not null and surgery.status = 'scheduled'
    and not exists (select from stock_item held where held.plan_line_id = lens_order.plan_line_id))`;

/** Each power's available and coming units. An order owes only what has not been shipped, so no unit counts twice. */
export const supplyOf = (clientId: ClientId, today: Today): RawBuilder<unknown> => sql`(
  select model, dioptre, coalesce(cylinder, 0) as cylinder, sum(available)::int as available, sum(coming)::int as coming
  from (
    select product_id, count(*) as available, 0 as coming
    from stock_item unit where client_id = ${clientId} and ${isAvailable(today)} group by product_id
    union all
    select product_id, 0, greatest(sum(units) - ${isAwaitedBySurgery}::int, 0)
    from (
      select id as order_id, product_id, ${owedOf('productId')} as units
      from lens_order where client_id = ${clientId} and ${isOpenOrder}
      union all
      select order_id, product_id, 1 from shipment_line sent
      where client_id = ${clientId} and outcome = 'in_transit' and expiry >= ${today} and not ${isRecalled('sent')}
    ) due
    group by order_id, product_id
  ) counted
  join product on product.id = product_id
  group by 1, 2, 3)`;

/** The sum of `missingOf` over the client's powers that can be ordered. */
export const unitsShort = (clientId: ClientId, today: Today): RawBuilder<number> => sql`(
  select coalesce(sum(greatest(units - coalesce(available + coming, 0), 0)), 0)::int
  from stock_target left join ${supplyOf(clientId, today)} supply using (model, dioptre, cylinder)
  where client_id = ${clientId} and ((model, dioptre, cylinder) in (
    select model, dioptre, coalesce(cylinder, 0) from product where kind = 'lens' and retired_at is null)) is true)`;
