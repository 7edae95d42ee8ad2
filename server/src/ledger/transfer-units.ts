import type { Unit } from '@iol/domain';
import { sql } from 'kysely';
import type { Scope } from '../scope';

interface Transfer {
  clientId: string;
  warehouseId: string;
  /** It may name the sender, so it stays on the sender's event. */
  note?: string;
}

/** Gives locked units to another client. Each side gets an event that names only its own warehouse. */
export async function transferUnits(scope: Scope, units: Pick<Unit, 'id'>[], to: Transfer): Promise<void> {
  const { numAffectedRows } = await sql`
    with moved as (
      update stock_item unit
      set client_id = ${to.clientId}, warehouse_id = ${to.warehouseId}, updated_at = ${scope.now}
      from stock_item was
      where unit.id = any(${units.map((unit) => unit.id)}) and was.id = unit.id and unit.status = 'in_stock'
      returning unit.id, was.client_id as sender, was.warehouse_id as was_in, unit.client_id, unit.warehouse_id
    )
    insert into stock_event (client_id, from_warehouse_id, to_warehouse_id, note,
      stock_item_id, type, from_status, to_status, actor_id, actor_name, at)
    select side.client_id, side.origin, side.destination, side.note,
      moved.id, 'transferred', 'in_stock', 'in_stock', ${scope.actor.id}, ${scope.actor.name}, ${scope.now}
    from moved, lateral (
      values (1, sender, was_in, null, ${to.note ?? null}), (2, client_id, null, warehouse_id, null)
    ) as side (turn, client_id, origin, destination, note)
    order by side.turn
  `.execute(scope.db);
  if (Number(numAffectedRows) !== units.length * 2) throw new Error('A transfer missed a unit');
}
