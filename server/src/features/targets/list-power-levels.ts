import type { PowerLevel } from '@iol/contract';
import { sql } from 'kysely';
import { defaultAddressOf } from '../../db/fragments';
import type { Answer } from '../../http/handler';
import { accept, type ClientScope } from '../../scope';
import { afterLeadTime } from '../orders';
import { supplyOf } from './supply';

/** One statement, so that a unit shipped or received meanwhile is seen in exactly one place. */
export async function readLevels({ db, client, today }: ClientScope): Promise<PowerLevel[]> {
  const { rows } = await sql<PowerLevel>`
    with power as (
      select model, dioptre, coalesce(cylinder, 0) as cylinder,
        (array_agg(id order by gtin desc) filter (where retired_at is null))[1] as product_id
      from product where kind = 'lens' group by 1, 2, 3
    ), level as (
      select power.*, coalesce(available, 0) as available, coalesce(coming, 0) as coming,
        case when product_id is null then 0 else coalesce(units, 0) end as target
      from power
      left join ${supplyOf(client.id, today)} supply using (model, dioptre, cylinder)
      left join (select * from stock_target where client_id = ${client.id}) wanted using (model, dioptre, cylinder)
    )
    select model, dioptre, nullif(cylinder, 0) as cylinder, product_id, available, coming, target
    from (select *, sum(available + coming + target) over (partition by model, cylinder) as in_series from level) shown
    where in_series > 0 and (product_id is not null or available + coming > 0)
    order by model, shown.cylinder, dioptre
  `.execute(db);
  return rows;
}

export async function listPowerLevels(scope: ClientScope): Answer<'listPowerLevels'> {
  const [items, { address }] = await Promise.all([
    readLevels(scope),
    scope.db.selectNoFrom(defaultAddressOf(scope.client.id, 'shipping').as('address')).executeTakeFirstOrThrow(),
  ]);
  return accept({ items, address, deliveryDate: afterLeadTime(scope) });
}
