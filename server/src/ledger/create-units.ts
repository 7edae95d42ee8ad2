import { storedLot, type Day } from '@iol/domain';
import { sql, type RawBuilder } from 'kysely';
import { newId } from '../db/new-id';
import type { Scope } from '../scope';

export interface NewUnit {
  clientId: string;
  warehouseId: string;
  productId: string;
  serial: string | null;
  lot: string | null;
  expiry: Day;
  /** The supplier's document that brings it. It is the event's note. */
  document?: string | null;
}

const firstEvents = { in_stock: 'received', in_transit: 'shipped' } as const;

function tableOf(ids: string[], units: NewUnit[]): RawBuilder<unknown> {
  const column = (field: keyof NewUnit): (string | null)[] => units.map((unit) => unit[field] ?? null);
  return sql`select * from unnest(${ids}::uuid[], ${column('clientId')}::uuid[], ${column('warehouseId')}::uuid[],
    ${column('productId')}::uuid[], ${column('serial')}::text[], ${units.map(storedLot)}::text[], ${column('expiry')}::date[],
    ${column('document')}::text[]) as unit (id, client_id, warehouse_id, product_id, serial, lot, expiry, document)`;
}

/** Enters units with their first event. The ids come back in the order given. */
export async function createUnits(scope: Scope, units: NewUnit[], status: keyof typeof firstEvents): Promise<string[]> {
  const ids = units.map(newId);
  await sql`
    with given as (${tableOf(ids, units)}), created as (
      insert into stock_item (id, client_id, warehouse_id, product_id, serial, lot, expiry, status, updated_at)
      select id, client_id, warehouse_id, product_id, serial, lot, expiry, ${status}, ${scope.now} from given
    )
    insert into stock_event (client_id, stock_item_id, to_warehouse_id, note, to_status, at, type, actor_id, actor_name)
    select client_id, id, warehouse_id, document, ${status}, ${scope.now}, ${firstEvents[status]},
      ${scope.actor.id}, ${scope.actor.name}
    from given
  `.execute(scope.db);
  return ids;
}

/** Sends locked, saleable returned units out again. The event does not name the last client's warehouse. */
export async function reshipUnits(scope: Scope, units: (NewUnit & { id: string })[]): Promise<void> {
  if (units.length === 0) return;
  const ids = units.map(({ id }) => id);
  const { numAffectedRows } = await sql`
    with given as (${tableOf(ids, units)}), moved as (
      update stock_item unit
      set client_id = given.client_id, warehouse_id = given.warehouse_id, lot = coalesce(unit.lot, given.lot),
        status = 'in_transit', updated_at = ${scope.now}
      from given where unit.id = given.id and unit.status = 'returned' and unit.saleable
      returning unit.client_id, unit.id, unit.warehouse_id, given.document
    )
    insert into stock_event (client_id, stock_item_id, to_warehouse_id, note, from_status, to_status, at, type,
      actor_id, actor_name)
    select moved.*, 'returned', 'in_transit', ${scope.now}, 'shipped', ${scope.actor.id}, ${scope.actor.name} from moved
  `.execute(scope.db);
  if (Number(numAffectedRows) !== units.length) throw new Error('A shipment missed a returned unit');
}
