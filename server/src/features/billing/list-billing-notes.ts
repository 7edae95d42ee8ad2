import type { NoteBillingState } from '@iol/domain';
import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { productOf } from '../../db/fragments';
import { hasWords } from '../../db/has-words';
import { readPage } from '../../db/paging';
import type { Answer, Given } from '../../http/handler';
import { accept, type Scope } from '../../scope';

// Each has a partial index, but for `invoiced`, which most notes are.
const isIn: Record<NoteBillingState, RawBuilder<boolean>> = {
  uninvoiced: sql`not is_billed and voided_at is null`,
  invoiced: sql`is_billed and voided_at is null`,
  awaiting_credit: sql`is_billed and voided_at is not null`,
  void: sql`not is_billed and voided_at is not null`,
};
const cases = Object.entries(isIn).map(([state, condition]) => sql`when ${condition} then ${sql.lit(state)}`);
const stateOfNote = sql<NoteBillingState>`case ${sql.join(cases, sql` `)} end`;

function isMatch(search: string): RawBuilder<boolean> {
  const start = search.toUpperCase().replace(/^(?=\d{4}-)/, 'DN-');
  const sequence = /^\d{1,9}$/.test(search) ? search : null;
  return sql`(number ^@ ${start} or ${hasWords(sql`purchase_order`, search)}
    or (sequence = ${sequence} and year = any(array(select year from delivery_note_counter))))`;
}

export async function listBillingNotes(
  { db }: Scope,
  { clientId, state, search, after }: Given<'listBillingNotes'>,
): Answer<'listBillingNotes'> {
  let notes = db
    .selectFrom('deliveryNote as note')
    .innerJoin('client', 'client.id', 'note.clientId')
    .select(['note.id', 'number', 'clientId', 'client.name as clientName', 'note.createdAt', 'purchaseOrder'])
    .select(({ selectFrom }) => [
      stateOfNote.as('state'),
      jsonArrayFrom(
        selectFrom('deliveryNoteLine as line')
          .innerJoin('product', 'product.id', 'line.productId')
          .select([productOf('product.id').as('product'), 'serial', 'lot', 'expiry'])
          .whereRef('deliveryNoteId', '=', 'note.id')
          .orderBy('product.kind'),
      ).as('lines'),
      jsonObjectFrom(
        selectFrom('deliveryNoteLine as line')
          .innerJoin('billedUnit', 'billedUnit.noteLineId', 'line.id')
          .innerJoin('invoice', 'invoice.id', 'billedUnit.invoiceId')
          .select(['invoice.id', 'issuerNumber as number', 'issuedAt'])
          .whereRef('deliveryNoteId', '=', 'note.id')
          .limit(1),
      ).as('invoice'),
    ])
    .orderBy('year', 'desc')
    .orderBy('sequence', 'desc');
  if (clientId) notes = notes.where('clientId', '=', clientId);
  if (state) notes = notes.where(isIn[state]);
  if (search) notes = notes.where(isMatch(search));
  if (after)
    notes = notes.where(
      sql<boolean>`(year, sequence) < (select year, sequence from delivery_note where id = ${after})`,
    );
  return accept(await readPage(notes));
}

export async function countNotesToBill({ db }: Scope): Answer<'countNotesToBill'> {
  const count = (state: NoteBillingState): RawBuilder<number> =>
    sql`(select count(*)::int from delivery_note where ${isIn[state]})`;
  const counts = db.selectNoFrom([count('uninvoiced').as('uninvoiced'), count('awaiting_credit').as('awaitingCredit')]);
  return accept(await counts.executeTakeFirstOrThrow());
}
