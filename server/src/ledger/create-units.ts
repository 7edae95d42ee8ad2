import { randomUUID } from 'node:crypto';
import type { Day } from '@iol/domain';
import { sql } from 'kysely';
import type { Scope } from '../scope';

export interface NewUnit {
  clientId: string;
  warehouseId: string;
  productId: string;
  serial: string | null;
  lot: string | null;
  expiry: Day;
}

const firstEvents = { in_stock: 'received', in_transit: 'shipped' } as const;

/** Enters units with their first event. The ids come back in the order given. */
export async function createUnits(scope: Scope, units: NewUnit[], status: keyof typeof firstEvents): Promise<string[]> {
  const ids = units.map(() => randomUUID());
  const column = (field: keyof NewUnit): (string | null)[] => units.map((unit) => unit[field]);
  await sql`
    with created as (
      insert into stock_item (id, client_id, warehouse_id, product_id, serial, lot, expiry, status, updated_at)
      select *, ${status}, ${scope.now}
      from unnest(${ids}::uuid[], ${column('clientId')}::uuid[], ${column('warehouseId')}::uuid[],
        ${column('productId')}::uuid[], ${column('serial')}::text[], ${column('lot')}::text[], ${column('expiry')}::date[])
      returning client_id, id, status, warehouse_id, updated_at
    )
    insert into stock_event (client_id, stock_item_id, to_status, to_warehouse_id, at, type, actor_id, actor_name)
    select created.*, ${firstEvents[status]}, ${scope.actor.id}, ${scope.actor.name} from created
  `.execute(scope.db);
  return ids;
}
