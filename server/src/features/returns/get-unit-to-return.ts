import { isOnShelf, type Unit } from '@iol/domain';
import { sql } from 'kysely';
import type { Answer, Given } from '../../http/handler';
import { selectUnits } from '../../ledger';
import { accept, refuse, type ClientScope } from '../../scope';

async function countTwins({ db, client }: ClientScope, unit: Unit): Promise<number> {
  if (unit.serial !== null) return 0;
  const { count } = await db
    .selectFrom('stockItem')
    .select(sql<number>`count(*)::int`.as('count'))
    .where((twin) => twin.and({ clientId: client.id, productId: unit.product.id, lot: unit.lot, status: 'in_stock' }))
    .where('serial', 'is', null)
    .where('id', '<>', unit.id)
    .executeTakeFirstOrThrow();
  return count;
}

export async function getUnitToReturn(scope: ClientScope, { id }: Given<'getUnitToReturn'>): Answer<'getUnitToReturn'> {
  const unit = await selectUnits(scope).where('unit.id', '=', id).executeTakeFirst();
  if (!unit) return refuse('not_found');
  return accept({ unit, returnable: Number(isOnShelf(unit)) + (await countTwins(scope, unit)) });
}
