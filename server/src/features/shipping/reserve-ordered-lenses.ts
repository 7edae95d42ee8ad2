import { sql } from 'kysely';
import { isRecalled } from '../../db/fragments';
import { holdUnits, type Hold } from '../../ledger';
import type { Scope } from '../../scope';

/** Gives each plan line that still waits one of the lenses that have just arrived for it. Surgeries and units are locked. */
export async function reserveOrderedLenses(
  scope: Scope,
  arrivals: { stockItemId: string; orderId: string | null }[],
): Promise<void> {
  if (arrivals.length === 0) return;
  const { rows } = await sql<Hold>`
    select distinct on (plan_line.id) unit.id, plan_line.surgery_id, plan_line.id as plan_line_id
    from unnest(${arrivals.map((each) => each.stockItemId)}::uuid[], ${arrivals.map((each) => each.orderId)}::uuid[])
      as arrival (unit_id, order_id)
    join stock_item unit on unit.id = arrival.unit_id
    join lens_order on lens_order.id = arrival.order_id
    join plan_line on plan_line.id = lens_order.plan_line_id and plan_line.product_id = unit.product_id
    join surgery on surgery.id = plan_line.surgery_id and surgery.client_id = unit.client_id
    join client on client.id = surgery.client_id
    where surgery.status = 'scheduled' and unit.status = 'in_stock' and not ${isRecalled('unit')}
      and unit.expiry >= (greatest(surgery.starts_at, ${scope.now}) at time zone client.time_zone)::date
      and not exists (select from stock_item held where held.plan_line_id = plan_line.id)
    order by plan_line.id, unit.expiry
  `.execute(scope.db);
  await holdUnits(scope, rows);
}
