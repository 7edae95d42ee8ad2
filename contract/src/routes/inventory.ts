import { MAX_CODE_LENGTH, permissions, productKinds, stockEventTypes, unitStatuses } from '@iol/domain';
import * as z from 'zod';
import { after, decimal, idOf, instant, nothing, pageOf, text } from '../fields';
import { defineRoutes } from '../route';
import { unitShape } from '../shapes';
import { spreadsheetTypes } from './exports';

// Marks that are zero are left out, which halves the tree.
const counts = z.object({
  count: z.int().describe('Usable units: in stock or reserved, and neither expired nor recalled'),
  expiring: z.int().optional().describe('Those of `count` that expire soon'),
  expired: z.int().optional(),
  recalled: z.int().optional(),
  pendingReturn: z.int().optional(),
});
export type StockCounts = z.infer<typeof counts>;

const power = counts.extend({ productId: z.guid(), dioptre: decimal.nullable(), cylinder: decimal.nullable() });
const model = counts.extend({
  model: z.string(),
  powers: z.array(power).describe('An injector has one, with no dioptre'),
});
const category = counts.extend({ kind: z.enum(productKinds), models: z.array(model) });
const warehouse = counts.extend({ id: z.guid(), name: z.string(), categories: z.array(category) });
const inventory = counts.extend({ warehouses: z.array(warehouse) });
export type Inventory = z.infer<typeof inventory>;

export const stockEntry = unitShape.extend({
  qty: z.int().describe('A unit with no serial stands for all of its lot with that warehouse and status'),
});
export type StockEntry = z.infer<typeof stockEntry>;

const unitEvent = z.object({
  type: z.enum(stockEventTypes),
  status: z.enum(unitStatuses),
  fromWarehouse: z.string().nullable(),
  toWarehouse: z.string().nullable(),
  actorName: z.string(),
  at: instant,
  comment: z.string().nullable().describe("The rep's, on an adjustment or a transfer"),
});
export type UnitEvent = z.infer<typeof unitEvent>;

export const inventoryRoutes = defineRoutes({
  getInventory: {
    method: 'GET',
    path: '/inventory',
    summary: "The tree's counts, down to the dioptre",
    access: permissions.inventory,
    input: nothing,
    output: inventory,
  },
  listUnitsOfPower: {
    method: 'GET',
    path: '/inventory/units',
    summary: "A warehouse's units with that product's model and power, the earliest expiry first",
    access: permissions.inventory,
    input: z.object({ warehouseId: idOf('warehouse'), productId: idOf('product'), after }),
    output: pageOf(stockEntry),
  },
  listMissingOrDamaged: {
    method: 'GET',
    path: '/inventory/missing-or-damaged',
    summary: 'The units that are recorded as missing or damaged',
    access: permissions.inventory,
    input: z.object({ after }),
    output: pageOf(stockEntry),
  },
  searchInventory: {
    method: 'POST',
    path: '/inventory/search',
    summary: 'Units in any status whose serial or lot starts with the text, in any case',
    access: permissions.inventory,
    readOnly: true,
    input: z.object({ text: text(MAX_CODE_LENGTH), after }),
    output: pageOf(stockEntry),
  },
  exportInventory: {
    method: 'GET',
    path: '/inventory/export.xlsx',
    summary: "The units in the client's warehouses, for Excel, in the caller's language",
    access: permissions.inventory,
    longRead: true,
    input: nothing,
    output: { mediaType: spreadsheetTypes.xlsx },
  },
  getUnit: {
    method: 'GET',
    path: '/inventory/units/:id',
    summary: 'A unit, with its history at this client, the latest event first',
    access: permissions.inventory,
    input: z.object({ id: idOf('stock_item') }),
    output: stockEntry.extend({ history: z.array(unitEvent) }),
  },
});
