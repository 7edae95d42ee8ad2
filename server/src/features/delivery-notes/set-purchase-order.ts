import { anyOf } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type ClientScope } from '../../scope';

export async function setPurchaseOrder(
  { db, client }: ClientScope,
  { noteIds, purchaseOrder }: Given<'setPurchaseOrder'>,
): Answer<'setPurchaseOrder'> {
  const notes = await db
    .selectFrom('deliveryNote')
    .select('voidedAt')
    .where('id', '=', anyOf(noteIds))
    .where('clientId', '=', client.id)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (notes.length < new Set(noteIds).size) return refuse('not_found');
  if (notes.some(({ voidedAt }) => voidedAt)) return refuse('order_on_void_note');

  await db.updateTable('deliveryNote').set({ purchaseOrder }).where('id', '=', anyOf(noteIds)).execute();
  return accept({});
}
