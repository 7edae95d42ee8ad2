import {
  countDifferenceKinds,
  MAX_CODE_LENGTH,
  MAX_COUNT_BOXES,
  permissions,
  unitStatuses,
  type CountDifference,
  type CountScan,
} from '@iol/domain';
import * as z from 'zod';
import { after, created, idOf, instant, nothing, pageOf, pdfFile, text } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { opticsShape, unitShape } from '../shapes';
import { repStockRoutes } from './rep-stock';

export const MAX_SCANS_A_BATCH = 500;
const MAX_COUNTED_QTY = 5000;

const theCount = z.object({ id: idOf('stock_count') });

export const countScanShape = z.object({
  box: text(100).describe('`GTIN serial SERIAL`, or `GTIN lot LOT` for units with no serial'),
  code: z
    .string()
    .min(1)
    .max(MAX_CODE_LENGTH)
    .regex(/^[^\0\ud800-\udfff]*$/u),
  qty: z.int().min(0).max(MAX_COUNTED_QTY).describe('Zero undoes the scan'),
  changedAt: instant.describe('Of two scans of one box, the later one stands'),
}) satisfies z.ZodType<CountScan>;

const difference = unitShape.pick({ gtin: true, serial: true, lot: true }).extend({
  key: z.string(),
  kind: z.enum(countDifferenceKinds),
  qty: z.int(),
  product: opticsShape.nullable(),
  status: z.enum(unitStatuses).nullable(),
  otherWarehouse: z.string().nullable(),
}) satisfies z.ZodType<CountDifference>;

const totals = z.object({ expected: z.int(), counted: z.int() });

const countHeading = z.object({
  id: z.guid(),
  warehouseId: z.guid(),
  warehouseName: z.string(),
  models: z.array(z.string()),
  status: z.enum(['open', 'closed', 'abandoned']),
  startedAt: instant,
  startedByName: z.string(),
});
export type CountHeading = z.infer<typeof countHeading>;

const countSheet = countHeading.extend({
  products: z.array(
    opticsShape.extend({
      gtin: z.string(),
      boxes: z.array(
        unitShape.pick({ id: true, serial: true, lot: true, expiry: true, status: true }).extend({ qty: z.int() }),
      ),
    }),
  ),
});
export type CountSheet = z.infer<typeof countSheet>;

const countReport = countHeading.extend({
  ...totals.shape,
  closedAt: instant,
  closedByName: z.string(),
  differences: z.array(difference.extend({ comment: z.string().nullable().describe('Null when nothing was booked') })),
});
export type CountReport = z.infer<typeof countReport>;

export const countAdjustmentShape = repStockRoutes.adjustStock.input.pick({ comment: true }).extend({
  lines: z.array(z.object({ key: text(200), qty: z.int().min(1) })).max(MAX_COUNT_BOXES),
});
export type CountAdjustment = z.infer<typeof countAdjustmentShape>;

export const countRoutes = defineRoutes({
  listCounts: {
    method: 'GET',
    path: '/counts',
    summary: 'Counts, the latest first. The clinic sees the closed ones.',
    access: permissions.inventory,
    input: z.object({ after }),
    output: pageOf(countHeading),
  },
  startCount: {
    method: 'POST',
    path: '/counts',
    summary: 'Start counting a warehouse, or some of its models',
    access: permissions.repStock,
    input: z.object({ warehouseId: idOf('warehouse'), models: z.array(text(200)).max(200).default([]) }),
    output: created,
    status: 201,
  },
  getCountSheet: {
    method: 'GET',
    path: '/counts/:id/sheet',
    summary: 'The boxes that an open count expects now',
    access: permissions.repStock,
    input: theCount,
    output: countSheet,
  },
  listCountScans: {
    method: 'GET',
    path: '/counts/:id/scans',
    summary: "A count's scans, the oldest first",
    access: permissions.repStock,
    input: theCount,
    output: z.object({ items: z.array(countScanShape) }),
  },
  saveCountScans: {
    method: 'POST',
    path: '/counts/:id/scans',
    summary: 'Add, change or undo scans. Batches may be repeated and may arrive in any order.',
    access: permissions.repStock,
    input: theCount.extend({ scans: z.array(countScanShape).min(1).max(MAX_SCANS_A_BATCH) }),
    output: nothing,
  },
  getCountReview: {
    method: 'GET',
    path: '/counts/:id/review',
    summary: 'How the scans differ from the records as they are now',
    access: permissions.repStock,
    input: theCount,
    output: totals.extend({ differences: z.array(difference) }),
  },
  closeCount: {
    method: 'POST',
    path: '/counts/:id/close',
    summary: 'Book those of the given differences that still hold, and report them all',
    access: permissions.repStock,
    input: theCount.extend({ adjustments: z.array(countAdjustmentShape).max(1000) }),
    output: nothing,
    maxBodyBytes: 4_000_000,
  },
  abandonCount: {
    method: 'POST',
    path: '/counts/:id/abandon',
    summary: 'End a count and book nothing',
    access: permissions.repStock,
    input: theCount,
    output: nothing,
  },
  getCountReport: {
    method: 'GET',
    path: '/counts/:id/report',
    summary: 'What a closed count found and booked',
    access: permissions.inventory,
    input: theCount,
    output: countReport,
  },
  getCountPdf: {
    method: 'GET',
    path: '/counts/:id/pdf',
    summary: "A closed count's report, to print",
    access: permissions.inventory,
    input: theCount,
    output: pdfFile,
  },
});

export const countRefusals = defineRefusals({
  count_already_open: {
    status: 409,
    es: 'Ese almacén ya tiene un recuento en curso. Continúelo o abandónelo.',
    pt: 'Esse armazém já tem uma contagem em curso. Continue-a ou abandone-a.',
  },
  count_ended: { status: 409, es: 'Este recuento ya ha terminado', pt: 'Esta contagem já terminou' },
  count_full: {
    status: 409,
    es: `Un recuento admite hasta ${MAX_COUNT_BOXES} códigos. Divídalo por modelos.`,
    pt: `Uma contagem admite até ${MAX_COUNT_BOXES} códigos. Divida-a por modelos.`,
  },
});
