import { noteBillingStates } from '@iol/domain';
import * as z from 'zod';
import {
  acrossClients,
  created,
  day,
  idOf,
  instant,
  nothing,
  ofClient,
  optionalText,
  pageOf,
  pdfFile,
  text,
} from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { deviceShape } from '../shapes';
import { invoiceFilterShape, invoiceHeadingShape, invoiceShape, issuedInvoiceShape } from './invoices';

export const MAX_INVOICE_PDF_MEGABYTES = 20;

const anInvoice = z.object({ id: idOf('invoice') });
const { status, type, number } = invoiceFilterShape.shape;

const billingNote = z.object({
  id: z.guid(),
  number: z.string(),
  ...ofClient,
  createdAt: instant,
  purchaseOrder: z.string().nullable().describe("The client's own number"),
  state: z.enum(noteBillingStates).describe('`awaiting_credit` is void, but still on an invoice'),
  lines: z.array(deviceShape),
  invoice: invoiceHeadingShape.pick({ id: true, number: true, issuedAt: true }).nullable(),
});
export type BillingNote = z.infer<typeof billingNote>;

export const billingRoutes = defineRoutes({
  listIssuedInvoices: {
    method: 'GET',
    path: '/admin/invoices',
    summary: "Every client's invoices and credit notes, newest first",
    access: 'supplier',
    input: acrossClients.extend({ from: day.optional(), to: day.optional(), status, type, number }),
    output: pageOf(invoiceHeadingShape.extend({ ...ofClient, hasOriginalPdf: z.boolean() })),
  },
  publishInvoice: {
    method: 'POST',
    path: '/admin/invoices',
    summary: 'Publish a new invoice. An import also updates known ones.',
    access: 'supplier',
    input: issuedInvoiceShape,
    output: created,
  },
  getIssuedInvoice: {
    method: 'GET',
    path: '/admin/invoices/:id',
    summary: "Any client's invoice",
    access: 'supplier',
    input: anInvoice,
    output: invoiceShape.extend(ofClient),
  },
  withdrawInvoice: {
    method: 'DELETE',
    path: '/admin/invoices/:id',
    summary: 'Remove an invoice that was published by mistake, and free its delivery notes',
    access: 'supplier',
    input: anInvoice,
    output: z.object({ number: z.string() }),
  },
  getIssuedInvoicePdf: {
    method: 'GET',
    path: '/admin/invoices/:id/pdf',
    summary: 'The PDF that the client gets',
    access: 'supplier',
    input: anInvoice,
    output: pdfFile,
  },
  attachInvoicePdf: {
    method: 'PUT',
    path: '/admin/invoices/:id/pdf',
    summary: `Attach or replace the original PDF, of up to ${MAX_INVOICE_PDF_MEGABYTES} MB`,
    access: 'supplier',
    upload: true,
    maxBodyBytes: MAX_INVOICE_PDF_MEGABYTES * 2 ** 20,
    input: anInvoice,
    output: nothing,
  },
  markInvoicePaid: {
    method: 'PUT',
    path: '/admin/invoices/:id/payment',
    summary: 'Mark an invoice paid',
    access: 'supplier',
    input: anInvoice,
    output: nothing,
  },
  markInvoiceUnpaid: {
    method: 'DELETE',
    path: '/admin/invoices/:id/payment',
    summary: 'Make an invoice open again, or overdue if its due date has passed',
    access: 'supplier',
    input: anInvoice,
    output: nothing,
  },
  linkNotes: {
    method: 'POST',
    path: '/admin/invoices/:id/delivery-notes',
    summary: 'Link delivery notes to a line. A note is invoiced once; on a credit note, the link frees it.',
    access: 'supplier',
    input: anInvoice.extend({
      line: z.int32().min(0).describe('Counted from 0'),
      deliveryNotes: z.array(text(30).toUpperCase()).min(1).max(1000).describe('Their numbers'),
    }),
    output: nothing,
  },
  unlinkNote: {
    method: 'DELETE',
    path: '/admin/invoices/:id/delivery-notes/:number',
    summary: 'Take a delivery note off every line of an invoice',
    access: 'supplier',
    input: anInvoice.extend({ number: text(30).toUpperCase() }),
    output: nothing,
  },
  listBillingNotes: {
    method: 'GET',
    path: '/admin/delivery-notes',
    summary: "Every client's delivery notes, newest first, with the invoice that bills each",
    access: 'supplier',
    input: acrossClients.extend({
      state: z.enum(noteBillingStates).optional(),
      search: optionalText(60)
        .optional()
        .describe('The start of the number, its place in the year, or part of the purchase order'),
    }),
    output: pageOf(billingNote),
  },
  countNotesToBill: {
    method: 'GET',
    path: '/admin/delivery-notes/waiting',
    summary: 'How many delivery notes wait for an invoice, and how many void ones for a credit',
    access: 'supplier',
    input: nothing,
    output: z.object({ uninvoiced: z.int(), awaitingCredit: z.int() }),
  },
});

export const billingRefusals = defineRefusals({
  invoice_refused: { status: 422, es: 'No se ha guardado ningún cambio', pt: 'Nenhuma alteração foi guardada' },
  invoice_exists: {
    status: 409,
    es: 'Este cliente ya tiene una factura con ese número en ese año',
    pt: 'Este cliente já tem uma fatura com esse número nesse ano',
  },
  not_a_pdf: { status: 422, es: 'El archivo no es un PDF completo', pt: 'O ficheiro não é um PDF completo' },
});
