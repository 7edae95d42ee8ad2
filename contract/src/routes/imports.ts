import { importKinds, MAX_IMPORT_BYTES } from '@iol/domain';
import * as z from 'zod';
import { day, text } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { spreadsheetTypes } from './exports';
import { issuedInvoiceShape } from './invoices';

export const stockRow = z.object({
  client: z.string(),
  warehouse: text(100),
  gtin: z.string(),
  serial: text(60).optional(),
  lot: text(60).optional(),
  expiry: day,
  qty: z.int().optional(),
  document: text(60).optional(),
  order: z.int32().optional(),
});
export type StockRow = z.infer<typeof stockRow>;

const { description, qty, unitPrice, taxRate, deliveryNotes } = issuedInvoiceShape.shape.lines.element.shape;

export const invoiceRow = issuedInvoiceShape
  .pick({ number: true, type: true, issuedAt: true, dueAt: true, currency: true, status: true, total: true })
  .extend({ client: z.string(), description, qty, unitPrice, taxRate, deliveryNote: deliveryNotes });
export type InvoiceRow = z.infer<typeof invoiceRow>;

const kind = z.enum(importKinds);

export const importRoutes = defineRoutes({
  importFile: {
    method: 'POST',
    path: '/admin/imports/:kind',
    summary: 'Import a CSV or XLSX file, or an XML invoice, whole or not at all',
    access: 'supplier',
    upload: true,
    maxBodyBytes: MAX_IMPORT_BYTES,
    input: z.object({
      kind,
      dryRun: text(10)
        .pipe(z.stringbool())
        .optional()
        .describe('`true` answers as the import would, and stores nothing'),
      client: text(40).optional().describe("The code of an XML invoice's client"),
      run: z.guid().toLowerCase().optional().describe('An id of your choosing, under which to report progress'),
    }),
    output: z.object({
      created: z.int(),
      updated: z.int(),
      unchanged: z.int(),
      ignoredColumns: z.array(z.string()).optional().describe('Headings that this kind does not know'),
      sample: z
        .array(z.object({ row: z.int(), values: z.record(z.string(), z.unknown()) }))
        .optional()
        .describe('In a dry run, the first rows as they were understood'),
    }),
  },
  getImportProgress: {
    method: 'GET',
    path: '/admin/import-runs/:run',
    summary: 'How far an import has come; null before it starts and once it ends',
    access: 'supplier',
    input: z.object({ run: z.guid().toLowerCase() }),
    output: z.object({
      progress: z.object({ stage: z.enum(['waiting', 'reading', 'storing']), percent: z.int() }).nullable(),
    }),
  },
  getImportTemplate: {
    method: 'GET',
    path: '/admin/imports/:kind/template',
    summary: "An empty file with a kind's headings, in the caller's language",
    access: 'supplier',
    input: z.object({ kind, format: z.enum(['xlsx', 'csv']).default('xlsx') }),
    output: { mediaType: spreadsheetTypes.xlsx },
  },
});

export const importRefusals = defineRefusals({
  import_refused: {
    status: 422,
    es: 'El archivo tiene errores. No se ha importado nada.',
    pt: 'O ficheiro tem erros. Nada foi importado.',
  },
});
