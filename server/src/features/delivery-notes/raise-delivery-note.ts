import type { Unit } from '@iol/domain';
import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once';
import { defaultAddressOf } from '../../db/fragments';
import { newId } from '../../db/new-id';
import type { Scope } from '../../scope';

interface NewNote {
  clientId: string;
  implantId: string | null;
  units: Pick<Unit, 'id'>[];
}

type NoteValues = Omit<NewNote, 'units'> &
  Record<'id' | 'now' | 'supplierName' | 'timeZone', string> &
  Record<'lineIds' | 'unitIds', string[]>;

const insertNote = compiledOnce(
  (_, { id, clientId, implantId, now, supplierName, timeZone, lineIds, unitIds }: NoteValues) => sql`
    with counter as (
      insert into delivery_note_counter values (extract(year from ${now}::timestamptz at time zone ${timeZone}), 1)
      on conflict (year) do update set last_sequence = delivery_note_counter.last_sequence + 1
      returning year, last_sequence
    ), note as (
      insert into delivery_note (id, client_id, year, sequence, implant_id, created_at, parties)
      select ${id}, client.id, year, last_sequence, ${implantId}, ${now}, jsonb_build_object(
        'supplierName', ${supplierName}::text, 'clientName', client.name, 'clientTaxId', client.tax_id,
        'shippingAddress', ${defaultAddressOf(clientId, 'shipping')},
        'billingAddress', ${defaultAddressOf(clientId, 'billing')})
      from counter, client where client.id = ${clientId}
    )
    insert into delivery_note_line (id, client_id, delivery_note_id, stock_item_id, product_id, serial, lot, expiry)
    select (${lineIds}::uuid[])[row_number() over ()], client_id, ${id}, id, product_id, serial, lot, expiry
    from stock_item where id = any(${unitIds})`,
);

/** Call it last: it locks the year's counter, which every client's confirmations wait on, until the commit. */
export async function raiseDeliveryNote(
  { db, now, settings }: Scope,
  { clientId, implantId, units }: NewNote,
): Promise<string> {
  const { SUPPLIER_NAME: supplierName, SUPPLIER_TIME_ZONE: timeZone } = settings;
  const [id, lineIds, unitIds] = [newId(), units.map(newId), units.map((unit) => unit.id)];
  await insertNote(db, { id, clientId, implantId, now, supplierName, timeZone, lineIds, unitIds });
  return id;
}
