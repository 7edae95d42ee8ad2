import { statusWhenKept, type Unit } from '@iol/domain';
import type { ClientScope } from '../../scope';

/** A report takes a unit in any state, and voiding it must not make a damaged or opened box usable. */
export async function wasSpoiled({ db }: ClientScope, { id }: Unit): Promise<boolean> {
  const { fromStatus, saleable, reason } = await db
    .selectFrom('stockEvent as report')
    .innerJoin('stockItem', 'stockItem.id', 'report.stockItemId')
    .leftJoin('returnLine', (line) =>
      line.onRef('returnLine.stockItemId', '=', 'report.stockItemId').onRef('decidedAt', '=', 'report.at'),
    )
    .select(['fromStatus', 'saleable', 'reason'])
    .where('report.stockItemId', '=', id)
    .where('type', '=', 'reported')
    .orderBy('report.id', 'desc')
    .executeTakeFirstOrThrow();
  const before = reason ? statusWhenKept(reason) : fromStatus;
  return !saleable || before === 'damaged' || before === 'wasted';
}
