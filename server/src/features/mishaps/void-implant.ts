import type { Unit } from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { lockUnits, moveUnits } from '../../ledger';
import { accept, refuse, type ClientScope } from '../../scope';
import { voidNoteOf } from '../delivery-notes';
import { giveBackOrder, keepTypedReason, lockImplant, type LockedImplant } from '../implants';
import { reopenIfEmpty } from '../surgeries';
import { undoReplacement } from './undo-replacement';
import { wasSpoiled } from './was-spoiled';
import { recordWaste } from './waste-unit';
import { withdrawRestock } from './withdraw-restock';

/** The restock follows its lens, so that voiding the waste withdraws it. */
async function wasteVoided(scope: ClientScope, { id, surgeryId }: LockedImplant, unit: Unit): Promise<void> {
  const wasteId = await recordWaste(scope, surgeryId, unit, 'implant_voided');
  if (unit.product.kind === 'lens')
    await scope.db.updateTable('lensOrder').set({ wasteId }).where('implantId', '=', id).execute();
}

export async function voidImplant(
  scope: ClientScope,
  { id, surgeryId, reason, lens, injector = lens, replaced = 'in_the_eye' }: Given<'voidImplant'>,
): Answer<'voidImplant'> {
  const locked = await lockImplant(scope, { id, surgeryId });
  if (!locked.ok) return locked;
  const { status, lensItemId, injectorItemId, reportStatus, replacesId } = locked.value;
  if (status !== 'live') return refuse('implant_ended');

  if (replacesId && replaced === 'in_the_eye') await undoReplacement(scope, replacesId);

  const packs = { lens, injector };
  const unitIds = [lensItemId, injectorItemId].filter((unitId) => unitId !== null);
  const units = await lockUnits(scope, unitIds);
  await giveBackOrder(scope, id, { isLensUsed: lens === 'opened' });
  for (const unit of units) {
    const isUsable = packs[unit.product.kind] === 'sealed' && !(await wasSpoiled(scope, unit));
    if (isUsable) await moveUnits(scope, [unit], { event: 'voided', to: 'in_stock' });
    else await wasteVoided(scope, locked.value, unit);
  }

  await scope.db
    .updateTable('implant')
    .set({ status: 'void', endedAt: scope.now, endedByName: scope.actor.name })
    .set({ reportStatus: reportStatus === 'waiting' ? 'withdrawn' : reportStatus })
    .where('id', '=', id)
    .execute();
  await keepTypedReason(scope, { implantId: id, kind: 'void', text: reason });
  await voidNoteOf(scope, id);
  if (lens === 'sealed') await withdrawRestock(scope, { implantId: id });
  await reopenIfEmpty(scope, surgeryId);
  return accept({});
}
