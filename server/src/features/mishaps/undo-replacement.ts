import type { Surgery } from '@iol/contract';
import { checkExplant } from '@iol/domain';
import { lockUnits, moveUnits } from '../../ledger';
import type { ClientScope } from '../../scope';
import { lockImplant, type LockedImplant } from '../implants';
import { findSurgeryToCheck } from '../surgeries';

// An earlier surgery's lock comes out of order here. Should that deadlock, the transaction runs again.
async function lockReplaced(scope: ClientScope, id: string): Promise<LockedImplant> {
  const locked = await lockImplant(scope, { id });
  if (!locked.ok) throw new Error('An explanted lens left its surgery');
  return locked.value;
}

/** Records a replaced lens as still in the eye, unless the supplier has collected it. */
export async function undoReplacement(scope: ClientScope, replacedId: string): Promise<void> {
  const { lensItemId } = await lockReplaced(scope, replacedId);
  const units = await lockUnits(scope, lensItemId ? [lensItemId] : []);
  if (units.some(({ status }) => status !== 'explanted')) return;

  await moveUnits(scope, units, { event: 'voided', to: 'implanted' });
  await scope.db
    .updateTable('implant')
    .set({ status: 'live', endedAt: null, endedByName: null, explantSurgeryId: null })
    .where('id', '=', replacedId)
    .execute();
}

/** The exchange follows a lens to another surgery on the same eye, and says so. On any other eye there was none. */
export async function moveReplacement(scope: ClientScope, replacedId: string, to: Surgery): Promise<boolean> {
  const original = await findSurgeryToCheck(scope, (await lockReplaced(scope, replacedId)).surgeryId);
  if (!original || checkExplant('live', original, to)) {
    await undoReplacement(scope, replacedId);
    return false;
  }
  await scope.db.updateTable('implant').set({ explantSurgeryId: to.id }).where('id', '=', replacedId).execute();
  return true;
}
