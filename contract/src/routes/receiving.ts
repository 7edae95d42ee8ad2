import { MAX_LOT_QTY, permissions, shipmentOutcomes } from '@iol/domain';
import * as z from 'zod';
import { after, idOf, instant, nothing, pageOf, text } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { deviceShape } from '../shapes';

export const MAX_RECEIVED_BOXES = 5000;

export const shipmentShape = z.object({
  id: z.guid(),
  clientName: z.string(),
  document: z.string(),
  shippedAt: instant,
  units: z.int(),
  inTransit: z.int(),
  received: z.int(),
  cancelled: z.int(),
});
export type Shipment = z.infer<typeof shipmentShape>;

const shipmentLine = deviceShape.extend({
  id: z.guid().describe('The unit, or one of them'),
  qty: z.int(),
  outcome: z.enum(shipmentOutcomes),
  orderNumber: z.int().nullable(),
});
export type ShipmentLine = z.infer<typeof shipmentLine>;

export const shipmentDetailShape = shipmentShape.extend({ lines: z.array(shipmentLine) });
export type ShipmentDetail = z.infer<typeof shipmentDetailShape>;

const arrivedBox = z
  .object({
    gtin: z.string().regex(/^\d{14}$/),
    serial: text(100).nullable().default(null),
    lot: text(100).nullable().default(null),
    qty: z.int().min(1).max(MAX_LOT_QTY).default(1),
    damaged: z.int().min(0).default(0).describe('How many of them'),
  })
  .refine(({ serial, lot, qty }) => (serial ? qty === 1 : lot !== null), { path: ['serial'] })
  .refine(({ qty, damaged }) => damaged <= qty, { path: ['damaged'] });

export const receivingRoutes = defineRoutes({
  listIncomingShipments: {
    method: 'GET',
    path: '/shipments',
    summary: 'Shipments on their way, newest first',
    access: permissions.inventory,
    input: z.object({ after }),
    output: pageOf(shipmentShape),
  },
  getIncomingShipment: {
    method: 'GET',
    path: '/shipments/:id',
    summary: 'A shipment to this client, and what became of each unit',
    access: permissions.inventory,
    input: z.object({ id: idOf('shipment') }),
    output: shipmentDetailShape,
  },
  receiveShipment: {
    method: 'POST',
    path: '/shipments/:id/receive',
    summary: 'Receive a shipment, whole or box by box; differences reach the supplier',
    access: permissions.inventory,
    maxBodyBytes: 1_000_000,
    input: z.object({
      id: idOf('shipment'),
      boxes: z.array(arrivedBox).max(MAX_RECEIVED_BOXES).default([]),
      rest: z.enum(['received', 'missing', 'in_transit']).describe('What becomes of the units not among the boxes'),
      inTransit: z.int().optional().describe('As last read; refuses if it has changed'),
    }),
    output: nothing,
  },
  receiveUnit: {
    method: 'POST',
    path: '/units/:id/receive',
    summary: 'Receive one unit in transit on the spot',
    access: permissions.receiveUnit,
    input: z.object({ id: idOf('stock_item') }),
    output: nothing,
  },
});

export const receivingRefusals = defineRefusals({
  not_in_transit: {
    status: 409,
    es: 'Ya no está en camino: se ha recibido o cancelado',
    pt: 'Já não está a caminho: foi recebido ou cancelado',
  },
  shipment_changed: {
    status: 409,
    es: 'El envío ha cambiado mientras tanto. Revíselo y confirme de nuevo.',
    pt: 'O envio foi alterado entretanto. Reveja-o e confirme novamente.',
  },
});
