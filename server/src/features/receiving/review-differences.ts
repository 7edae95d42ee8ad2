import { sql } from 'kysely';
import { readPage } from '../../db/paging';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type Scope } from '../../scope';
import { productOfDifference } from './report-differences';

export async function listReceivingDifferences(
  { db }: Scope,
  { view, clientId, after }: Given<'listReceivingDifferences'>,
): Answer<'listReceivingDifferences'> {
  let differences = db
    .selectFrom('receivingDifference')
    .innerJoin('shipment', 'shipment.id', 'shipmentId')
    .innerJoin('client', 'client.id', 'shipment.clientId')
    .select(['receivingDifference.id', 'name as clientName', 'shipmentId', 'document', 'kind', 'gtin', 'serial', 'lot'])
    .select(['qty', 'reportedByName', 'reportedAt', 'reviewedAt', productOfDifference.as('product')])
    .orderBy('receivingDifference.number', 'desc');
  if (view === 'to_review') differences = differences.where('reviewedAt', 'is', null);
  if (clientId) differences = differences.where('client.id', '=', clientId);
  const last = sql<number>`(select number from receiving_difference where id = ${after})`;
  return accept(await readPage(after ? differences.where('receivingDifference.number', '<', last) : differences));
}

export async function reviewReceivingDifference(
  { db, now }: Scope,
  { id }: Given<'reviewReceivingDifference'>,
): Answer<'reviewReceivingDifference'> {
  const { numUpdatedRows } = await db
    .updateTable('receivingDifference')
    .set({ reviewedAt: sql`coalesce(reviewed_at, ${now})` })
    .where('id', '=', id)
    .executeTakeFirst();
  return numUpdatedRows ? accept({}) : refuse('not_found');
}
