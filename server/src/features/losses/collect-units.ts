import { collectableStatuses, isCollectable } from '@iol/domain';
import { sql } from 'kysely';
import { readPage } from '../../db/paging';
import type { Answer, Given } from '../../http/handler';
import { lockUnits, moveUnits } from '../../ledger';
import { accept, refuse, type Scope } from '../../scope';
import { hasStatus, selectClientUnits } from '../stock';

export async function listUnitsToCollect(
  scope: Scope,
  { clientId, after }: Given<'listUnitsToCollect'>,
): Answer<'listUnitsToCollect'> {
  let units = selectClientUnits(scope).where(hasStatus(collectableStatuses));
  if (clientId) units = units.where('unit.clientId', '=', clientId);
  if (after) {
    units = units.where(
      sql<boolean>`(unit.updated_at, unit.id) < (select updated_at, id from stock_item where id = ${after})`,
    );
  }
  return accept(await readPage(units.orderBy('unit.updatedAt', 'desc').orderBy('unit.id', 'desc')));
}

export async function collectUnits(scope: Scope, { stockItemIds }: Given<'collectUnits'>): Answer<'collectUnits'> {
  const units = await lockUnits(scope, stockItemIds);
  if (units.length !== new Set(stockItemIds).size) return refuse('not_found');
  if (!units.every(({ status }) => isCollectable(status))) return refuse('not_collectable');

  await moveUnits(scope, units, { event: 'collected', to: 'returned', unsaleable: true });
  return accept({});
}
