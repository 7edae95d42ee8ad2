import type { CountAdjustment } from '@iol/contract';
import {
  isAdjustable,
  keyOfBox,
  reviewCount,
  statusAfter,
  type CountFacts,
  type DifferenceOfUnits,
  type ReportedDifference,
  type Unit,
} from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { lockUnits, moveUnits } from '../../ledger';
import { accept, type ClientScope } from '../../scope';
import { mailOpenQuestions } from './mail-open-questions';
import { lockOpenCount } from './read-counts';
import { readCountUnits, readFacts, withoutUnits } from './review';

type Settled = DifferenceOfUnits & Pick<ReportedDifference, 'comment'>;

/** Whole lots, because which of a lot's units an adjustment takes is known only under the lock. */
async function lockAdjustable(scope: ClientScope, facts: CountFacts): Promise<Set<string>> {
  const boxes = new Set(reviewCount(facts).differences.filter(isAdjustable).map(keyOfBox));
  const ids = facts.units.filter((unit) => boxes.has(keyOfBox(unit))).map(({ id }) => id);
  return new Set((await lockUnits(scope, ids)).map(({ id }) => id));
}

/** Splits each difference into the part that the rep agreed to book and the part that is only reported. */
function settle(differences: DifferenceOfUnits[], adjustments: CountAdjustment[], locked: Set<string>): Settled[] {
  const agreed = new Map(
    adjustments.flatMap(({ comment, lines }) => lines.map(({ key, qty }) => [key, { qty, comment }])),
  );
  return differences.flatMap((difference) => {
    const { qty = 0, comment = null } = (isAdjustable(difference) && agreed.get(difference.key)) || {};
    const units = difference.units.filter(({ id }) => locked.has(id)).slice(0, qty);
    const booked = { ...difference, units, qty: units.length, comment };
    const left = { ...difference, units: [], qty: difference.qty - units.length, comment: null };
    return [booked, left].filter((part) => part.qty > 0);
  });
}

async function book(scope: ClientScope, warehouseId: string, settled: Settled[]): Promise<void> {
  for (const note of new Set(settled.flatMap(({ comment }) => comment ?? []))) {
    const unitsOf = (kind: Settled['kind']): Unit[] =>
      settled.filter((each) => each.kind === kind && each.comment === note).flatMap(({ units }) => units);
    await moveUnits(scope, unitsOf('missing'), { event: 'adjusted', to: statusAfter('missing'), note });
    await moveUnits(scope, unitsOf('found'), { event: 'adjusted', to: statusAfter('found'), warehouseId, note });
    await moveUnits(scope, unitsOf('elsewhere'), { event: 'transferred', to: 'in_stock', warehouseId, note });
  }
}

export async function closeCount(scope: ClientScope, { id, adjustments }: Given<'closeCount'>): Answer<'closeCount'> {
  const count = await lockOpenCount(scope, id);
  if (!count.ok) return count;
  const facts = await readFacts(scope, count.value);
  const locked = await lockAdjustable(scope, facts);

  // Decided again under the locks, so that a lens implanted a moment ago stays implanted.
  const review = reviewCount({ ...facts, units: await readCountUnits(scope, count.value, facts.scans) });
  const settled = settle(review.differences, adjustments, locked);
  await book(scope, count.value.warehouseId, settled);

  const differences = settled.map((each) => ({ ...withoutUnits(each), comment: each.comment }));
  const report = JSON.stringify({ ...review, differences });
  await scope.db
    .updateTable('stockCount')
    .set({ status: 'closed', closedAt: scope.now, closedByName: scope.actor.name, report })
    .where('id', '=', id)
    .execute();
  await mailOpenQuestions(scope, count.value, differences);
  return accept({});
}
