import { qtyOfLine, type StockEntryKind } from '@iol/domain';
import { sql } from 'kysely';
import { inBatches } from '../../../db/in-batches';
import { createUnits, reshipUnits, type NewUnit } from '../../../ledger';
import type { Scope } from '../../../scope';
import { mailShipments } from '../mail-shipments';
import { settleOrders } from '../order-progress';
import { findOrCreate } from './find-or-create';
import type { JudgedLine } from './judge-lines';

interface EnteringUnit extends NewUnit {
  /** Set for a returned unit that ships again. */
  id?: string;
  shipmentId?: string;
  orderId?: string;
}

async function rememberLots({ db }: Scope, judged: JudgedLine[]): Promise<void> {
  const entries = judged.map(({ line, lotQuantities }) => ({
    client_id: line.clientId,
    document: line.document,
    product_id: line.productId,
    lot: line.lot?.toUpperCase(),
    order_number: line.order,
    quantities: lotQuantities,
  }));
  // The lines of a split lot all give the same entry.
  await sql`insert into lot_entry select * from json_populate_recordset(null::lot_entry, ${JSON.stringify(entries)})
    on conflict do nothing`.execute(db);
}

async function shipUnits(scope: Scope, units: EnteringUnit[]): Promise<void> {
  const fresh = units.filter(({ id }) => !id);
  const returned = units.flatMap(({ id, ...unit }) => (id ? { id, ...unit } : []));
  const ids = [...(await createUnits(scope, fresh, 'in_transit')), ...returned.map(({ id }) => id)];
  await reshipUnits(scope, returned);

  const shipped = [...fresh, ...returned];
  const column = (field: keyof EnteringUnit): unknown[] => shipped.map((unit) => unit[field] ?? null);
  await sql`
    insert into shipment_line (stock_item_id, client_id, shipment_id, order_id, product_id, serial, lot, expiry)
    select * from unnest(${ids}::uuid[], ${column('clientId')}::uuid[], ${column('shipmentId')}::uuid[],
      ${column('orderId')}::uuid[], ${column('productId')}::uuid[], ${column('serial')}::text[], ${column('lot')}::text[],
      ${column('expiry')}::date[])`.execute(scope.db);
}

/** Hears what fraction of the units is written. */
export type OnProgress = (fraction: number) => Promise<void>;

export async function writeLines(
  scope: Scope,
  kind: StockEntryKind,
  judged: JudgedLine[],
  onProgress?: OnProgress,
): Promise<void> {
  const lines = judged.map(({ line }) => line);
  const warehouses = await findOrCreate(scope, 'warehouse', lines);
  const shipments = kind === 'shipments' ? await findOrCreate(scope, 'shipment', lines) : undefined;

  function* eachUnit(): Generator<EnteringUnit> {
    for (const { line, knownUnit, orderId } of judged) {
      const unit = {
        id: knownUnit?.id,
        clientId: line.clientId,
        warehouseId: warehouses.idOf(line),
        productId: line.productId,
        serial: line.serial || null,
        lot: knownUnit?.lot || line.lot || null,
        expiry: line.expiry,
        document: line.document || null,
        shipmentId: shipments?.idOf(line),
        orderId,
      };
      for (let left = qtyOfLine(line); left > 0; left--) yield unit;
    }
  }

  const total = lines.reduce((sum, line) => sum + qtyOfLine(line), 0);
  let written = 0;
  for await (const units of inBatches(eachUnit())) {
    await (shipments ? shipUnits(scope, units) : createUnits(scope, units, 'in_stock'));
    await onProgress?.((written += units.length) / total);
  }
  for await (const lots of inBatches(judged.filter((each) => each.lotQuantities))) await rememberLots(scope, lots);
  if (!shipments) return;
  await settleOrders(scope, [...new Set(judged.flatMap(({ orderId }) => orderId ?? []))]);
  await mailShipments(scope, 'shipped', shipments.created);
}
