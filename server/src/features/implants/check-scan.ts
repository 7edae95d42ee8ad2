import type { SurgeryHeading } from '@iol/contract';
import { checkInjector, checkLens, primaryOf, type Identification, type Product, type Unit } from '@iol/domain';
import { isRecalled } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { selectUnits } from '../../ledger';
import { accept, refuse, type ClientScope } from '../../scope';
import { identify } from '../scans';
import { findSurgeryToCheck } from '../surgeries';
import { findRecorded } from './find-recorded';

const headingOf = ({ id, startsAt, room, patientRef, eye }: SurgeryHeading): SurgeryHeading => ({
  id,
  startsAt,
  room,
  patientRef,
  eye,
});

function asTheUserGaveIt(found: Identification, { pickedItemId, typed }: Given<'checkScan'>): Identification {
  const picked = found.candidates.find((candidate) => candidate.id === pickedItemId);
  if (picked) return { reason: null, item: picked, candidates: [], exact: false };
  return typed ? { ...found, exact: false } : found;
}

function findOnShelf(scope: ClientScope, product: Product, surgeryId: string): Promise<Unit | undefined> {
  return selectUnits(scope)
    .where('unit.productId', '=', product.id)
    .where((eb) => eb.or([eb('unit.status', '=', 'in_stock'), eb('unit.heldFor', '=', surgeryId)]))
    .where('unit.expiry', '>=', scope.today)
    .where((eb) => eb.not(isRecalled('unit')))
    .orderBy('unit.heldFor')
    .orderBy('unit.expiry')
    .limit(1)
    .executeTakeFirst();
}

export async function checkScan(scope: ClientScope, input: Given<'checkScan'>): Answer<'checkScan'> {
  const [identified, surgery, lens] = await Promise.all([
    identify(scope, input.code),
    input.surgeryId ? findSurgeryToCheck(scope, input.surgeryId) : null,
    input.lensItemId ? selectUnits(scope).where('unit.id', '=', input.lensItemId).executeTakeFirst() : null,
  ]);
  if (surgery === undefined || lens === undefined) return refuse('not_found');

  const scanned = asTheUserGaveIt(identified, input);
  const { today } = scope;
  const verdict = lens ? checkInjector(scanned, lens.product, today) : checkLens(scanned, { today, surgery });

  const { item, candidates } = scanned;
  const planned = (surgery && primaryOf(surgery.plan)?.product) ?? null;
  const [holder, plannedUnit, recorded] = await Promise.all([
    item?.heldFor && item.heldFor !== surgery?.id ? findSurgeryToCheck(scope, item.heldFor) : null,
    surgery && planned && !lens && !verdict.ok ? findOnShelf(scope, planned, surgery.id) : null,
    surgery && item && verdict.reason === 'already_used' ? findRecorded(scope, item.id, surgery.id) : null,
  ]);

  return accept({
    ...verdict,
    item,
    candidates,
    surgery: surgery && { ...headingOf(surgery), version: surgery.version },
    planned,
    plannedUnit: plannedUnit ?? null,
    heldFor: holder ? headingOf(holder) : null,
    recorded,
    checkedAt: scope.now,
  });
}
