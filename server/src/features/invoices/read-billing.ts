import { invoiceKey, type BillableNote, type BillingDocument, type IssuedInvoice, type Numbered } from '@iol/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/database';
import { takeTurn } from '../../db/take-turn';

type Key = Pick<IssuedInvoice, 'clientId' | 'number'>;
type Citing = Key & Pick<IssuedInvoice, 'replaces' | 'corrects'>;

export interface Known extends Key {
  stored: (Pick<IssuedInvoice, 'type' | 'status'> & { id: string; contentHash: string }) | null;
}

const keyRows = (keys: Key[]): RawBuilder<Key> =>
  sql`unnest(${keys.map(({ clientId }) => clientId)}::uuid[], ${keys.map(({ number }) => number)}::text[])
    as given (client_id, number)`;

const namedKeys = (documents: Citing[]): Key[] =>
  documents.flatMap(({ clientId, number, replaces, corrects }) =>
    [number, replaces, corrects].flatMap((each) => (each ? [{ clientId, number: each }] : [])),
  );

/** An invoice bears on others that may not exist yet, so there is no row to lock. */
export const lockInvoices = (db: Db): Promise<void> => takeTurn(db, 'invoice');

/** The invoices of any year that have, or cite, a number that these have or cite, with or without its year. */
export async function readNamesakes(db: Db, issued: IssuedInvoice[]): Promise<Numbered[]> {
  const { rows } = await sql<Numbered>`
    select distinct found.client_id, found.number, issuer_number, issued_at, replaces, corrects, cited_number
    from ${keyRows(namedKeys(issued))}, lateral (
      select * from invoice where client_id = given.client_id
        and issuer_number = any (array[given.number, regexp_replace(given.number, ' [(][0-9]{4}[)]$', '')])
      union all
      select * from invoice where client_id = given.client_id and replaces = given.number
      union all
      select * from invoice where client_id = given.client_id and corrects = given.number
      union all
      select * from invoice where client_id = given.client_id and cited_number = given.number
    ) as found
  `.execute(db);
  return rows;
}

/** What is stored under each key, locked. A key whose client does not exist is left out. */
export async function readKnown(db: Db, keys: Key[]): Promise<Map<string, Known>> {
  const { rows } = await sql<Known>`
    select given.*, (
      select json_build_object('id', id, 'type', type, 'status', status, 'contentHash', content_hash)
      from invoice where (client_id, number) = (given.client_id, given.number) for no key update
    ) as stored
    from ${keyRows(keys)} join client on client.id = given.client_id
  `.execute(db);
  return new Map(rows.map((row) => [invoiceKey(row), row]));
}

/** The notes named by these documents, by their stored versions, and by whatever either replaces or corrects. */
export async function readAffectedNotes(
  db: Db,
  documents: (Citing & Pick<BillingDocument, 'mentions'>)[],
): Promise<BillableNote[]> {
  const keys = namedKeys(documents);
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
        'position', position, 'qty', qty::text, 'unitPrice', unit_price::text, 'byHand', by_hand,
        -- As a join this scans every note for each invoice, until a large import's statistics are in.
        'note', (select note.number from delivery_note note where note.id = delivery_note_id)
      ) order by position), '[]')
      from invoice_line_note join invoice_line using (invoice_id, position) where invoice_id = invoice.id
    ) as mentions
    from related join invoice using (client_id, number) order by arrival
  `.execute(db);
  return rows;
}
