import type { ClientScope } from '../../scope';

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
