import { isOnShelf, type Unit, type UnitStatus } from '@iol/domain';
import { compiledOnce } from '../db/compiled-once';
import { anyOf } from '../db/fragments';
import type { Scope } from '../scope';
import { selectUnits } from './select-units';

const lockById = compiledOnce((db, { ids }: { ids: string[] }) =>
  db.selectFrom('stockItem').select('id').where('id', '=', anyOf(ids)).orderBy('id').forNoKeyUpdate(),
);

const readInClient = compiledOnce((db, { clientId, ids }: { clientId: string; ids: string[] }) =>
  selectUnits({ db, client: { id: clientId } }).where('unit.id', '=', anyOf(ids)),
);

/** Locks in id order, so that two commands cannot deadlock. Ids that the caller may not see are left out. */
export async function lockUnits(scope: Scope, ids: string[]): Promise<Unit[]> {
  if (ids.length === 0) return [];
  const [, units] = await Promise.all([
    lockById(scope.db, { ids }),
    // Read apart from the lock: a statement that had to wait would miss a recall opened meanwhile.
    scope.client
      ? readInClient(scope.db, { clientId: scope.client.id, ids })
      : selectUnits(scope).where('unit.id', '=', anyOf(ids)).execute(),
  ]);
  return units;
}

interface TwinSearch {
  count: number;
  status?: UnitStatus;
  except?: string[];
}

/** Other units without a serial of the same product and lot, those of the same expiry and warehouse first. */
export function lockTwins(
  scope: Scope,
  unit: Unit,
  { count, status = 'in_stock', except = [] }: TwinSearch,
): Promise<Unit[]> {
  return (
    selectUnits(scope)
      .where('unit.clientId', '=', (eb) =>
        eb.selectFrom('warehouse').select('clientId').where('id', '=', unit.warehouseId),
      )
      .where('unit.productId', '=', unit.product.id)
      .where('unit.lot', '=', unit.lot)
      .where('unit.serial', 'is', null)
      .where('unit.status', '=', status)
      .where((eb) => eb.not(eb('unit.id', '=', anyOf([unit.id, ...except]))))
      .orderBy((eb) => eb('unit.expiry', '=', unit.expiry), 'desc')
      .orderBy((eb) => eb('unit.warehouseId', '=', unit.warehouseId), 'desc')
      .limit(count)
      // These locks come out of id order, so they must never wait.
      .forNoKeyUpdate('unit')
      .skipLocked()
      .execute()
  );
}

/** Locks the units, by the id asked for. One without a serial that has left the shelf gives way to a twin. */
export async function lockUnitsOrTwins(scope: Scope, ids: string[]): Promise<Map<string, Unit>> {
  const units = new Map<string, Unit>();
  const taken = [...ids];
  for (const unit of await lockUnits(scope, ids)) {
    const [twin] =
      unit.serial === null && !isOnShelf(unit) ? await lockTwins(scope, unit, { count: 1, except: taken }) : [];
    if (twin) taken.push(twin.id);
    units.set(unit.id, twin ?? unit);
  }
  return units;
}
