import { MAX_NOTES_AT_ONCE } from '@iol/contract';
import { firstOfMonth, lastOfMonth } from '@iol/domain';
import { sql } from 'kysely';
import { readPage } from '../../db/paging';
import { inPeriod } from '../../db/period';
import type { Answer, Given } from '../../http/handler';
import { accept, type ClientScope } from '../../scope';
import { selectNotes } from './select-notes';

const isIn = { invoiced: sql<boolean>`is_billed`, uninvoiced: sql<boolean>`not is_billed and voided_at is null` };

export async function listDeliveryNotes(
  scope: ClientScope,
  { month, state, after }: Given<'listDeliveryNotes'>,
): Answer<'listDeliveryNotes'> {
  let notes = selectNotes(scope)
    .where(inPeriod('note.createdAt', { from: firstOfMonth(month), to: lastOfMonth(month) }, scope.client.timeZone))
    .orderBy('createdAt', 'desc')
    .orderBy('sequence', 'desc');
  if (state) notes = notes.where(isIn[state]);

  if (after) {
    const isLater = sql<boolean>`(created_at, sequence) < (select created_at, sequence from delivery_note where id = ${after})`;
    return accept({ ...(await readPage(notes.where(isLater))), idsWithoutOrder: [] });
  }
  const withoutOrder = notes
    .clearSelect()
    .select('id')
    .where('purchaseOrder', 'is', null)
    .where('voidedAt', 'is', null);
  const [page, lacking] = await Promise.all([readPage(notes), withoutOrder.limit(MAX_NOTES_AT_ONCE).execute()]);
  return accept({ ...page, idsWithoutOrder: lacking.map(({ id }) => id) });
}
