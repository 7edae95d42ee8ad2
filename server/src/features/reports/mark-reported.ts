import { canMove, type Unit } from '@iol/domain';
import { sql } from 'kysely';
import { anyOf } from '../../db/fragments';
import { moveUnits } from '../../ledger';
import type { Scope } from '../../scope';
import { closeReturnLines } from '../returns';
import { closeLines, lockLines } from '../shipping';

/** Whether no implant has this locked unit. Its status alone cannot say: an explanted lens may have been collected. */
export async function wasNeverImplanted({ db }: Scope, unit: Unit): Promise<boolean> {
  if (!canMove('reported', unit.status, 'implanted')) return false;
  const implants = db.selectFrom('implant').select('id').where('lensItemId', '=', unit.id);
  return !(await implants.where(sql<boolean>`status <> 'void'`).executeTakeFirst());
}

/** Marks locked units implanted whatever the books said, and ends a shipment, return or waste that had them elsewhere. */
export async function markReported(scope: Scope, units: Unit[]): Promise<void> {
  const { db, now } = scope;
  const ids = units.map(({ id }) => id);
  if (units.some(({ status }) => status === 'pending_return')) {
    const lines = await db
      .selectFrom('returnLine')
      .select(['id', 'stockItemId'])
      .where('stockItemId', '=', anyOf(ids))
      .where(sql<boolean>`outcome = 'pending'`)
      .execute();
    await closeReturnLines(scope, lines, { outcome: 'withdrawn' });
  }
  await db
    .updateTable('waste')
    .set({ voidedAt: now })
    .where('stockItemId', '=', anyOf(ids))
    .where('voidedAt', 'is', null)
    .execute();
  await moveUnits(scope, units, { event: 'reported', to: 'implanted' });
  for (const unit of units.filter(({ status }) => status === 'in_transit')) {
    const lines = await lockLines(scope, { stockItemId: unit.id });
    await closeLines(scope, { received: lines.filter(({ outcome }) => outcome === 'in_transit') });
  }
}
