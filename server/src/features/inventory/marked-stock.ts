import { EXPIRING_SOON_DAYS, shelfStatuses, type Day } from '@iol/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { hasStatus, isRecalled } from '../../db/fragments';

// A null among a product's lots means that any of them may be recalled.
const suspectProducts = sql`(
  select id, array_agg(lot) as lots
  from (select unnest(product_ids) as id, few_lots from recall where lifted_at is null) recalled,
    unnest(coalesce(few_lots, '{null}')) as lot
  group by id)`;

/**
 * A table of a client's units that have a mark, by the rule of `markOf`, counted by warehouse, product and mark.
 * Most units have none, so each mark is looked up by itself instead of asking every unit.
 */
export function markedStockOf(
  clientId: string | Expression<string>,
  today: Day | Expression<Day>,
): RawBuilder<unknown> {
  const counted = (mark: RawBuilder<unknown>, which: RawBuilder<unknown>): RawBuilder<unknown> => sql`
    select warehouse_id, product_id, ${mark} as mark, count(*)::int as units
    from stock_item unit where client_id = ${clientId} and ${which} group by product_id, warehouse_id, mark`;
  const onShelf = hasStatus(shelfStatuses);
  const isSuspect = sql`product_id = suspect.id and (upper(lot collate "default") = any(suspect.lots)) is not false`;

  return sql`(
    ${counted(sql`'pendingReturn'::text`, hasStatus(['pending_return']))}
    union all
    select recalled.* from ${suspectProducts} suspect,
      lateral (${counted(sql`'recalled'::text`, sql`${onShelf} and ${isSuspect} and ${isRecalled('unit')}`)}) recalled
    union all
    ${counted(
      sql`case when expiry < ${today} then 'expired' else 'expiring' end`,
      sql`${onShelf} and expiry <= (select ${today}::date + ${sql.lit(EXPIRING_SOON_DAYS)}) and not ${isRecalled('unit')}`,
    )})`;
}
