import type { ReachedClient } from '@iol/contract';
import type { UnitStatus } from '@iol/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Scope } from '../../scope';

// The unit that the supplier names on settling a report fills in what the code left out, and ends the guessing.
const reportedBoxes = sql`(
  select box_id as id, reading, implant_id, implant.status, label.client_id, product.id as product_id, unit.id as unit_id,
    coalesce(label.serial, unit.serial) as serial, coalesce(label.lot, unit.lot) as lot,
    coalesce(label.expiry, unit.expiry) as expiry
  from reported_label label
    join product on product.gtin = label.gtin
    join implant on implant.id = implant_id
    left join stock_item unit on unit.id in (lens_item_id, injector_item_id) and unit.product_id = product.id
  where not is_guess or product.kind <> scanned_as
    or case scanned_as when 'lens' then lens_item_id else injector_item_id end is null
    or upper(coalesce(unit.serial, unit.lot)) = upper(case when unit.serial is null then label.lot else label.serial end))`;

type RecallId = string | Expression<unknown>;

/** The units worth holding against a recall: all that it covers, and as few others as an index allows. */
function candidatesOf(recallId: RecallId, clientId?: string): RawBuilder<unknown> {
  const its = (value: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`(select ${value} from recall named where named.id = ${recallId})`;
  const products = its(sql`distinct unnest(product_ids) as id`);
  // The offset keeps the look-up to one product at a time, where PostgreSQL would read every client's.
  if (clientId) {
    return sql`(select unit.* from ${products} recalled,
      lateral (select * from stock_item where client_id = ${clientId} and product_id = recalled.id offset 0) unit)`;
  }

  // One pass over a long list is cheaper than a look-up for each of a model's units.
  const mayBeListed = (field: 'lot' | 'serial'): RawBuilder<boolean> => {
    const list = sql`(select value from recall_term where recall_id = ${recallId} and field = ${sql.lit(field)})`;
    return sql`(not exists ${list} or (upper(${sql.ref(field)} collate "default") collate "C" in ${list}) is not false)`;
  };
  const ofProducts = sql`select * from stock_item where product_id = any(array${products}) and ${mayBeListed('serial')}`;
  return sql`(
    ${ofProducts} and ${its(sql`few_lots is not null`)}
      and coalesce(upper(lot collate "default"), '') = any(${its(sql`array_append(few_lots, '')`)}::text[])
    union all
    ${ofProducts} and ${its(sql`few_lots is null`)} and ${mayBeListed('lot')})`;
}

/** A table of what a recall covers: units in every status, and reported boxes whose label it covers and no unit's record. */
export function reachOf(recallId: RecallId, clientId?: string): RawBuilder<unknown> {
  const covered = (table: RawBuilder<unknown>): RawBuilder<unknown> => sql`
    device.id, client_id, product_id, serial collate "C" as serial, lot collate "C" as lot, expiry,
      is_by_lot and lot is null as lot_unknown
    from ${table} device, recalls_covering(product_id, lot, serial, expiry) covering
    where covering.id = ${recallId} and ${clientId ? sql`client_id = ${clientId}` : sql`true`}`;
  return sql`(
    select status, warehouse_id, false as reported, null::uuid as implant_id, ${covered(candidatesOf(recallId, clientId))}
    union all (
      select distinct on (device.id) (case status when 'live' then 'implanted' else 'explanted' end)::unit_status,
        null::uuid, true, implant_id, ${covered(reportedBoxes)}
        and status <> 'void' and not exists (
          select from stock_item unit, recalls_covering(unit.product_id, unit.lot, unit.serial, unit.expiry) of_unit
          where unit.id = device.unit_id and of_unit.id = covering.id)
      order by device.id, reading))`;
}

/** What open recalls cover, as a table `unit`: once for each recall that does. */
export const underOpenRecalls = sql`(
  select reach.* from recall, lateral ${reachOf(sql.ref('recall.id'))} reach where lifted_at is null) unit`;

/** A tally comes as pairs, because the statuses would be turned to camel case if they were keys. */
export type TallyPairs = [UnitStatus, number][];

export async function readReachedClients({ db }: Scope, recallId: string, clientId?: string): Promise<ReachedClient[]> {
  const { rows } = await sql<Omit<ReachedClient, 'tally'> & { tally: TallyPairs }>`
    select client.id, name, json_agg(json_build_array(status, units)) as tally, sum(lot_unknown)::int as lot_unknown
    from (
      select client_id, status, count(*) as units, count(*) filter (where lot_unknown) as lot_unknown
      from ${reachOf(recallId, clientId)} reach group by client_id, status
    ) counted join client on client.id = client_id
    group by client.id order by name
  `.execute(db);
  return rows.map((client) => ({ ...client, tally: Object.fromEntries(client.tally) }));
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
