import type { SurgeryHeading } from '@iol/contract';
import { checkInjector, checkLens, primaryOf, type Product, type Unit } from '@iol/domain';
import { isRecalled } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { selectUnits } from '../../ledger';
import { accept, refuse, type ClientScope } from '../../scope';
import { anyPackagingOf } from '../catalogue';
import { identifyAsGiven } from '../scans';
import { findSurgeryToCheck } from '../surgeries';
import { findOtherEyeWith } from './find-other-eye';
import { findRecorded } from './find-recorded';

const headingOf = ({ id, startsAt, room, patientRef, eye }: SurgeryHeading): SurgeryHeading => ({
  id,
  startsAt,
  room,
  patientRef,
  eye,
});

function findOnShelf(scope: ClientScope, product: Product, surgeryId: string): Promise<Unit | undefined> {
  return selectUnits(scope)
    .where('unit.productId', '=', anyPackagingOf(product.id))
    .where((eb) => eb.or([eb('unit.status', '=', 'in_stock'), eb('unit.heldFor', '=', surgeryId)]))
    .where('unit.expiry', '>=', scope.today)
    .where((eb) => eb.not(isRecalled('unit')))
    .orderBy('unit.heldFor')
    .orderBy('unit.expiry')
    .limit(1)
    .executeTakeFirst();
}

/** When every box of a lot with no serials is reserved, the one in hand is this surgery's own. */
async function preferOwnTwin(scope: ClientScope, unit: Unit | null, surgeryId?: string): Promise<Unit | null> {
  if (!surgeryId || !unit?.heldFor || unit.serial !== null) return unit;
  const { product, lot, expiry } = unit;
  const own = await selectUnits(scope)
    .where((row) => row.and({ productId: product.id, serial: null, lot, expiry, heldFor: surgeryId }))
    .executeTakeFirst();
  return own ?? unit;
}

export async function checkScan(scope: ClientScope, input: Given<'checkScan'>): Answer<'checkScan'> {
  const [identified, surgery, lens] = await Promise.all([
    identifyAsGiven(scope, input),
    input.surgeryId ? findSurgeryToCheck(scope, input.surgeryId) : null,
    input.lensItemId ? selectUnits(scope).where('unit.id', '=', input.lensItemId).executeTakeFirst() : null,
  ]);
  if (surgery === undefined || lens === undefined) return refuse('not_found');

  const scanned = { ...identified, item: await preferOwnTwin(scope, identified.item, surgery?.id) };
  const { today } = scope;
  const verdict = lens
    ? checkInjector(scanned, lens.product, today)
    : checkLens(scanned, { today, surgery, anotherLens: input.anotherLens });

  const { item, candidates } = scanned;
  const planned = (surgery && primaryOf(surgery.plan)?.product) ?? null;
  const isUnplanned = verdict.overridable.includes('lens_differs') || verdict.warnings.includes('no_plan');
  const mayBeRecorded = verdict.reason === 'already_used' || verdict.reason === 'surgery_closed';
  // Someone who asks for another lens and scans the same lot again holds a second box.
  const isSecondBox = item?.serial === null && input.anotherLens;
  const [holder, otherEye, plannedUnit, recorded] = await Promise.all([
    item?.heldFor && item.heldFor !== surgery?.id ? findSurgeryToCheck(scope, item.heldFor) : null,
    surgery && item && isUnplanned ? findOtherEyeWith(scope, item.product, surgery) : null,
    surgery && planned && !lens && !verdict.ok ? findOnShelf(scope, planned, surgery.id) : null,
    surgery && item && mayBeRecorded && !isSecondBox ? findRecorded(scope, item, surgery.id) : null,
  ]);

  return accept({
    ...verdict,
    item,
    candidates,
    surgery: surgery && { ...headingOf(surgery), version: surgery.version },
    planned,
    plannedUnit: plannedUnit ?? null,
    heldFor: holder ? headingOf(holder) : null,
    plannedForOtherEye: otherEye ? headingOf(otherEye) : null,
    recorded,
    checkedAt: scope.now,
  });
}
