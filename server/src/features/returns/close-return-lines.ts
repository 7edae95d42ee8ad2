import { statusWhenKept, staysSaleable, type ReturnOutcome, type ReturnReason, type Unit } from '@iol/domain';
import { anyOf } from '../../db/fragments';
import { lockUnits, moveUnits } from '../../ledger';
import type { Scope } from '../../scope';

interface Closing {
  outcome: Exclude<ReturnOutcome, 'pending'>;
  supplierComment?: string;
}

export interface ClosedUnit extends Unit {
  lineId: string;
  reason: ReturnReason;
}

async function takeBack(scope: Scope, units: ClosedUnit[]): Promise<void> {
  for (const saleable of [true, false]) {
    const alike = units.filter((unit) => staysSaleable(unit, scope.today) === saleable);
    await moveUnits(scope, alike, { event: 'returned', to: 'returned', unsaleable: !saleable });
  }
}

async function leaveWithClient(scope: Scope, units: ClosedUnit[], why: 'rejected' | 'withdrawn'): Promise<void> {
  for (const to of new Set(units.map(({ reason }) => statusWhenKept(reason)))) {
    const alike = units.filter(({ reason }) => statusWhenKept(reason) === to);
    await moveUnits(scope, alike, { event: `return_${why}`, to });
  }
}

/** Closes those of the lines that are still pending and moves their units, which it answers with. */
export async function closeReturnLines(
  scope: Scope,
  lines: { id: string; stockItemId: string }[],
  closing: Closing,
): Promise<ClosedUnit[]> {
  // A line's outcome changes only under its unit's lock, so a decision and a withdrawal cannot cross.
  const unitIds = lines.map((line) => line.stockItemId);
  const locked = await lockUnits(scope, unitIds);
  const closed = await scope.db
    .updateTable('returnLine')
    .set({ ...closing, decidedAt: scope.now })
    .where('id', '=', anyOf(lines.map(({ id }) => id)))
    .where('outcome', '=', 'pending')
    .returning(['stockItemId', 'id as lineId', 'reason'])
    .execute();

  const linesByUnit = new Map(closed.map(({ stockItemId, ...line }) => [stockItemId, line]));
  const units = locked.flatMap((unit) => {
    const line = linesByUnit.get(unit.id);
    return line ? { ...unit, ...line } : [];
  });
  await (closing.outcome === 'accepted' ? takeBack(scope, units) : leaveWithClient(scope, units, closing.outcome));
  return units;
}
