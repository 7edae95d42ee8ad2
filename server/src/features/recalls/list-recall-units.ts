import type { RecalledUnit } from '@iol/contract';
import { sql } from 'kysely';
import { productOf } from '../../db/fragments';
import { readPage } from '../../db/paging';
import type { Answer, Given } from '../../http/handler';
import { accept, type Scope } from '../../scope';
import { reachOf } from './reach';

/** For a member, their own client's. */
export async function listRecallUnits(scope: Scope, input: Given<'listRecallUnits'>): Answer<'listRecallUnits'> {
  const { id, only, after } = input;
  const filter = only === 'lot_unknown' ? sql`lot_unknown` : sql`status = ${only}`;
  const alike = sql`status, client_id, warehouse_id, product_id, serial, lot, expiry, reported, lot_unknown`;
  const read = async (limit: number): Promise<RecalledUnit[]> => {
    const { rows } = await sql<RecalledUnit>`
      with entry as (
        select ${alike}, min(id::text collate "C")::uuid as id, count(*)::int as qty, row_number() over (order by ${alike}) as place
        from ${reachOf(id, scope.client?.id ?? input.clientId)} reach where ${only ? filter : sql`true`} group by ${alike}
      )
      select id, status, serial, lot, expiry, reported, lot_unknown, qty, client_id, ${productOf('page.productId')} as product,
        (select name from client where client.id = page.client_id) as client_name,
        (select name from warehouse where warehouse.id = page.warehouse_id) as warehouse_name
      from (
        select * from entry where ${after ? sql`place > (select place from entry where id = ${after})` : sql`true`}
        order by place limit ${limit}
      ) page order by place
    `.execute(scope.db);
    return rows;
  };
  return accept(await readPage({ limit: (rows) => ({ execute: () => read(rows) }) }));
}
