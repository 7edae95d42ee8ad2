import { findFailedCheck, possibleLabels, type ProductKind, type Scanned, type Unit } from '@iol/domain';
import { newId } from '../../db/new-id';
import type { Answer, Given } from '../../http/handler';
import { lockUnitsOrTwins, releaseHolds } from '../../ledger';
import { accept, refuse, type ClientScope } from '../../scope';
import { keepTypedReason, lockToExplant, recordImplant, restockLens } from '../implants';
import { identifyAsGiven } from '../scans';
import { watchRecalls } from '../recalls';
import { finishSurgery, heldUnitIds, lockSurgery } from '../surgeries';
import { keepScans } from './keep-scans';
import { mailReport } from './mail-report';
import { markReported, wasNeverImplanted } from './mark-reported';
import { isOnSurgery, readReportedLens } from './reported-lens';

const asLocked = (scanned: Scanned, locked: Map<string, Unit>): Scanned => ({
  ...scanned,
  item: (scanned.item && locked.get(scanned.item.id)) ?? null,
});

/** A unit that another implant has stays with that one. */
async function unitToTake(scope: ClientScope, scanned: Scanned | null, kind: ProductKind): Promise<Unit | null> {
  const unit = scanned?.item;
  return unit?.product.kind === kind && (await wasNeverImplanted(scope, unit)) ? unit : null;
}

export async function reportImplant(scope: ClientScope, input: Given<'reportImplant'>): Answer<'reportImplant'> {
  const { surgeryId, replacesImplantId, scannedAt, overrideReason } = input;
  const replaced = replacesImplantId ? await lockToExplant(scope, replacesImplantId, surgeryId) : undefined;
  if (replaced && !replaced.ok) return replaced;
  const surgery = await lockSurgery(scope, surgeryId);
  if (!surgery) return refuse('not_found');

  const seenLens = await identifyAsGiven(scope, input.lens);
  const seenInjector = input.injector && (await identifyAsGiven(scope, input.injector));
  const ids = [seenLens.item?.id, seenInjector?.item?.id, replaced?.value.lensItemId, ...heldUnitIds(surgery.plan)];
  const locked = await lockUnitsOrTwins(
    scope,
    ids.flatMap((id) => id ?? []),
  );
  const scans = { lens: asLocked(seenLens, locked), injector: seenInjector ? asLocked(seenInjector, locked) : null };

  const labels = {
    lens: possibleLabels(input.lens.code, seenLens, scope.today),
    injector: input.injector && seenInjector ? possibleLabels(input.injector.code, seenInjector, scope.today) : [],
  };
  const copy = await readReportedLens(scope, input.lens.code, labels.lens);
  if (await isOnSurgery(scope, input, copy)) return refuse('already_on_surgery');
  const theatre = { today: scope.today, surgery, anotherLens: input.anotherLens };
  const failed = findFailedCheck({ ...scans, overrides: overrideReason ? input.overrides : [] }, theatre);
  if (!failed) return refuse('nothing_to_report');

  const mailNewlyRecalled = await watchRecalls(scope, scope.client.id);
  const lens = await unitToTake(scope, scans.lens, 'lens');
  const injector = await unitToTake(scope, scans.injector, 'injector');
  const used = [lens, injector].filter((unit) => unit !== null);
  await markReported(scope, used);
  await releaseHolds(
    scope,
    [...locked.values()].filter((unit) => !used.includes(unit)),
    surgeryId,
  );
  await finishSurgery(scope, surgery);

  const implantId = newId();
  await recordImplant(scope, {
    id: implantId,
    surgery,
    lens: { ...copy, lensItemId: lens?.id ?? null },
    injector,
    scannedAt,
    override: { refusals: failed.overridden, reason: overrideReason },
    replaced: replaced?.value,
    report: { reportReason: failed.reason, reportAbout: failed.about, reportStatus: 'waiting' },
  });
  await keepScans(scope, implantId, input, { labels, taken: { lens, injector } });
  await keepTypedReason(scope, { implantId, kind: 'report', text: input.reason });

  if (lens && (input.restock ?? scope.client.autoRestock))
    await restockLens(scope, surgery, { implantId, lens, injectorProductId: restockedInjector(lens, injector) });
  await mailReport(scope, implantId, failed);
  await mailNewlyRecalled();
  return accept({ id: implantId });
}

const restockedInjector = (lens: Unit, injector: Unit | null): string | undefined =>
  lens.product.injectorIds.find((id) => id === injector?.product.id);
