import type { RecalledUnit } from '@iol/contract';
import { sql } from 'kysely';
import { clientNameOf, productOf } from '../../db/fragments';
import { readPage } from '../../db/paging';
import type { Answer, Given } from '../../http/handler';
import { accept, type Scope } from '../../scope';
import { reachOf } from './reach';

const placeAndLabel = sql`client_id, warehouse_id, product_id, serial, lot, expiry, reported, lot_unknown`;
const alike = sql`status, ${placeAndLabel}`;

/** For a member, their own client's. */
export async function listRecallUnits(scope: Scope, input: Given<'listRecallUnits'>): Answer<'listRecallUnits'> {
  const { id, only, after } = input;
  const conditions = [sql`true`];
  if (only) conditions.push(only === 'lot_unknown' ? sql`lot_unknown` : sql`status = ${only}`);
  if (after) {
    // Recalled units move while the list is read, so the cursor holds the status that its unit had. As whole records,
    // rows compare their nulls as they sort them. If the unit has left the recall, its status starts over.
    const [status, lastId] = after.split('.');
    conditions.push(sql`coalesce(
      (select row(${status}::unit_status, ${placeAndLabel}) from reach where id = ${lastId}) < row(${alike})::record,
      status >= ${status})`);
  }

  async function read(limit: number): Promise<RecalledUnit[]> {
    const { rows } = await sql<RecalledUnit>`
      with reach as ${reachOf(id, scope.client?.id ?? input.clientId)}
      select id, status, serial, lot, expiry, reported, lot_unknown, qty, client_id,
        ${productOf('page.productId')} as product, ${clientNameOf('page.clientId')} as client_name,
        (select name from warehouse where warehouse.id = page.warehouse_id) as warehouse_name
      from (
        select ${alike}, min(id::text collate "C")::uuid as id, count(*)::int as qty
        from reach where ${sql.join(conditions, sql` and `)} group by ${alike} order by ${alike} limit ${sql.lit(limit)}
      ) page order by ${alike}
    `.execute(scope.db);
    return rows;
  }
  const { items, next } = await readPage({ limit: (rows) => ({ execute: () => read(rows) }) });
  return accept({ items, next: next && `${items.at(-1)?.status}.${next}` });
}
