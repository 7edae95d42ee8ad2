import type { StockAlert } from '@iol/contract';
import { expiringUntil, shelfStatuses, type Day } from '@iol/domain';
import { sql, type RawBuilder } from 'kysely';
import { hasStatus, isRecalled, labelStartsWith } from '../../db/fragments';
import { readPage } from '../../db/paging';
import { PLAN_ANEW } from '../../db/statement';
import type { Answer, Given } from '../../http/handler';
import { accept, type Scope } from '../../scope';
import { underOpenRecalls } from '../recalls';
import { selectClientUnits } from './select-client-units';

type Filter = Given<'listStock'>;
type Condition = RawBuilder<unknown>;

// It both orders the list and gathers the units of a lot, so a page reads no further into the index than it shows.
const entryKey = sql`expiry, coalesce(serial, lot), product_id, warehouse_id, status, serial is null`;

const alertsOn = (today: Day): Record<StockAlert, Condition> => ({
  expiring: sql`expiry between ${today} and ${expiringUntil(today)}`,
  expired: sql`expiry < ${today}`,
  recalled: isRecalled('unit'),
  lot_unknown: sql`lot is null and exists (
    select from recalls_covering(product_id, lot, serial, expiry) where is_open and is_by_lot)`,
});

const FEW_UNITS = 2000;

/** Walking the expiry index for rare units would read all of it, so a few are named outright. */
async function namedIfFew({ db }: Scope, units: RawBuilder<unknown>, otherwise: Condition): Promise<Condition> {
  const { rows } = await sql<{ ids: string[] }>`${sql.raw(PLAN_ANEW)}
    select to_json(array(select id from ${units} limit ${FEW_UNITS})) as ids`.execute(db);
  const ids = rows[0]?.ids ?? [];
  return ids.length < FEW_UNITS ? sql`id = any(${ids})` : otherwise;
}

async function ofModel(scope: Scope, model: string, inStatus: Condition): Promise<Condition> {
  const products = await scope.db.selectFrom('product').select('id').where('model', '=', model).execute();
  const ofThem = sql`product_id = any(${products.map(({ id }) => id)})`;
  return namedIfFew(scope, sql`stock_item unit where ${ofThem} and ${inStatus} order by product_id`, ofThem);
}

const ofRecalledProducts = sql`product_id in (select unnest(product_ids) from recall where lifted_at is null)`;

async function conditionsOf(scope: Scope, filter: Filter): Promise<Condition[]> {
  const { clientId, model, status, alert, search, after } = filter;
  const inStatus = search && !status ? sql`true` : hasStatus(status ? [status] : shelfStatuses);
  const conditions: Condition[] = [inStatus];
  if (search) conditions.push(labelStartsWith(search));
  if (clientId) conditions.push(sql`client_id = ${clientId}`);
  if (model) conditions.push(await ofModel(scope, model, inStatus));
  if (alert) conditions.push(alertsOn(scope.today)[alert]);
  if (alert === 'recalled' || alert === 'lot_unknown')
    conditions.push(await namedIfFew(scope, sql`${underOpenRecalls} where ${inStatus}`, ofRecalledProducts));
  if (after) conditions.push(sql`(${entryKey}) > (select ${entryKey} from stock_item where id = ${after})`);
  return conditions;
}

export async function listStock(scope: Scope, filter: Filter): Answer<'listStock'> {
  const conditions = await conditionsOf(scope, filter);
  const entries = (limit: number): RawBuilder<{ id: string; qty: number; place: number }> => sql`(${sql.raw(PLAN_ANEW)}
    select min(id::text collate "C")::uuid as id, count(*)::int as qty, row_number() over (order by ${entryKey}) as place
    from stock_item unit where ${sql.join(conditions, sql` and `)}
    group by ${entryKey} order by ${entryKey} limit ${sql.lit(limit)})`;

  const units = selectClientUnits(scope);
  const page = await readPage({
    limit: (rows) => units.innerJoin(entries(rows).as('entry'), 'entry.id', 'unit.id').select('qty').orderBy('place'),
  });
  return accept({ ...page, today: scope.today });
}

export async function listStockModels({ db }: Scope): Answer<'listStockModels'> {
  const products = await db.selectFrom('product').select('model').distinct().orderBy('model').execute();
  return accept({ items: products.map(({ model }) => model) });
}

export async function countExpiringStock({ db, today }: Scope): Answer<'countExpiringStock'> {
  const count = (alert: StockAlert): RawBuilder<number> =>
    sql`(select count(*)::int from stock_item unit where ${hasStatus(shelfStatuses)} and ${alertsOn(today)[alert]})`;
  const counts = db.selectNoFrom([count('expiring').as('expiring'), count('expired').as('expired')]);
  return accept(await counts.executeTakeFirstOrThrow());
}
