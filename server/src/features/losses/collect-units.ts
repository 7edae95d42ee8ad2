import { collectableStatuses, isCollectable } from '@iol/domain';
import { sql, type RawBuilder } from 'kysely';
import { hasStatus } from '../../db/fragments';
import { readPage } from '../../db/paging';
import type { Answer, Given } from '../../http/handler';
import { lockUnits, moveUnits } from '../../ledger';
import { accept, refuse, type Scope } from '../../scope';
import { selectClientUnits } from '../stock';

export async function listUnitsToCollect(
  scope: Scope,
  { clientId, after }: Given<'listUnitsToCollect'>,
): Answer<'listUnitsToCollect'> {
  const latestFirst = sql`unit.updated_at desc, unit.id desc`;
  let ids = scope.db.selectFrom('stockItem as unit').select('id').where(hasStatus(collectableStatuses));
  if (clientId) ids = ids.where('clientId', '=', clientId);
  if (after)
    ids = ids.where(sql<boolean>`(updated_at, id) < (select updated_at, id from stock_item where id = ${after})`);

  // The limit goes inside, so that only one page of units is joined.
  const firstOf = (rows: number): RawBuilder<string> => sql`any(array${ids.orderBy(latestFirst).limit(sql.lit(rows))})`;
  const units = selectClientUnits(scope).orderBy(latestFirst);
  return accept(await readPage({ limit: (rows) => units.where('unit.id', '=', firstOf(rows)) }));
}

export async function collectUnits(scope: Scope, { stockItemIds }: Given<'collectUnits'>): Answer<'collectUnits'> {
  const units = await lockUnits(scope, stockItemIds);
  if (units.length !== new Set(stockItemIds).size) return refuse('not_found');
  if (!units.every(({ status }) => isCollectable(status))) return refuse('not_collectable');

  await moveUnits(scope, units, { event: 'collected', to: 'returned', unsaleable: true });
  return accept({});
}
