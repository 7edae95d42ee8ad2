import type { Answer, Given } from '../../http/handler';
import { lockUnits, moveUnits } from '../../ledger';
import { accept, refuse, type ClientScope } from '../../scope';
import { wasSpoiled } from './was-spoiled';
import { withdrawRestock } from './withdraw-restock';

export async function voidWaste(scope: ClientScope, { id }: Given<'voidWaste'>): Answer<'voidWaste'> {
  const { db, client, now } = scope;
  const waste = await db
    .selectFrom('waste')
    .select(['stockItemId', 'reason'])
    .where((row) => row.and({ id, clientId: client.id }))
    .executeTakeFirst();
  if (!waste) return refuse('not_found');

  // A waste changes only under its unit's lock.
  const [unit] = await lockUnits(scope, [waste.stockItemId]);
  const voided = await db
    .updateTable('waste')
    .set({ voidedAt: now })
    .where('id', '=', id)
    .where('voidedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!voided || unit?.status !== 'wasted') return refuse('waste_closed');
  if (waste.reason === 'implant_voided' && (await wasSpoiled(scope, unit))) return refuse('box_spoiled');

  await moveUnits(scope, [unit], { event: 'voided', to: 'in_stock' });
  await withdrawRestock(scope, { wasteId: id });
  return accept({});
}
