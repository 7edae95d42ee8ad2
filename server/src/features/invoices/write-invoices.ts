import type { BillableNote, BilledUnit, BillingDocument, IssuedInvoice, Numbered } from '@iol/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/fragments';

export type InvoiceToWrite = IssuedInvoice & BillingDocument & Numbered & { contentHash: string };

// One parameter carries every row, where `values` would run into PostgreSQL's limit of 65,535.
const records = (rows: object[]): RawBuilder<unknown> => sql`json_to_recordset(${JSON.stringify(rows)})`;

function partsOf<Invoice extends BillingDocument>(
  invoices: Invoice[],
  pick: (invoice: Invoice) => object[],
): RawBuilder<unknown> {
  return records(
    invoices.flatMap((invoice) =>
      pick(invoice).map((part, position) => ({ clientId: invoice.clientId, invoiceId: invoice.id, position, ...part })),
    ),
  );
}

const place = sql`"clientId" uuid, "invoiceId" uuid, position integer`;

/** Inserts the invoices, or rewrites them under the same id. An attached PDF stays. */
export async function writeInvoices(db: Db, invoices: InvoiceToWrite[], notes: BillableNote[]): Promise<void> {
  const ids = anyOf(invoices.map(({ id }) => id));
  await db.deleteFrom('invoiceLine').where('invoiceId', '=', ids).execute();
  await db.deleteFrom('invoiceTax').where('invoiceId', '=', ids).execute();

  const headings = invoices.map((invoice) => ({ ...invoice, lines: undefined, taxes: undefined, mentions: undefined }));
  await sql`
    insert into invoice (id, client_id, number, type, issued_at, due_at, status, currency, net_total, total, payable,
      replaces, corrects, content_hash, issuer_number, cited_number)
    select * from ${records(headings)} as given (id uuid, "clientId" uuid, number text, type invoice_type,
      "issuedAt" date, "dueAt" date, status invoice_status, currency text, "netTotal" numeric, total numeric,
      payable numeric, replaces text, corrects text, "contentHash" text, "issuerNumber" text, "citedNumber" text)
    on conflict (id) do update set issued_at = excluded.issued_at, due_at = excluded.due_at, status = excluded.status,
      currency = excluded.currency, net_total = excluded.net_total, total = excluded.total, payable = excluded.payable,
      replaces = excluded.replaces, corrects = excluded.corrects, cited_number = excluded.cited_number,
      content_hash = excluded.content_hash
  `.execute(db);
  await sql`
    insert into invoice_tax (client_id, invoice_id, position, name, rate, base, amount)
    select * from ${partsOf(invoices, ({ taxes }) => taxes)}
      as given (${place}, name text, rate numeric, base numeric, amount numeric)
  `.execute(db);
  await sql`
    insert into invoice_line (client_id, invoice_id, position, description, qty, unit_price, tax_rate, amount)
    select * from ${partsOf(invoices, ({ lines }) => lines)}
      as given (${place}, description text, qty numeric, "unitPrice" numeric, "taxRate" numeric, amount numeric)
  `.execute(db);
  await writeLinks(db, invoices, notes);
}

export async function writeTargets(db: Db, corrections: BillingDocument[]): Promise<void> {
  await sql`
    update invoice set replaces = given.replaces, corrects = given.corrects
    from ${records(corrections)} as given (id uuid, replaces text, corrects text) where invoice.id = given.id
  `.execute(db);
}

export async function writeLinks(db: Db, invoices: BillingDocument[], notes: BillableNote[]): Promise<void> {
  const noteIds = new Map(notes.map(({ number, id }) => [number, id]));
  const links = partsOf(invoices, ({ mentions }) =>
    mentions.map(({ position, note, byHand = false }) => ({ position, noteId: noteIds.get(note), byHand })),
  );
  await sql`
    insert into invoice_line_note (client_id, invoice_id, position, delivery_note_id, by_hand)
    select * from ${links} as given (${place}, "noteId" uuid, "byHand" boolean)
  `.execute(db);
}

/** Makes these the only billed units of those notes. */
export async function writeBilling(db: Db, notes: BillableNote[], units: BilledUnit[]): Promise<void> {
  const lineIds = notes.flatMap(({ lines }) => lines.map(({ id }) => id));
  await db.deleteFrom('billedUnit').where('noteLineId', '=', anyOf(lineIds)).execute();
  await sql`
    insert into billed_unit (client_id, invoice_id, position, note_line_id, stock_item_id)
    select * from ${records(units)} as given (${place}, "noteLineId" uuid, "stockItemId" uuid)
  `.execute(db);

  const billed = new Set(units.map(({ note }) => note));
  const flags = records(notes.map(({ id, number }) => ({ id, billed: billed.has(number) })));
  await sql`
    update delivery_note note set is_billed = given.billed from ${flags} as given (id uuid, billed boolean)
    where note.id = given.id and is_billed <> given.billed
  `.execute(db);
}
