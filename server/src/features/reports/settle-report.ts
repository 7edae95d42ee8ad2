import { isLabelOf, productKinds, type ProductKind, type Unit } from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { lockUnits, moveUnits, transferUnits } from '../../ledger';
import { accept, refuse, type Outcome, type Scope } from '../../scope';
import { raiseDeliveryNote } from '../delivery-notes';
import { copyOfLens, lockImplant, type LensCopy, type LockedImplant } from '../implants';
import { watchRecalls } from '../recalls';
import { markReported, wasNeverImplanted } from './mark-reported';

/** A box may have reached the clinic while the books still had it on another client's shelf. */
async function bringToClient(scope: Scope, unit: Unit, clientId: string): Promise<boolean> {
  const own = scope.db.selectFrom('warehouse').select('id').where('clientId', '=', clientId);
  const warehouses = await own.orderBy('name').execute();
  if (warehouses.some(({ id }) => id === unit.warehouseId)) return true;
  if (unit.status !== 'in_stock' || !warehouses[0]) return false;
  await transferUnits(scope, [unit], { clientId, warehouseId: warehouses[0].id });
  return true;
}

type Label = Pick<LensCopy, 'gtin' | 'serial' | 'lot' | 'expiry'>;

/** A code that lost its separators has several readings, and the unit tells which was the right one. */
async function labelOfLens({ db }: Scope, implant: LockedImplant, unit: Unit): Promise<Label> {
  const readings = await db
    .selectFrom('reportedLabel')
    .select(['gtin', 'serial', 'lot', 'expiry'])
    .where((label) => label.and({ implantId: implant.id, scannedAs: 'lens', gtin: unit.gtin }))
    .orderBy('reading')
    .execute();
  return readings.find((reading) => isLabelOf(reading, unit)) ?? implant;
}

/** The supplier may fill in what the box's code left out, but not change what the clinic's register says of it. */
const contradictsLabel = (unit: Unit, { gtin, serial, lot }: Label): boolean =>
  (gtin ?? unit.gtin) !== unit.gtin || !isLabelOf({ serial: serial ?? unit.serial, lot: lot ?? unit.lot }, unit);

/** Gives the implant a locked unit that the clinic's scan could not identify. */
async function assignUnit(scope: Scope, implant: LockedImplant, kind: ProductKind, unit: Unit): Promise<Outcome<null>> {
  const scannedId = kind === 'lens' ? implant.lensItemId : implant.injectorItemId;
  if (scannedId === unit.id) return accept(null);
  const read = await labelOfLens(scope, implant, unit);
  if (scannedId || (kind === 'lens' && contradictsLabel(unit, read)) || unit.product.kind !== kind)
    return refuse('report_unit_differs');
  if (!(await wasNeverImplanted(scope, unit)) || !(await bringToClient(scope, unit, implant.clientId)))
    return refuse('report_unit_taken');

  await markReported(scope, [unit]);
  if (kind === 'lens' && implant.status === 'explanted')
    await moveUnits(scope, [{ id: unit.id, status: 'implanted' }], { event: 'explanted', to: 'explanted' });
  const label = { serial: unit.serial ?? read.serial, lot: read.lot ?? unit.lot, expiry: read.expiry ?? unit.expiry };
  await scope.db
    .updateTable('implant')
    .set(kind === 'lens' ? { ...copyOfLens(unit), ...label } : { injectorItemId: unit.id })
    .where('id', '=', implant.id)
    .execute();
  return accept(null);
}

export async function settleReport(scope: Scope, input: Given<'settleReport'>): Answer<'settleReport'> {
  const { id, withNote } = input;
  const locked = await lockImplant(scope, { id });
  if (!locked.ok) return locked;
  const { clientId, reportStatus, lensItemId, injectorItemId } = locked.value;
  if (reportStatus !== 'waiting') return refuse('report_closed');

  const ids = { lens: input.lensItemId ?? lensItemId, injector: input.injectorItemId ?? injectorItemId };
  if (withNote && !ids.lens) return refuse('report_needs_unit');
  const units = await lockUnits(
    scope,
    Object.values(ids).filter((unitId) => unitId !== null),
  );
  const mailNewlyRecalled = await watchRecalls(scope, clientId);
  for (const kind of productKinds.filter((each) => ids[each])) {
    const unit = units.find((each) => each.id === ids[kind]);
    const assigned = unit ? await assignUnit(scope, locked.value, kind, unit) : refuse('not_found');
    if (!assigned.ok) return assigned;
  }
  await mailNewlyRecalled();

  await scope.db
    .updateTable('implant')
    .set({ reportStatus: 'settled', settledAt: scope.now, settledByName: scope.actor.name })
    .where('id', '=', id)
    .execute();
  const deliveryNoteId = withNote ? await raiseDeliveryNote(scope, { clientId, implantId: id, units }) : null;
  return accept({ clientId, deliveryNoteId });
}
