import type { Selectable } from 'kysely';
import { anyOf } from '../../db/fragments';
import type { DB } from '../../db/schema.generated';
import { accept, refuse, type Outcome, type Scope } from '../../scope';

export type LockedImplant = Selectable<DB['implant']>;

/** An implant changes only under its surgery's lock. A second surgery is locked with it, so that both go in id order. */
export async function lockImplant(
  { db, client }: Scope,
  { id, surgeryId }: { id: string; surgeryId?: string },
  secondSurgeryId?: string,
): Promise<Outcome<LockedImplant>> {
  const named = db
    .selectFrom('implant')
    .selectAll()
    .where((row) => row.and({ id, surgeryId, clientId: client?.id }));
  const seen = await named.executeTakeFirst();
  if (!seen) return refuse('not_found');

  const ids = [seen.surgeryId, secondSurgeryId ?? seen.surgeryId];
  await db.selectFrom('surgery').select('id').where('id', '=', anyOf(ids)).orderBy('id').forNoKeyUpdate().execute();
  const implant = await named.executeTakeFirst();
  return implant?.surgeryId === seen.surgeryId ? accept(implant) : refuse('surgery_changed');
}
