import { sql, type RawBuilder } from 'kysely';
import { productOf } from '../../db/fragments';
import { readPage } from '../../db/paging';
import type { Answer, Given } from '../../http/handler';
import { accept, type Scope } from '../../scope';

const invoiceWhere = (noteLine: RawBuilder<unknown>): RawBuilder<string | null> => sql`(
  select invoice.issuer_number from billed_unit billed
    join invoice on invoice.id = billed.invoice_id
    join delivery_note_line line on line.id = billed.note_line_id
  where billed.stock_item_id = loss.stock_item_id and ${noteLine})`;

export async function listLosses(
  { db }: Scope,
  { status, clientId, after }: Given<'listLosses'>,
): Answer<'listLosses'> {
  let losses = db
    .selectFrom('loss')
    .innerJoin('stockEvent as event', 'event.id', 'loss.eventId')
    .innerJoin('stockItem as unit', 'unit.id', 'loss.stockItemId')
    .innerJoin('client', 'client.id', 'loss.clientId')
    .leftJoin('deliveryNote', 'deliveryNote.id', 'loss.deliveryNoteId')
    .select(['loss.id', 'loss.stockItemId', 'loss.kind', 'loss.status', 'loss.closedAt', 'loss.closedByName'])
    .select(['loss.clientId', 'client.name as clientName', 'deliveryNote.number as deliveryNoteNumber'])
    .select(['unit.serial', 'unit.lot', 'unit.expiry', productOf('unit.productId').as('product')])
    .select(['event.at', 'event.actorName', 'event.note'])
    .select([
      sql<boolean>`event.from_status = 'in_transit'`.as('inTransit'),
      invoiceWhere(sql`line.live and line.delivery_note_id = loss.delivery_note_id`).as('invoiceNumber'),
      invoiceWhere(sql`not line.live`).as('invoiceToCredit'),
    ])
    .where('loss.status', '=', sql.lit(status))
    .orderBy('loss.eventId', 'desc');
  if (clientId) losses = losses.where('loss.clientId', '=', clientId);
  if (after) losses = losses.where('loss.eventId', '<', sql<string>`(select event_id from loss where id = ${after})`);
  return accept(await readPage(losses));
}

export async function countLossesToSettle({ db }: Scope): Answer<'countLossesToSettle'> {
  const waiting = db.selectFrom('loss').where(sql<boolean>`status = 'waiting'`);
  return accept(await waiting.select(sql<number>`count(*)::int`.as('waiting')).executeTakeFirstOrThrow());
}
