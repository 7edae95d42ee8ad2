import { checkImplant } from '@iol/domain';
import { newId } from '../../db/new-id';
import type { Answer, Given } from '../../http/handler';
import { lockUnitsOrTwins, moveUnits, releaseHolds } from '../../ledger';
import { accept, refuse, type ClientScope } from '../../scope';
import { raiseDeliveryNote } from '../delivery-notes';
import { finishSurgery, heldUnitIds, lockSurgery } from '../surgeries';
import { lockToExplant } from './explant';
import { copyOfLens, recordImplant } from './record-implant';
import { amongLocked, resolveUnit } from './resolve-unit';
import { restockLens } from './restock-lens';

export async function confirmImplant(scope: ClientScope, input: Given<'confirmImplant'>): Answer<'confirmImplant'> {
  const { surgeryId, replacesImplantId, anotherLens } = input;
  const replaced = replacesImplantId ? await lockToExplant(scope, replacesImplantId, surgeryId) : undefined;
  if (replaced && !replaced.ok) return replaced;
  const surgery = await lockSurgery(scope, surgeryId);
  const lensRef = await resolveUnit(scope, 'lens', { id: input.lensItemId, serial: input.lensSerial });
  const injectorRef = await resolveUnit(scope, 'injector', { id: input.injectorItemId, serial: input.injectorSerial });
  if (!surgery || !lensRef) return refuse('not_found');

  const ids = [lensRef.id, injectorRef?.id, replaced?.value.lensItemId, ...heldUnitIds(surgery.plan)].flatMap(
    (id) => id ?? [],
  );
  const locked = await lockUnitsOrTwins(scope, ids);
  const lens = amongLocked(lensRef, locked);
  const injector = injectorRef && amongLocked(injectorRef, locked);
  if (lens === undefined || injector === undefined) return refuse('not_found');

  const overrides = input.overrideReason ? input.overrides : [];
  const verdict = checkImplant({ lens, injector, overrides }, { today: scope.today, surgery, anotherLens });
  if (!verdict.ok || !lens.item) return accept({ ok: false, reason: verdict.reason, deliveryNoteId: null });
  if ((input.surgeryVersion ?? surgery.version) !== surgery.version) return refuse('surgery_changed');

  const used = injector?.item ? [lens.item, injector.item] : [lens.item];
  const unused = [...locked.values()].filter((unit) => !used.includes(unit));
  const override = { refusals: verdict.overridable, reason: input.overrideReason };
  const [implantId, restock] = [newId(), input.restock ?? scope.client.autoRestock];
  const booked = Promise.all([
    recordImplant(scope, {
      id: implantId,
      surgery,
      lens: copyOfLens(lens.item),
      injector: injector?.item,
      scannedAt: input.scannedAt,
      override,
      replaced: replaced?.value,
    }),
    moveUnits(scope, used, { event: 'implanted', to: 'implanted' }),
    releaseHolds(scope, unused, surgery.id),
    finishSurgery(scope, surgery),
    restock &&
      restockLens(scope, surgery, { implantId, lens: lens.item, injectorProductId: injector?.item?.product.id }),
  ]);
  // The note must come last, and a restock takes several round trips.
  if (restock) await booked;
  const note = raiseDeliveryNote(scope, { clientId: scope.client.id, implantId, units: used });
  const [deliveryNoteId] = await Promise.all([note, booked]);
  return accept({ ok: true, reason: null, deliveryNoteId });
}
