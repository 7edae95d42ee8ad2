import { MAX_LOT_QTY, receivingDifferenceKinds } from '@iol/domain';
import * as z from 'zod';
import { acrossClients, created, day, idOf, instant, nothing, ofClient, optionalText, pageOf, text } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { productShape } from '../shapes';
import { orderShape } from './orders';
import { shipmentDetailShape, shipmentShape } from './receiving';
import { scannedCode } from './scans';

const MAX_SHIPPED_LABELS = 2000;

const supplierOrderViews = [
  'open',
  'to_confirm',
  'to_ship',
  'awaiting_address',
  'shipped',
  'delivered',
  'cancelled',
  'all',
] as const;
export type SupplierOrderView = (typeof supplierOrderViews)[number];

const supplierOrder = orderShape.omit({ surgeryId: true }).extend({
  ...ofClient,
  forSurgery: z.boolean(),
  owed: z.int().describe('Units of the product still to ship'),
  injectorsOwed: z.int(),
  inTransit: z.int(),
  restCancelled: z.boolean(),
});
export type SupplierOrder = z.infer<typeof supplierOrder>;

const receivingDifference = z.object({
  id: z.guid(),
  clientName: z.string(),
  shipmentId: z.guid(),
  document: z.string(),
  kind: z.enum(receivingDifferenceKinds),
  product: productShape.nullable(),
  gtin: z.string(),
  serial: z.string().nullable(),
  lot: z.string().nullable(),
  qty: z.int(),
  reportedByName: z.string(),
  reportedAt: instant,
  reviewedAt: instant.nullable(),
});

const search = optionalText(100).optional();
const anOrder = z.object({ id: idOf('order') });
const aShipment = z.object({ id: idOf('shipment') });

export const shippingRoutes = defineRoutes({
  countShippingWork: {
    method: 'GET',
    path: '/admin/orders/waiting',
    summary: 'How many orders and receiving differences wait for the supplier',
    access: 'supplier',
    input: nothing,
    output: z.object({ toConfirm: z.int(), toShip: z.int(), differences: z.int() }),
  },
  listSupplierOrders: {
    method: 'GET',
    path: '/admin/orders',
    summary: "Every client's orders: open ones by delivery date, the others newest first",
    access: 'supplier',
    input: acrossClients.extend({
      view: z.enum(supplierOrderViews).default('open'),
      search: search.describe("An order's number, or part of a model, GTIN or client"),
    }),
    output: pageOf(supplierOrder),
  },
  confirmOrder: {
    method: 'POST',
    path: '/admin/orders/:id/confirm',
    summary: 'Confirm an order',
    access: 'supplier',
    input: anOrder.extend({
      deliveryDate: day.optional().describe('Refuses if the clinic has since asked for another'),
    }),
    output: nothing,
  },
  cancelUnshipped: {
    method: 'POST',
    path: '/admin/orders/:id/cancel',
    summary: 'Cancel an order, or the part of it that has not shipped',
    access: 'supplier',
    input: anOrder,
    output: nothing,
  },
  deliverOrder: {
    method: 'POST',
    path: '/admin/orders/:id/deliver',
    summary: "Mark an order's units in transit as delivered",
    access: 'supplier',
    input: anOrder,
    output: nothing,
  },
  shipLabels: {
    method: 'POST',
    path: '/admin/shipments',
    summary: 'Ship units by their labels, for all or part of an order or for none',
    access: 'supplier',
    maxBodyBytes: 1_000_000,
    input: z.object({
      clientId: idOf('client'),
      warehouse: text(100).describe('Its name; a new one creates it'),
      orderId: idOf('order').optional(),
      document: text(60).describe("The supplier's dispatch document. A client's units under one make one shipment."),
      labels: z
        .array(z.object({ code: scannedCode, qty: z.int().min(1).max(MAX_LOT_QTY).default(1) }))
        .min(1)
        .max(MAX_SHIPPED_LABELS),
    }),
    output: created,
  },
  listShipments: {
    method: 'GET',
    path: '/admin/shipments',
    summary: "Every client's shipments, newest first",
    access: 'supplier',
    input: acrossClients.extend({
      view: z.enum(['in_transit', 'all']).default('all'),
      search: search.describe('Part of a document'),
    }),
    output: pageOf(shipmentShape),
  },
  getShipment: {
    method: 'GET',
    path: '/admin/shipments/:id',
    summary: 'A shipment, and what became of each unit',
    access: 'supplier',
    input: aShipment,
    output: shipmentDetailShape,
  },
  deliverShipment: {
    method: 'POST',
    path: '/admin/shipments/:id/deliver',
    summary: "Mark a shipment's units in transit as delivered",
    access: 'supplier',
    input: aShipment,
    output: nothing,
  },
  cancelShipment: {
    method: 'POST',
    path: '/admin/shipments/:id/cancel',
    summary: "Take back a shipment's units in transit; their orders wait again",
    access: 'supplier',
    input: aShipment,
    output: nothing,
  },
  listReceivingDifferences: {
    method: 'GET',
    path: '/admin/receiving-differences',
    summary: 'Short, damaged and unexpected units that clinics reported, newest first',
    access: 'supplier',
    input: acrossClients.extend({ view: z.enum(['to_review', 'all']).default('to_review') }),
    output: pageOf(receivingDifference),
  },
  reviewReceivingDifference: {
    method: 'POST',
    path: '/admin/receiving-differences/:id/review',
    summary: 'Mark a receiving difference as dealt with',
    access: 'supplier',
    input: z.object({ id: idOf('receiving_difference') }),
    output: nothing,
  },
});

export const shippingRefusals = defineRefusals({
  labels_refused: {
    status: 422,
    es: 'No se ha enviado nada. Revise estas etiquetas.',
    pt: 'Nada foi enviado. Reveja estes rótulos.',
  },
  order_changed: {
    status: 409,
    es: 'El pedido se ha cancelado o tiene otra fecha. Revíselo.',
    pt: 'A encomenda foi cancelada ou tem outra data. Reveja-a.',
  },
  nothing_to_ship: {
    status: 409,
    es: 'Ya no queda nada por enviar en este pedido',
    pt: 'Já não falta enviar nada nesta encomenda',
  },
});
