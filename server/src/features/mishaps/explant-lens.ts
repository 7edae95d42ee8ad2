import type { Answer, Given } from '../../http/handler';
import { lockUnits } from '../../ledger';
import { accept, type ClientScope } from '../../scope';
import { keepTypedReason, lockToExplant, recordExplant } from '../implants';

export async function explantLens(
  scope: ClientScope,
  { id, atSurgeryId, reason }: Given<'explantLens'>,
): Answer<'explantLens'> {
  const locked = await lockToExplant(scope, id, atSurgeryId);
  if (!locked.ok) return locked;
  const implant = locked.value;

  if (implant.lensItemId) await lockUnits(scope, [implant.lensItemId]);
  await recordExplant(scope, implant, atSurgeryId);
  await keepTypedReason(scope, { implantId: id, kind: 'explant', text: reason });
  return accept({});
}
