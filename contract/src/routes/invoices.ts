import {
  checkInvoiceRange,
  invoiceRelations,
  invoiceStatuses,
  invoiceTypes,
  MAX_INVOICE_MONTHS,
  permissions,
  RECENT_INVOICE_DAYS,
  type IssuedInvoice,
} from '@iol/domain';
import * as z from 'zod';
import { saying } from '../field-errors';
import { after, day, decimal, idOf, nothing, optionalText, pageOf, pdfFile, text } from '../fields';
import { defineRoutes } from '../route';

const NUMBER_MAX_LENGTH = 60;
const invoiceNumber = text(NUMBER_MAX_LENGTH);
// Whole cents, so that storing a total never rounds it.
const money = z.string().regex(/^-?\d{1,10}(\.\d\d?0{0,6})?$/);
const tax = z.object({ name: text(20), rate: decimal, base: decimal, amount: decimal });
const line = z.object({ description: text(2500), qty: decimal, unitPrice: decimal, taxRate: decimal });

/** What every way of publishing an invoice must give. */
export const issuedInvoiceShape = z.object({
  clientId: idOf('client'),
  number: invoiceNumber,
  type: z.enum(invoiceTypes),
  issuedAt: day,
  dueAt: day.nullable().default(null),
  status: z.enum(invoiceStatuses).nullable().default(null),
  replaces: invoiceNumber.nullable().default(null),
  corrects: invoiceNumber.nullable().default(null),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/),
  netTotal: money.nullable().default(null),
  taxes: z.array(tax).max(50).default([]),
  total: money,
  payable: money.nullable().default(null),
  lines: z
    .array(
      line.extend({ amount: decimal.nullable().default(null), deliveryNotes: z.array(text(30)).max(1000).default([]) }),
    )
    .min(1)
    .max(10_000),
}) satisfies z.ZodType<IssuedInvoice>;

const rangeProblems = {
  half_given: { es: 'Indique las dos fechas', pt: 'Indique as duas datas' },
  reversed: {
    es: 'La fecha inicial no puede ser posterior a la final',
    pt: 'A data inicial não pode ser posterior à final',
  },
  too_long: {
    es: `El periodo no puede superar los ${MAX_INVOICE_MONTHS} meses`,
    pt: `O período não pode exceder ${MAX_INVOICE_MONTHS} meses`,
  },
};

export const invoiceFilterShape = z
  .object({
    from: day.optional().describe(`With neither date, the last ${RECENT_INVOICE_DAYS} days`),
    to: day.optional().describe(`At most ${MAX_INVOICE_MONTHS} months after \`from\``),
    status: z.enum(invoiceStatuses).optional().describe('Leaves out replaced invoices'),
    type: z.enum(invoiceTypes).optional(),
    number: optionalText(NUMBER_MAX_LENGTH).optional().describe('Any part of it, in either case'),
    after,
  })
  .superRefine((filter, context) => {
    const problem = context.issues.length === 0 && checkInvoiceRange(filter);
    if (problem) context.addIssue({ code: 'custom', ...saying(rangeProblems[problem], 'to') });
  });
export type InvoiceFilter = z.infer<typeof invoiceFilterShape>;

export const invoiceHeadingShape = z.object({
  id: z.guid(),
  number: z.string(),
  type: z.enum(invoiceTypes),
  issuedAt: day,
  dueAt: day.nullable(),
  total: decimal.describe('Negative on a credit note'),
  currency: z.string(),
  status: z.enum(invoiceStatuses),
  isReplaced: z.boolean().describe('Another invoice took its place, so no sum counts it'),
});
export type InvoiceHeading = z.infer<typeof invoiceHeadingShape>;

export const invoiceShape = invoiceHeadingShape.extend({
  netTotal: decimal.nullable(),
  taxes: z.array(tax).describe('Empty when the issuer gave no breakdown'),
  payable: decimal.nullable(),
  lines: z.array(
    line.extend({
      amount: decimal.nullable(),
      deliveryNotes: z.array(z.object({ id: z.guid(), number: z.string(), isVoid: z.boolean() })),
    }),
  ),
  related: z.array(
    z.object({
      relation: z.enum(invoiceRelations),
      number: z.string(),
      id: z.guid().nullable().describe('Null when that invoice has not been published here'),
    }),
  ),
  hasOriginalPdf: z.boolean(),
});
export type Invoice = z.infer<typeof invoiceShape>;

export const invoiceRoutes = defineRoutes({
  listInvoices: {
    method: 'GET',
    path: '/invoices',
    summary: 'Invoices and credit notes, newest first, with the sums of all that match',
    access: permissions.invoices,
    input: invoiceFilterShape,
    output: pageOf(invoiceHeadingShape).extend({
      count: z.int(),
      sums: z.array(z.object({ currency: z.string(), total: decimal })),
    }),
  },
  countUnpaidInvoices: {
    method: 'GET',
    path: '/invoices/unpaid',
    summary: 'How many invoices of any date are open, and how many overdue',
    access: permissions.invoices,
    input: nothing,
    output: z.object({ open: z.int(), overdue: z.int() }),
  },
  getInvoice: {
    method: 'GET',
    path: '/invoices/:id',
    summary: 'An invoice with its lines, taxes and delivery notes',
    access: permissions.invoices,
    input: z.object({ id: idOf('invoice') }),
    output: invoiceShape,
  },
  getInvoicePdf: {
    method: 'GET',
    path: '/invoices/:id/pdf',
    summary: "The issuer's PDF, or else one marked as a copy",
    access: permissions.invoices,
    input: z.object({ id: idOf('invoice') }),
    output: pdfFile,
  },
});
