import type { ReachedClient } from '@iol/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Scope } from '../../scope';

/** A table of what a recall covers: units in every status, and reported implants whose label it covers and no unit's record. */
export function reachOf(recallId: string | Expression<unknown>, clientId?: string): RawBuilder<unknown> {
  // Across clients, one pass over a list is cheaper than a look-up for each of a model's units.
  const mayBeListed = (field: 'lot' | 'serial'): RawBuilder<boolean> => {
    const list = sql`(select value from recall_term where recall_id = ${recallId} and field = ${sql.lit(field)})`;
    return sql`(not exists ${list} or (upper(${sql.ref(field)} collate "default") collate "C" in ${list}) is not false)`;
  };
  const candidates = clientId ? sql`client_id = ${clientId}` : sql`${mayBeListed('lot')} and ${mayBeListed('serial')}`;
  const covered = (table: string): RawBuilder<unknown> => sql`
    device.id, client_id, product_id, serial collate "C" as serial, lot collate "C" as lot, expiry,
      is_by_lot and lot is null as lot_unknown
    from ${sql.table(table)} device, recalls_covering(product_id, lot, serial, expiry) covering
    where covering.id = ${recallId} and ${candidates}
      and product_id = any(array(select unnest(product_ids) from recall named where named.id = ${recallId}))`;
  return sql`(
    select status, warehouse_id, false as reported, ${covered('stock_item')}
    union all
    select (case status when 'live' then 'implanted' else 'explanted' end)::unit_status, null, true, ${covered('implant')}
      and report_status is not null and status <> 'void' and not exists (
        select from stock_item unit, recalls_covering(unit.product_id, unit.lot, unit.serial, unit.expiry) of_unit
        where unit.id = device.lens_item_id and of_unit.id = covering.id))`;
}

export async function readReachedClients({ db }: Scope, recallId: string): Promise<ReachedClient[]> {
  const { rows } = await sql<ReachedClient>`
    select client.id, name, json_object_agg(status, units) as tally, sum(lot_unknown)::int as "lotUnknown"
    from (
      select client_id, status, count(*) as units, count(*) filter (where lot_unknown) as lot_unknown
      from ${reachOf(recallId)} reach group by client_id, status
    ) counted join client on client.id = client_id
    group by client.id order by name
  `.execute(db.withoutPlugins());
  return rows;
}

/** Each client's id, with the ids of what the recall covers there. */
export async function readReachedIds({ db }: Scope, recallId: string): Promise<Map<string, Set<string>>> {
  const { rows } = await sql<{ clientId: string; ids: string[] }>`
    select client_id, json_agg(id) as ids from ${reachOf(recallId)} reach where status <> 'returned' group by client_id
  `.execute(db);
  return new Map(rows.map(({ clientId, ids }) => [clientId, new Set(ids)]));
}

/** In id order. A used unit with no serial is locked too, since a command that names it takes a twin. */
export async function lockReach({ db }: Scope, recallId: string): Promise<void> {
  await sql`
    select count(*) from (
      select from stock_item
      where id = any(array(select id from ${reachOf(recallId)} reach where status <> 'implanted' or serial is null))
      order by id for no key update
    ) locked
  `.execute(db);
}
