import { checkExplant } from '@iol/domain';
import { moveUnits } from '../../ledger';
import { refuse, type ClientScope, type Outcome } from '../../scope';
import { findSurgeryToCheck } from '../surgeries';
import { lockImplant, type LockedImplant } from './lock-implant';

/** Locks an implant whose lens can come out at that surgery, and that surgery too. */
export async function lockToExplant(
  scope: ClientScope,
  id: string,
  surgeryId: string,
): Promise<Outcome<LockedImplant>> {
  const locked = await lockImplant(scope, { id }, surgeryId);
  if (!locked.ok) return locked;
  const [original, surgery] = await Promise.all([
    findSurgeryToCheck(scope, locked.value.surgeryId),
    findSurgeryToCheck(scope, surgeryId),
  ]);
  if (!original || !surgery) return refuse('not_found');

  const refusal = checkExplant(locked.value.status, original, surgery);
  return refusal ? refuse(refusal) : locked;
}

/** The implant and its lens must be locked. */
export async function recordExplant(
  scope: ClientScope,
  { id, lensItemId }: LockedImplant,
  explantSurgeryId: string,
): Promise<void> {
  if (lensItemId)
    await moveUnits(scope, [{ id: lensItemId, status: 'implanted' }], { event: 'explanted', to: 'explanted' });
  await scope.db
    .updateTable('implant')
    .set({ status: 'explanted', endedAt: scope.now, endedByName: scope.actor.name, explantSurgeryId })
    .where('id', '=', id)
    .execute();
}
