import { sql } from 'kysely';
import type { Scope } from '../scope';

export interface Hold {
  /** The unit's. */
  id: string;
  surgeryId: string;
  planLineId: string;
}

/** Reserves locked units in stock, each for a plan line of its own, in one statement. */
export async function holdUnits(scope: Scope, holds: Hold[]): Promise<void> {
  if (holds.length === 0) return;
  const column = (field: keyof Hold): string[] => holds.map((hold) => hold[field]);
  const { numAffectedRows } = await sql`
    with held as (
      update stock_item unit
      set status = 'reserved', held_for = hold.surgery_id, plan_line_id = hold.plan_line_id, updated_at = ${scope.now}
      from unnest(${column('id')}::uuid[], ${column('surgeryId')}::uuid[], ${column('planLineId')}::uuid[])
        as hold (id, surgery_id, plan_line_id)
      where unit.id = hold.id and unit.status = 'in_stock'
      returning unit.client_id, unit.id, unit.warehouse_id
    )
    insert into stock_event (client_id, stock_item_id, from_warehouse_id, to_warehouse_id, from_status, to_status, type,
      actor_id, actor_name, at)
    select held.*, warehouse_id, 'in_stock', 'reserved', 'reserved', ${scope.actor.id}, ${scope.actor.name}, ${scope.now}
    from held
  `.execute(scope.db);
  if (Number(numAffectedRows) !== holds.length) throw new Error('A reservation missed a unit');
}
