import type { BoxIdentity, ShipmentOutcome, UnitStatus } from '@iol/domain';
import { sql } from 'kysely';
import { anyOf } from '../../db/fragments';
import { lockUnits, moveUnits } from '../../ledger';
import type { Scope } from '../../scope';
import { settleOrders } from './order-progress';
import { reserveOrderedLenses } from './reserve-ordered-lenses';

export interface LockedLine extends BoxIdentity {
  clientId: string;
  shipmentId: string;
  document: string;
  stockItemId: string;
  orderId: string | null;
  outcome: ShipmentOutcome;
  /** Null once the unit is another client's. */
  unitStatus: UnitStatus | null;
}

export type LineFilter = { shipmentId: string } | { orderId: string } | { stockItemId: string };

/** Reads shipment lines, and locks those in transit: first the surgeries that ordered them, then their units. */
export async function lockLines(scope: Scope, filter: LineFilter): Promise<LockedLine[]> {
  const { db, client } = scope;
  const lines = db
    .selectFrom('shipmentLine as line')
    .innerJoin('shipment', 'shipment.id', 'shipmentId')
    .innerJoin('product', 'product.id', 'line.productId')
    .leftJoin('lensOrder', 'lensOrder.id', 'orderId')
    .leftJoin('stockItem as unit', (unit) =>
      unit.onRef('unit.id', '=', 'stockItemId').onRef('unit.clientId', '=', 'line.clientId'),
    )
    .select(['line.clientId', 'shipmentId', 'document', 'stockItemId', 'orderId', 'surgeryId', 'outcome'])
    .select(['gtin', 'line.serial', 'line.lot', 'unit.status as unitStatus'])
    .where((line) => line.and({ ...filter, ...(client && { 'line.clientId': client.id }) }))
    // A unit's earlier journeys do not matter, and no index would find them.
    .$if('stockItemId' in filter, (all) => all.where('outcome', '=', sql.lit('in_transit')));

  const open = (await lines.execute()).filter(({ outcome }) => outcome === 'in_transit');
  const surgeryIds = open.flatMap(({ surgeryId }) => surgeryId ?? []);
  await db
    .selectFrom('surgery')
    .select('id')
    .where('id', '=', anyOf(surgeryIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const locked = new Set(open.map(({ stockItemId }) => stockItemId));
  await lockUnits(scope, [...locked]);
  // A line added while this waited for its locks has none, so it stays on its way.
  return (await lines.execute()).filter((line) => line.outcome !== 'in_transit' || locked.has(line.stockItemId));
}

/** A lens can be reported as implanted before anyone receives it. Then it did arrive, and stays as it is. */
export const isTravelling = (line: LockedLine): boolean => line.unitStatus === 'in_transit';

const moves = {
  received: { event: 'received', to: 'in_stock' },
  damaged: { event: 'received', to: 'damaged' },
  missing: { event: 'received', to: 'missing' },
  cancelled: { event: 'shipment_cancelled', to: 'returned' },
} as const;
type Ending = keyof typeof moves;

/** Ends the journey of locked lines that are in transit. Their units, plans and orders follow. */
export async function closeLines(scope: Scope, endings: Partial<Record<Ending, LockedLine[]>>): Promise<void> {
  for (const [outcome, lines] of Object.entries(endings) as [Ending, LockedLine[]][]) {
    if (lines.length === 0) continue;
    const units = lines.filter(isTravelling).map((line) => ({ id: line.stockItemId, status: 'in_transit' as const }));
    await moveUnits(scope, units, moves[outcome]);
    await sql`update shipment_line line set outcome = given.outcome
      from unnest(${lines.map((line) => line.shipmentId)}::uuid[], ${lines.map((line) => line.stockItemId)}::uuid[],
        ${lines.map((line) => (isTravelling(line) ? outcome : 'received'))}::shipment_outcome[])
        as given (shipment_id, stock_item_id, outcome)
      where line.shipment_id = given.shipment_id and line.stock_item_id = given.stock_item_id`.execute(scope.db);
  }
  await reserveOrderedLenses(scope, endings.received?.filter(({ orderId }) => orderId) ?? []);
  const closed = Object.values(endings).flat();
  await settleOrders(scope, [...new Set(closed.flatMap(({ orderId }) => orderId ?? []))]);
}
