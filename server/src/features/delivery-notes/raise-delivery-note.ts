import { randomUUID } from 'node:crypto';
import { dayIn, type Unit } from '@iol/domain';
import { sql } from 'kysely';
import { defaultAddressOf } from '../../db/fragments';
import type { Scope } from '../../scope';

interface NewNote {
  clientId: string;
  implantId: string | null;
  units: Pick<Unit, 'id'>[];
}

/** Call it last: it locks the year's counter, which every client's confirmations wait on, until the commit. */
export async function raiseDeliveryNote(
  { db, now, settings }: Scope,
  { clientId, implantId, units }: NewNote,
): Promise<string> {
  const id = randomUUID();
  const year = Number(dayIn(now, settings.SUPPLIER_TIME_ZONE).slice(0, 4));
  await sql`
    with counter as (
      insert into delivery_note_counter values (${year}, 1)
      on conflict (year) do update set last_sequence = delivery_note_counter.last_sequence + 1
      returning year, last_sequence
    ), note as (
      insert into delivery_note (id, client_id, year, sequence, implant_id, created_at, parties)
      select ${id}, client.id, year, last_sequence, ${implantId}, ${now}, jsonb_build_object(
        'supplierName', ${settings.SUPPLIER_NAME}::text, 'clientName', client.name, 'clientTaxId', client.tax_id,
        'shippingAddress', ${defaultAddressOf(clientId, 'shipping')},
        'billingAddress', ${defaultAddressOf(clientId, 'billing')})
      from counter, client where client.id = ${clientId}
    )
    insert into delivery_note_line (client_id, delivery_note_id, stock_item_id, product_id, serial, lot, expiry)
    select client_id, ${id}, id, product_id, serial, lot, expiry
    from stock_item where id = any(${units.map((unit) => unit.id)})
  `.execute(db);
  return id;
}
