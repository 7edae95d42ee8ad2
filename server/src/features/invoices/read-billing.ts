import { invoiceKey, type BillableNote, type BillingDocument, type IssuedInvoice } from '@iol/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/database';

type Key = Pick<IssuedInvoice, 'clientId' | 'number'>;

export interface Known extends Key {
  stored: (Pick<IssuedInvoice, 'type' | 'issuedAt' | 'status'> & { id: string; contentHash: string }) | null;
}

const keyRows = (keys: Key[]): RawBuilder<Key> =>
  sql`unnest(${keys.map(({ clientId }) => clientId)}::uuid[], ${keys.map(({ number }) => number)}::text[])
    as given (client_id, number)`;

/** What is stored under each key, locked. A key whose client does not exist is left out. */
export async function readKnown(db: Db, keys: Key[]): Promise<Map<string, Known>> {
  const { rows } = await sql<Known>`
    select given.*, (
      select json_build_object('id', id, 'type', type, 'issuedAt', issued_at, 'status', status, 'contentHash', content_hash)
      from invoice where (client_id, number) = (given.client_id, given.number) for no key update
    ) as stored
    from ${keyRows(keys)} join client on client.id = given.client_id
  `.execute(db);
  return new Map(rows.map((row) => [invoiceKey(row), row]));
}

/** The notes named by these documents, by their stored versions, and by whatever either replaces or corrects. */
export async function readAffectedNotes(db: Db, documents: BillingDocument[]): Promise<BillableNote[]> {
  const keys = documents.flatMap(({ clientId, number, replaces, corrects }) =>
    [number, replaces, corrects].flatMap((each) => (each ? [{ clientId, number: each }] : [])),
  );
  const numbers = documents.flatMap(({ mentions }) => mentions.map(({ note }) => note));
  const { rows } = await sql<BillableNote>`
    with recursive family as (
      select id, client_id, replaces, corrects from ${keyRows(keys)} join invoice using (client_id, number)
      union
      select earlier.id, earlier.client_id, earlier.replaces, earlier.corrects
      from family, lateral (values (family.replaces), (family.corrects)) as target (number), invoice earlier
      where (earlier.client_id, earlier.number) = (family.client_id, target.number) and target.number is not null
    ), affected as (
      select delivery_note_id as id from invoice_line_note where invoice_id = any (array(select id from family))
      union
      select id from unnest(${numbers}::text[]) as given (number) join delivery_note using (number)
    )
    select note.id, note.client_id, note.number, note.voided_at is not null as is_void, (
      select coalesce(json_agg(json_build_object('id', line.id, 'stockItemId', line.stock_item_id, 'billing', (
        select json_build_object('invoiceId', invoice.id, 'invoiceNumber', invoice.number, 'note', billed_note.number)
        from billed_unit
          join invoice on invoice.id = billed_unit.invoice_id
          join delivery_note_line billed_line on billed_line.id = billed_unit.note_line_id
          join delivery_note billed_note on billed_note.id = billed_line.delivery_note_id
        where billed_unit.stock_item_id = line.stock_item_id
      )) order by product.kind, line.id), '[]')
      from delivery_note_line line join product on product.id = line.product_id where line.delivery_note_id = note.id
    ) as lines
    from affected join delivery_note note using (id) order by note.year, note.sequence
  `.execute(db);
  return rows;
}

/** In order of arrival: these documents as stored, those that name the notes, and whatever replaces or corrects any. */
export async function readRelatedDocuments(db: Db, keys: Key[], notes: BillableNote[]): Promise<BillingDocument[]> {
  const { rows } = await sql<BillingDocument>`
    with recursive related as (
      select * from ${keyRows(keys)}
      union
      select invoice.client_id, invoice.number from invoice_line_note join invoice on invoice.id = invoice_id
      where delivery_note_id = any (${notes.map(({ id }) => id)})
      union
      select related.client_id, unnest(array(
        select number from invoice where client_id = related.client_id and replaces = related.number
        union all
        select number from invoice where client_id = related.client_id and corrects = related.number
      )) from related
    )
    select id, client_id, number, type, issued_at, currency, total, replaces, corrects, (
      select coalesce(json_agg(json_build_object(
        'position', position, 'qty', qty::text, 'unitPrice', unit_price::text,
        -- As a join this scans every note for each invoice, until a large import's statistics are in.
        'note', (select note.number from delivery_note note where note.id = delivery_note_id)
      ) order by position), '[]')
      from invoice_line_note join invoice_line using (invoice_id, position) where invoice_id = invoice.id
    ) as mentions
    from related join invoice using (client_id, number) order by arrival
  `.execute(db);
  return rows;
}
