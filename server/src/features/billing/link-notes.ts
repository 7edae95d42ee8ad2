import type { Answer, Given } from '../../http/handler';
import { accept, type Scope } from '../../scope';
import { amendInvoice } from '../invoices';

export async function linkNotes(scope: Scope, { id, line, deliveryNotes }: Given<'linkNotes'>): Answer<'linkNotes'> {
  const outcome = await amendInvoice(scope, id, async (invoice) => {
    const priced = await scope.db
      .selectFrom('invoiceLine')
      .select(['position', 'qty', 'unitPrice'])
      .where('invoiceId', '=', id)
      .where('position', '=', line)
      .executeTakeFirst();
    if (!priced) return undefined;

    const added = [...new Set(deliveryNotes)]
      .filter((note) => !invoice.mentions.some((each) => each.note === note && each.position === line))
      .map((note) => ({ ...priced, note, byHand: true }));
    return {
      ...invoice,
      mentions: [...invoice.mentions, ...added].sort((one, other) => one.position - other.position),
    };
  });
  return outcome.ok ? accept({}) : outcome;
}

export async function unlinkNote(scope: Scope, { id, number }: Given<'unlinkNote'>): Answer<'unlinkNote'> {
  const outcome = await amendInvoice(scope, id, (invoice) => ({
    ...invoice,
    mentions: invoice.mentions.filter(({ note }) => note !== number),
  }));
  return outcome.ok ? accept({}) : outcome;
}
