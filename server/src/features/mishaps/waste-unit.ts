import { isOnShelf, wasteReasonWords, type Unit, type WasteReason } from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { lockUnitsOrTwins, moveUnits } from '../../ledger';
import { accept, refuse, type ClientScope } from '../../scope';
import { keepTypedReason } from '../implants';
import { orderRestock } from '../orders';
import { lockSurgery } from '../surgeries';

/** Wastes a locked unit, which puts it among the losses that the supplier settles. */
export async function recordWaste(
  scope: ClientScope,
  surgeryId: string,
  unit: Unit,
  reason: WasteReason,
): Promise<string> {
  const event = reason === 'implant_voided' ? 'voided' : 'wasted';
  await moveUnits(scope, [unit], { event, to: 'wasted', note: wasteReasonWords[scope.language][reason] });
  const { id } = await scope.db
    .insertInto('waste')
    .values({
      clientId: scope.client.id,
      surgeryId,
      stockItemId: unit.id,
      productId: unit.product.id,
      serial: unit.serial,
      lot: unit.lot,
      expiry: unit.expiry,
      reason,
      recordedByName: scope.actor.name,
      wastedAt: scope.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function wasteUnit(scope: ClientScope, input: Given<'wasteUnit'>): Answer<'wasteUnit'> {
  const surgery = await lockSurgery(scope, input.surgeryId);
  const unit = (await lockUnitsOrTwins(scope, [input.stockItemId])).get(input.stockItemId);
  if (!surgery || !unit) return refuse('not_found');
  if (!isOnShelf(unit)) return refuse('not_wastable');

  const wasteId = await recordWaste(scope, surgery.id, unit, input.reason);
  if (input.reasonText) await keepTypedReason(scope, { wasteId, kind: 'waste', text: input.reasonText });
  if (input.restock ?? scope.client.autoRestock) await orderRestock(scope, { wasteId, productId: unit.product.id });
  return accept({ id: wasteId });
}
