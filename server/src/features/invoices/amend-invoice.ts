import { billNotes, invoiceFaultWords, type BillingDocument } from '@iol/domain';
import { accept, refuse, type Outcome, type Scope } from '../../scope';
import { lockInvoices, readAffectedNotes, readRelatedDocuments } from './read-billing';
import { writeBilling, writeLinks } from './write-invoices';

/** Bills the notes afresh as if the invoice read as amended, and stores its new links. */
export async function amendInvoice(
  { db, language }: Scope,
  id: string,
  amend: (stored: BillingDocument) => Promise<BillingDocument | undefined> | BillingDocument,
): Promise<Outcome<BillingDocument>> {
  await lockInvoices(db);
  const keys = await db.selectFrom('invoice').select(['clientId', 'number']).where('id', '=', id).execute();
  const stored = (await readRelatedDocuments(db, keys, [])).find((each) => each.id === id);
  const amended = stored && (await amend(stored));
  if (!amended) return refuse('not_found');

  const notes = await readAffectedNotes(db, [amended]);
  const { units, refusals } = billNotes(notes, await readRelatedDocuments(db, keys, notes), [amended]);
  const errors = refusals.map((refusal) => ({ message: invoiceFaultWords[refusal.reason][language](refusal) }));
  if (errors.length > 0) return refuse('invoice_refused', errors);

  await db.deleteFrom('invoiceLineNote').where('invoiceId', '=', id).execute();
  await writeLinks(db, [amended], notes);
  await writeBilling(db, notes, units);
  return accept(amended);
}
