import type { Unit } from '@iol/domain';
import type { ClientScope } from '../../scope';

/** A report takes a unit in any state, and voiding it must not make a damaged or opened box usable. */
export async function wasSpoiled({ db }: ClientScope, { id }: Unit): Promise<boolean> {
  const { fromStatus, saleable } = await db
    .selectFrom('stockEvent as implanting')
    .innerJoin('stockItem', 'stockItem.id', 'stockItemId')
    .select(['fromStatus', 'saleable'])
    .where('stockItemId', '=', id)
    .where('type', 'in', ['implanted', 'reported'])
    .orderBy('implanting.id', 'desc')
    .executeTakeFirstOrThrow();
  return !saleable || fromStatus === 'damaged' || fromStatus === 'wasted';
}
