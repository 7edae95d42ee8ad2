import { overridesToMove } from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type ClientScope } from '../../scope';
import { findProduct } from '../catalogue';
import { giveBackOrder, keepTypedReason, lockImplant } from '../implants';
import { findSurgery, finishSurgery, releaseUnits, reopenIfEmpty } from '../surgeries';
import { moveReplacement } from './undo-replacement';

/** A done surgery may take it too: two patients' lenses may each have been booked on the other. */
export async function moveImplant(scope: ClientScope, input: Given<'moveImplant'>): Answer<'moveImplant'> {
  const { id, surgeryId, toSurgeryId, overrideReason } = input;
  const locked = await lockImplant(scope, input, toSurgeryId);
  if (!locked.ok) return locked;
  const { status, productId, clientId, replacesId } = locked.value;
  const to = await findSurgery(scope, toSurgeryId);
  if (!to) return refuse('not_found');
  if (status !== 'live') return refuse('implant_ended');
  if (to.id === surgeryId) return refuse('already_on_surgery');
  if (to.status === 'cancelled') return refuse('surgery_closed');
  if ((input.toSurgeryVersion ?? to.version) !== to.version) return refuse('surgery_changed');

  const product = productId ? await findProduct(scope, productId) : null;
  const overrides = overridesToMove(product ?? null, to);
  if (overrides.length > 0) {
    if (!overrideReason) return refuse('override_required');
    await keepTypedReason(scope, { implantId: id, kind: 'override', text: overrideReason });
  }

  const stillReplaces = replacesId && (await moveReplacement(scope, replacesId, to));
  await releaseUnits(scope, to, to.plan);
  await scope.db
    .updateTable('implant')
    .set({ surgeryId: to.id, surgeonName: to.surgeonName, overrides, replacesId: stillReplaces ? replacesId : null })
    .where('id', '=', id)
    .execute();
  await scope.db
    .insertInto('implantMove')
    .values({ clientId, implantId: id, fromSurgeryId: surgeryId, movedAt: scope.now, movedByName: scope.actor.name })
    .execute();
  await giveBackOrder(scope, id, { isLensUsed: true });
  await finishSurgery(scope, to);
  await reopenIfEmpty(scope, surgeryId);
  return accept({});
}
