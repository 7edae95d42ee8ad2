import { stockEventTypes, unitStatuses } from '@iol/domain';
import * as z from 'zod';
import { acrossClients, day, idOf, instant, nothing, ofClient, optionalText, pageOf, text } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { unitShape } from '../shapes';

export const clientUnitShape = unitShape.extend({ ...ofClient, saleable: z.boolean(), updatedAt: instant });
export type ClientUnit = z.infer<typeof clientUnitShape>;

export const stockAlerts = ['expiring', 'expired', 'recalled', 'lot_unknown'] as const;
export type StockAlert = (typeof stockAlerts)[number];

const tracedEvent = z.object({
  id: z.string(),
  type: z.enum(stockEventTypes),
  status: z.enum(unitStatuses),
  clientName: z.string(),
  at: instant,
  actorName: z.string(),
  note: z.string().nullable(),
  fromWarehouse: z.string().nullable(),
  toWarehouse: z.string().nullable(),
});
export type TracedEvent = z.infer<typeof tracedEvent>;

const tracedNote = z.object({
  id: z.guid(),
  number: z.string(),
  voidedAt: instant.nullable(),
  invoiceNumber: z.string().nullable(),
});
export type TracedNote = z.infer<typeof tracedNote>;

export const stockRoutes = defineRoutes({
  listStock: {
    method: 'GET',
    path: '/admin/stock',
    summary: "Every client's units, the earliest expiry first",
    access: 'supplier',
    input: acrossClients.extend({
      model: text(200).optional(),
      status: z.enum(unitStatuses).optional().describe('By default in stock or reserved, and any for a search'),
      alert: z.enum(stockAlerts).optional().describe('`lot_unknown`: under a recall by lot until its lot is filled in'),
      search: text(100).optional().describe('The start of a serial or lot, in any case'),
    }),
    output: pageOf(
      clientUnitShape.extend({
        qty: z.int().describe('A unit with no serial stands for all of its lot with that warehouse and status'),
      }),
    ).extend({ today: day }),
  },
  listStockModels: {
    method: 'GET',
    path: '/admin/stock/models',
    summary: 'The models that stock can be filtered by',
    access: 'supplier',
    input: nothing,
    output: z.object({ items: z.array(z.string()) }),
  },
  countExpiringStock: {
    method: 'GET',
    path: '/admin/stock/summary',
    summary: "How many units on clients' shelves expire soon, and how many have expired",
    access: 'supplier',
    input: nothing,
    output: z.object({ expiring: z.int(), expired: z.int() }),
  },
  traceUnit: {
    method: 'GET',
    path: '/admin/stock/:id',
    summary: 'A unit, with its delivery notes and its history at every client, the latest first',
    access: 'supplier',
    input: z.object({ id: idOf('stock_item') }),
    output: clientUnitShape.extend({ today: day, history: z.array(tracedEvent), deliveryNotes: z.array(tracedNote) }),
  },
  correctUnit: {
    method: 'POST',
    path: '/admin/stock/:id/correct',
    summary: "Correct a unit's lot or expiry, as an event in its history",
    access: 'supplier',
    input: z.object({
      id: idOf('stock_item'),
      lot: optionalText(60).optional().describe('Empty when it is not known'),
      expiry: day.optional(),
      reason: text(200),
      wholeLot: z
        .boolean()
        .default(false)
        .describe("For a unit with no serial: also the client's others of that product, lot and expiry"),
    }),
    output: z.object({ count: z.int() }),
  },
});

export const stockRefusals = defineRefusals({
  nothing_corrected: {
    status: 409,
    es: 'El lote y la caducidad son los que ya constan',
    pt: 'O lote e a validade são os que já estão registados',
  },
  lot_required: {
    status: 409,
    es: 'Una unidad sin número de serie necesita un lote',
    pt: 'Uma unidade sem número de série precisa de um lote',
  },
});
