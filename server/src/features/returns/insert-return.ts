import { randomUUID } from 'node:crypto';
import type { ReturnReason, Unit } from '@iol/domain';
import { sql } from 'kysely';
import type { ClientScope } from '../../scope';

export interface UnitToReturn extends Unit {
  reason: ReturnReason;
  reasonText?: string | null;
}

export async function insertReturn({ db, client, actor, now }: ClientScope, units: UnitToReturn[]): Promise<string> {
  const id = randomUUID();
  await sql`
    with given (unit_id, reason, text) as (
      select * from unnest(${units.map((unit) => unit.id)}::uuid[], ${units.map((unit) => unit.reason)}::return_reason[],
        ${units.map((unit) => unit.reasonText ?? '')}::text[])
    ), request as (
      insert into return_request (id, client_id, requested_by_name, created_at)
      values (${id}, ${client.id}, ${actor.name}, ${now})
    ), line as (
      insert into return_line (client_id, return_id, stock_item_id, product_id, serial, lot, expiry, reason)
      select client_id, ${id}, unit_id, product_id, serial, lot, expiry, reason
      from given join stock_item on stock_item.id = unit_id
      returning id, client_id, stock_item_id
    )
    insert into return_reason_text (return_line_id, client_id, text)
    select line.id, client_id, text from line join given on unit_id = stock_item_id where text <> ''
  `.execute(db);
  return id;
}
