import { isOnShelf, shelfStatuses } from '@iol/domain';
import { sql } from 'kysely';
import { hasStatus } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { lockUnits } from '../../ledger';
import { accept, refuse, type ClientScope } from '../../scope';
import { openReturn } from '../returns';
import { reachOf } from './reach';

export async function returnRecalledUnits(
  scope: ClientScope,
  { id }: Given<'returnRecalledUnits'>,
): Answer<'returnRecalledUnits'> {
  const recall = await scope.db.selectFrom('recall').select('liftedAt').where('id', '=', id).executeTakeFirst();
  if (!recall) return refuse('not_found');
  if (recall.liftedAt) return refuse('recall_lifted');

  const { rows } = await sql<{ id: string }>`
    select id from ${reachOf(id, scope.client.id)} unit where ${hasStatus(shelfStatuses)}
  `.execute(scope.db);
  const ids = rows.map((unit) => unit.id);
  const units = (await lockUnits(scope, ids)).filter(isOnShelf);
  if (units.length === 0) return refuse('no_recalled_units');

  const recalled = units.map((unit) => ({ ...unit, reason: 'recalled' as const }));
  return accept(await openReturn(scope, recalled));
}
