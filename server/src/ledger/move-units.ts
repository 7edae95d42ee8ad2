import { canMove, type StockEventType, type Unit, type UnitStatus } from '@iol/domain';
import { sql } from 'kysely';
import type { Scope } from '../scope';

interface Move {
  event: StockEventType;
  to: UnitStatus;
  /** Another warehouse of the same client. */
  warehouseId?: string;
  unsaleable?: boolean;
  /** Reps and the supplier read it. */
  note?: string;
}

/** Changes locked units and appends their events, in one statement. */
export async function moveUnits(scope: Scope, units: Pick<Unit, 'id' | 'status'>[], move: Move): Promise<void> {
  if (units.length === 0) return;
  const stuck = units.find((unit) => !canMove(move.event, unit.status, move.to));
  if (stuck) throw new Error(`The event ${move.event} cannot take a unit from ${stuck.status} to ${move.to}`);

  const { numAffectedRows } = await sql`
    with moved as (
      update stock_item unit
      set status = ${move.to}, warehouse_id = coalesce(${move.warehouseId ?? null}, unit.warehouse_id),
        held_for = null, plan_line_id = null,
        saleable = unit.saleable and ${!move.unsaleable}, updated_at = ${scope.now}
      from stock_item was
      where unit.id = any(${units.map((unit) => unit.id)}) and was.id = unit.id
      returning unit.client_id, unit.id, was.status as was_status, unit.status, was.warehouse_id as was_in, unit.warehouse_id
    )
    insert into stock_event (client_id, stock_item_id, from_status, to_status, from_warehouse_id, to_warehouse_id,
      type, actor_id, actor_name, at, note)
    select moved.*, ${move.event}, ${scope.actor.id}, ${scope.actor.name}, ${scope.now}, ${move.note ?? null} from moved
  `.execute(scope.db);
  // Row security hides a row from an update without any error.
  if (Number(numAffectedRows) !== units.length) throw new Error(`The event ${move.event} missed a unit`);
}

/** Puts back in stock those of the locked units that are held for the surgery. */
export function releaseHolds(scope: Scope, units: Unit[], surgeryId: string): Promise<void> {
  const held = units.filter((unit) => unit.heldFor === surgeryId);
  return moveUnits(scope, held, { event: 'released', to: 'in_stock' });
}
