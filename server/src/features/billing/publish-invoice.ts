import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type Scope } from '../../scope';
import { amendInvoice, storeInvoices } from '../invoices';

export async function publishInvoice(scope: Scope, invoice: Given<'publishInvoice'>): Answer<'publishInvoice'> {
  const result = await storeInvoices(scope, [invoice]);
  if (!result.ok) {
    const fieldOf = (line?: number): string => (line === undefined ? 'number' : `lines.${line}.deliveryNotes`);
    return refuse(
      'invoice_refused',
      result.refusals.map(({ line, message }) => ({ field: fieldOf(line), message })),
    );
  }
  // A mistyped number must not overwrite another invoice.
  const [stored] = result.invoices;
  return stored && stored.change !== 'updated' ? accept({ id: stored.id }) : refuse('invoice_exists');
}

export async function withdrawInvoice(scope: Scope, { id }: Given<'withdrawInvoice'>): Answer<'withdrawInvoice'> {
  const emptied = await amendInvoice(scope, id, (invoice) => ({
    ...invoice,
    mentions: [],
    replaces: null,
    corrects: null,
  }));
  if (!emptied.ok) return emptied;

  await scope.db.deleteFrom('invoice').where('id', '=', id).execute();
  return accept({ number: emptied.value.number });
}
