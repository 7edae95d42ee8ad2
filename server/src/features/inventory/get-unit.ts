import type { UnitEvent } from '@iol/contract';
import { sql } from 'kysely';
import type { Answer, Given } from '../../http/handler';
import { selectUnits } from '../../ledger';
import { found, type ClientScope } from '../../scope';

const qty = sql<number>`case when unit.serial is not null then 1 else (
  select count(*)::int from stock_item twin
  where twin.serial is null and (twin.client_id, twin.product_id, twin.lot, twin.expiry, twin.warehouse_id, twin.status)
    = (unit.client_id, unit.product_id, unit.lot, unit.expiry, unit.warehouse_id, unit.status)) end`;

// The notes of other events are written by the server, for the supplier's exports.
const comment = sql<string | null>`case when event.type in ('adjusted', 'transferred') then event.note end`;

/** Only this client's events: a rep could also read those of the client that the unit came from. */
function readHistory({ db, client }: ClientScope, unitId: string): Promise<UnitEvent[]> {
  return db
    .selectFrom('stockEvent as event')
    .leftJoin('warehouse as origin', 'origin.id', 'event.fromWarehouseId')
    .leftJoin('warehouse as destination', 'destination.id', 'event.toWarehouseId')
    .select(['event.type', 'event.toStatus as status', 'event.actorName', 'event.at', comment.as('comment')])
    .select(['origin.name as fromWarehouse', 'destination.name as toWarehouse'])
    .where('event.stockItemId', '=', unitId)
    .where('event.clientId', '=', client.id)
    .orderBy('event.id', 'desc')
    .execute();
}

export async function getUnit(scope: ClientScope, { id }: Given<'getUnit'>): Answer<'getUnit'> {
  const [unit, history] = await Promise.all([
    selectUnits(scope).select(qty.as('qty')).where('unit.id', '=', id).executeTakeFirst(),
    readHistory(scope, id),
  ]);
  return found(unit && { ...unit, history });
}
