import { createHash, randomUUID } from 'node:crypto';
import {
  billNotes,
  invoiceFaultWords,
  invoiceKey,
  isNamesake,
  normaliseInvoice,
  type BillingRefusal,
  type InvoiceFault,
  type IssuedInvoice,
} from '@iol/domain';
import { sql } from 'kysely';
import type { Scope } from '../../scope';
import { readAffectedNotes, readKnown, readRelatedDocuments, type Known } from './read-billing';
import { writeBilling, writeInvoices, type InvoiceToWrite } from './write-invoices';

export interface StoredInvoice {
  id: string;
  change: 'created' | 'updated' | 'unchanged';
}

export interface InvoiceRefusal {
  /** The invoice's place in the list given, and the line's in that invoice, both from 0. */
  index: number;
  line?: number;
  reason: InvoiceFault;
  /** In the scope's language. */
  message: string;
}

export type StoreResult = { ok: true; invoices: StoredInvoice[] } | { ok: false; refusals: InvoiceRefusal[] };

type Entry = InvoiceToWrite & StoredInvoice & { fault: InvoiceFault | null };

function faultOf(invoice: IssuedInvoice, known: Known | undefined, isRepeat: boolean): InvoiceFault | null {
  if (!known) return 'unknown_client';
  if (isRepeat) return 'repeated_number';
  return known.stored && isNamesake(known.stored, invoice) ? 'number_taken' : null;
}

function toEntry(invoice: IssuedInvoice, known: Known | undefined, isRepeat: boolean): Entry {
  const stored = isRepeat ? null : known?.stored;
  const contentHash = createHash('sha256').update(JSON.stringify(invoice)).digest('base64');
  return {
    ...invoice,
    id: stored?.id ?? randomUUID(),
    status: invoice.status ?? stored?.status ?? 'open',
    contentHash,
    mentions: invoice.lines.flatMap(({ qty, unitPrice, deliveryNotes }, position) =>
      deliveryNotes.map((note) => ({ position, note, qty, unitPrice })),
    ),
    change: !stored ? 'created' : stored.contentHash === contentHash ? 'unchanged' : 'updated',
    fault: faultOf(invoice, known, isRepeat),
  };
}

/**
 * The only way in for invoices, with the supplier's scope and values that passed `issuedInvoiceShape`. An invoice is
 * known by its client and number. If any is refused, none is stored.
 */
export async function storeInvoices({ db, language }: Scope, issued: IssuedInvoice[]): Promise<StoreResult> {
  // An invoice bears on others that may not exist yet, so there is no row to lock.
  await sql`select pg_advisory_xact_lock(hashtext('iol.invoices'))`.execute(db);

  const known = await readKnown(db, issued);
  const seen = new Set<string>();
  const entries = issued.map(normaliseInvoice).map((invoice) => {
    const key = invoiceKey(invoice);
    const entry = toEntry(invoice, known.get(key), seen.has(key));
    seen.add(key);
    return entry;
  });

  const changed = entries.filter(({ change, fault }) => change !== 'unchanged' && !fault);
  const notes = await readAffectedNotes(db, changed);
  const billing = billNotes(notes, await readRelatedDocuments(db, changed, notes), changed);

  const refusals: BillingRefusal[] = [
    ...entries.flatMap(({ id, fault }) => (fault ? [{ invoiceId: id, reason: fault }] : [])),
    ...billing.refusals,
  ];
  if (refusals.length > 0) {
    const indexes = new Map(entries.map(({ id }, index) => [id, index]));
    const told = refusals.map(({ invoiceId, reason, line, ...about }) => ({
      index: indexes.get(invoiceId) ?? 0,
      line,
      reason,
      message: invoiceFaultWords[reason][language](about),
    }));
    return { ok: false, refusals: told.sort((one, other) => one.index - other.index) };
  }

  await writeInvoices(db, changed, notes);
  await writeBilling(db, notes, billing.units);
  return { ok: true, invoices: entries.map(({ id, change }) => ({ id, change })) };
}
