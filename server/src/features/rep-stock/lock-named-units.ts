import type { RefusalCode, UnitQty } from '@iol/contract';
import type { Unit, UnitStatus } from '@iol/domain';
import { lockTwins, lockUnits } from '../../ledger';
import { accept, refuse, type ClientScope, type Outcome, type Refusal } from '../../scope';

/** Names the unit, since a request may hold hundreds. */
export const refuseUnit = (code: RefusalCode, unit: Unit): Refusal =>
  refuse(code, [{ field: 'lines', message: unit.serial ?? unit.lot ?? '' }]);

/**
 * Locks the units that the lines mean. A repeated serial counts once. A unit with no serial is made up to its quantity
 * with twins from its warehouse, and gives way to one if it is in none of the `wanted` statuses.
 */
export async function lockNamedUnits(
  scope: ClientScope,
  lines: UnitQty[],
  wanted: readonly UnitStatus[],
): Promise<Outcome<Unit[]>> {
  const quantities = new Map<string, number[]>();
  for (const { stockItemId, qty } of lines) quantities.set(stockItemId, [...(quantities.get(stockItemId) ?? []), qty]);

  const taken = [...quantities.keys()];
  const named = await lockUnits(scope, taken);
  if (named.length < quantities.size) return refuse('not_found');

  const units: Unit[][] = [];
  for (const unit of named) {
    const asked = quantities.get(unit.id) ?? [];
    if (unit.serial !== null) {
      if (asked.some((qty) => qty > 1)) return refuseUnit('too_few_in_warehouse', unit);
      units.push([unit]);
      continue;
    }

    const itself = wanted.includes(unit.status) ? [unit] : [];
    const count = asked.reduce((sum, qty) => sum + qty) - itself.length;
    const status = itself[0]?.status ?? wanted[0];
    const twins = count > 0 ? await lockTwins(scope, unit, { count, status, except: taken }) : [];
    if (twins.filter((twin) => twin.warehouseId === unit.warehouseId).length < count) {
      return refuseUnit('too_few_in_warehouse', unit);
    }
    for (const twin of twins) taken.push(twin.id);
    units.push(itself, twins);
  }
  return accept(units.flat());
}
