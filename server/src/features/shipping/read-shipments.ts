import type { Shipment } from '@iol/contract';
import type { ShipmentOutcome } from '@iol/domain';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { productOf } from '../../db/fragments';
import { hasWords } from '../../db/has-words';
import { readPage } from '../../db/paging';
import type { DB } from '../../db/schema.generated';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type Scope } from '../../scope';

const countLines = (outcome?: ShipmentOutcome): RawBuilder<number> => sql`(select count(*)::integer from shipment_line
  where shipment_id = shipment.id and ${outcome ? sql`outcome = ${sql.lit(outcome)}` : sql`true`})`;

/** The chosen client's for a member, and everyone's for the supplier. */
function selectShipments({ db, client }: Scope): SelectQueryBuilder<DB, 'shipment' | 'client', Shipment> {
  const shipments = db
    .selectFrom('shipment')
    .innerJoin('client', 'client.id', 'clientId')
    .select(['shipment.id', 'name as clientName', 'document', 'shippedAt', countLines().as('units')])
    .select([countLines('in_transit').as('inTransit'), countLines('received').as('received')])
    .select(countLines('cancelled').as('cancelled'));
  return client ? shipments.where('clientId', '=', client.id) : shipments;
}

export async function listShipments(
  scope: Scope,
  { view, clientId, search, after }: Given<'listShipments'>,
): Answer<'listShipments'> {
  let shipments = selectShipments(scope).orderBy('number', 'desc');
  if (view === 'in_transit') {
    shipments = shipments.where(sql<boolean>`exists (select from shipment_line line
      where line.client_id = shipment.client_id and line.shipment_id = shipment.id and outcome = 'in_transit')`);
  }
  if (clientId) shipments = shipments.where('clientId', '=', clientId);
  if (search) shipments = shipments.where(hasWords(sql`document`, search));
  if (after) shipments = shipments.where(sql<boolean>`number < (select number from shipment where id = ${after})`);
  return accept(await readPage(shipments));
}

export async function getShipment(scope: Scope, { id }: Given<'getShipment'>): Answer<'getShipment'> {
  const shipment = await selectShipments(scope).where('shipment.id', '=', id).executeTakeFirst();
  if (!shipment) return refuse('not_found');

  const lines = await scope.db
    .selectFrom('shipmentLine as line')
    .innerJoin('product', 'product.id', 'line.productId')
    .leftJoin('lensOrder', 'lensOrder.id', 'orderId')
    .select(['serial', 'lot', 'expiry', 'outcome', 'number as orderNumber', productOf('product.id').as('product')])
    .select([sql<string>`min(stock_item_id::text)`.as('id'), sql<number>`count(*)::integer`.as('qty')])
    .where('shipmentId', '=', id)
    .groupBy(['product.id', 'serial', 'lot', 'expiry', 'outcome', 'number'])
    .orderBy(sql`outcome = 'received', outcome, kind, model, dioptre, cylinder, serial, lot`)
    .execute();
  return accept({ ...shipment, lines });
}
