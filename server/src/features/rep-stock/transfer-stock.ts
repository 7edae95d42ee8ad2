import { checkTransfer } from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { moveUnits, transferUnits } from '../../ledger';
import { accept, refuse, type ClientScope } from '../../scope';
import { findRepWarehouses } from './list-rep-warehouses';
import { lockNamedUnits, refuseUnit } from './lock-named-units';

export async function transferStock(
  scope: ClientScope,
  { lines, toWarehouseId: warehouseId, comment }: Given<'transferStock'>,
): Answer<'transferStock'> {
  const destination = (await findRepWarehouses(scope)).find(({ id }) => id === warehouseId);
  if (!destination) return refuse('not_found');
  const units = await lockNamedUnits(scope, lines, ['in_stock']);
  if (!units.ok) return units;

  const toOtherClient = destination.clientId !== scope.client.id;
  for (const unit of units.value) {
    if (unit.warehouseId === warehouseId) return refuseUnit('transfer_same_warehouse', unit);
    const refusal = checkTransfer(unit, { toOtherClient, today: scope.today });
    if (refusal) return refuseUnit(refusal, unit);
  }

  const note = comment || undefined;
  if (toOtherClient) await transferUnits(scope, units.value, { clientId: destination.clientId, warehouseId, note });
  else await moveUnits(scope, units.value, { event: 'transferred', to: 'in_stock', warehouseId, note });
  return accept({ count: units.value.length });
}
