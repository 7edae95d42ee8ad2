import type { PlanLine, Surgery } from '@iol/contract';
import { sql, type Updateable } from 'kysely';
import { compiledOnce } from '../../db/compiled-once';
import type { DB } from '../../db/schema.generated';
import { accept, refuse, type ClientScope, type Outcome } from '../../scope';
import { findSurgery } from './read-surgeries';

const lockById = compiledOnce((db, { id }: { id: string }) =>
  db.selectFrom('surgery').select('id').where('id', '=', id).forNoKeyUpdate(),
);

/** The first lock of any command on a surgery: units come after it, and the note counter last. */
export async function lockSurgery(scope: ClientScope, id: string): Promise<Surgery | undefined> {
  const [, surgery] = await Promise.all([
    lockById(scope.db, { id }),
    // Read apart from the lock: a statement that had to wait would still see the old plan.
    findSurgery(scope, id),
  ]);
  return surgery;
}

/** Locks a surgery that is still open, and still as the user read it. */
export async function lockOpenSurgery(
  scope: ClientScope,
  read: Pick<Surgery, 'id' | 'version'>,
): Promise<Outcome<Surgery>> {
  const surgery = await lockSurgery(scope, read.id);
  if (!surgery) return refuse('not_found');
  if (surgery.status !== 'scheduled') return refuse('surgery_closed');
  return surgery.version === read.version ? accept(surgery) : refuse('surgery_changed');
}

/** Any change to a locked surgery or its plan raises the version, so what was seen before no longer counts. */
export async function changeSurgery(
  { db }: ClientScope,
  id: string,
  changes: Updateable<DB['surgery']> = {},
): Promise<void> {
  await db
    .updateTable('surgery')
    .set({ ...changes, version: sql`version + 1` })
    .where('id', '=', id)
    .execute();
}

export const heldUnitIds = (plan: PlanLine[]): string[] => plan.flatMap((line) => line.heldUnit?.id ?? []);
