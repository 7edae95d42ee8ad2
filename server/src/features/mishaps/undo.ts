import type { ClientScope } from '../../scope';
import { cancelOrders } from '../orders';
import { changeSurgery } from '../surgeries';

/** For a locked surgery that has just lost an implant. */
export async function reopenIfEmpty(scope: ClientScope, surgeryId: string): Promise<void> {
  const left = await scope.db
    .selectFrom('implant')
    .select('id')
    .where((row) => row.and({ surgeryId, status: 'live' }))
    .executeTakeFirst();
  await changeSurgery(scope, surgeryId, left ? {} : { status: 'scheduled' });
}

export async function withdrawRestock(
  scope: ClientScope,
  of: { implantId: string } | { wasteId: string },
): Promise<void> {
  const restocks = scope.db
    .selectFrom('lensOrder')
    .select('id')
    .where((row) => row.and(of));
  await cancelOrders(scope, await restocks.execute());
}

/** The note keeps its number. An invoice goes on holding its units, so none is billed again before it is credited. */
export async function voidNoteOf({ db, now }: ClientScope, implantId: string): Promise<void> {
  const note = await db
    .updateTable('deliveryNote')
    .set({ voidedAt: now })
    .where('implantId', '=', implantId)
    .returning('id')
    .executeTakeFirst();
  if (note)
    await db.updateTable('deliveryNoteLine').set({ live: false }).where('deliveryNoteId', '=', note.id).execute();
}
