import { createHash, randomUUID } from 'node:crypto';
import {
  billNotes,
  invoiceFaultWords,
  invoiceKey,
  mentionsAfterUpdate,
  tellYearsApart,
  type Numbered,
  normaliseInvoice,
  type BillingRefusal,
  type InvoiceFault,
  type IssuedInvoice,
} from '@iol/domain';
import type { Change } from '../../db/batch';
import type { Scope } from '../../scope';
import {
  lockInvoices,
  readAffectedNotes,
  readKnown,
  readNamesakes,
  readRelatedDocuments,
  type Known,
} from './read-billing';
import { writeBilling, writeInvoices, writeTargets, type InvoiceToWrite } from './write-invoices';

export interface StoredInvoice {
  id: string;
  change: Change;
}

interface InvoiceRefusal {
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
  return known.stored && known.stored.type !== invoice.type ? 'number_taken' : null;
}

function toEntry(invoice: IssuedInvoice & Numbered, known: Known | undefined, isRepeat: boolean): Entry {
  const stored = isRepeat ? null : known?.stored;
  const asPrinted = { ...invoice, [invoice.replaces ? 'replaces' : 'corrects']: invoice.citedNumber };
  const contentHash = createHash('sha256').update(JSON.stringify(asPrinted)).digest('base64');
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
 * known by its client, number and year. If any is refused, none is stored.
 */
export async function storeInvoices({ db, language }: Scope, issued: IssuedInvoice[]): Promise<StoreResult> {
  await lockInvoices(db);

  const { numbered, redirected } = tellYearsApart(issued.map(normaliseInvoice), await readNamesakes(db, issued));
  const known = await readKnown(db, numbered);
  const seen = new Set<string>();
  const entries = numbered.map((invoice) => {
    const key = invoiceKey(invoice);
    const entry = toEntry(invoice, known.get(key), seen.has(key));
    seen.add(key);
    return entry;
  });

  const sent = entries.filter(({ change, fault }) => change !== 'unchanged' && !fault);
  const notes = await readAffectedNotes(db, [...sent, ...redirected.map((each) => ({ ...each, mentions: [] }))]);
  const stored = await readRelatedDocuments(db, [...sent, ...redirected], notes);
  const targets = new Map(redirected.map((each) => [invoiceKey(each), each]));
  for (const entry of sent) targets.delete(invoiceKey(entry));
  const moved = stored
    .filter((each) => targets.has(invoiceKey(each)))
    .map((each) => ({ ...each, ...targets.get(invoiceKey(each)) }));
  const before = new Map(stored.map(({ id, mentions }) => [id, mentions]));
  const changed = sent.map((entry) => ({ ...entry, mentions: mentionsAfterUpdate(entry, before.get(entry.id) ?? []) }));
  const billing = billNotes(notes, stored, [...changed, ...moved]);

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
  await writeTargets(db, moved);
  await writeBilling(db, notes, billing.units);
  return { ok: true, invoices: entries.map(({ id, change }) => ({ id, change })) };
}
