import type { Answer, Given } from '../../http/handler';
import { lockUnits, moveUnits } from '../../ledger';
import { accept, refuse, type ClientScope } from '../../scope';
import { keepTypedReason, lockImplant } from '../implants';
import { reopenIfEmpty, voidNoteOf, withdrawRestock } from './undo';
import { recordWaste } from './waste-unit';

export async function voidImplant(
  scope: ClientScope,
  { id, surgeryId, reason, lens, injector = lens }: Given<'voidImplant'>,
): Answer<'voidImplant'> {
  const locked = await lockImplant(scope, { id, surgeryId });
  if (!locked.ok) return locked;
  const { status, lensItemId, injectorItemId, reportStatus } = locked.value;
  if (status !== 'live') return refuse('implant_ended');

  const packs = { lens, injector };
  const unitIds = [lensItemId, injectorItemId].filter((unitId) => unitId !== null);
  for (const unit of await lockUnits(scope, unitIds)) {
    if (packs[unit.product.kind] === 'opened') await recordWaste(scope, surgeryId, unit, 'implant_voided');
    else await moveUnits(scope, [unit], { event: 'voided', to: 'in_stock' });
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
