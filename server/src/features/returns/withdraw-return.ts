import { statusWhenKept } from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { lockUnits, moveUnits } from '../../ledger';
import { accept, refuse, type ClientScope } from '../../scope';

export async function withdrawReturn(scope: ClientScope, { id }: Given<'withdrawReturn'>): Answer<'withdrawReturn'> {
  const lines = await scope.db
    .selectFrom('returnLine')
    .select('stockItemId')
    .where('returnId', '=', id)
    .where('clientId', '=', scope.client.id)
    .execute();
  if (lines.length === 0) return refuse('not_found');

  // A line's outcome changes only under its unit's lock, so the supplier cannot decide it at the same moment.
  const unitIds = lines.map((line) => line.stockItemId);
  const units = await lockUnits(scope, unitIds);
  const withdrawn = await scope.db
    .updateTable('returnLine')
    .set({ outcome: 'withdrawn', decidedAt: scope.now })
    .where('returnId', '=', id)
    .where('outcome', '=', 'pending')
    .returning(['stockItemId', 'reason'])
    .execute();
  if (withdrawn.length === 0) return refuse('return_closed');

  const destinations = new Map(withdrawn.map((line) => [line.stockItemId, statusWhenKept(line.reason)]));
  for (const to of new Set(destinations.values())) {
    const kept = units.filter((unit) => destinations.get(unit.id) === to);
    await moveUnits(scope, kept, { event: 'return_withdrawn', to });
  }
  return accept({});
}
