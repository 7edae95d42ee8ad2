import { overridableReasons, permissions } from '@iol/domain';
import * as z from 'zod';
import { after, day, idOf, instant, nothing, pageOf, pdfFile, text } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { deviceShape, postalAddressShape } from '../shapes';
import { invoiceHeadingShape } from './invoices';
import { orderShape } from './orders';
import { surgeryHeadingShape } from './surgeries';

export const MAX_NOTES_AT_ONCE = 2000;

const noteParties = z.object({
  supplierName: z.string(),
  clientName: z.string(),
  clientTaxId: z.string(),
  shippingAddress: postalAddressShape.nullable(),
  billingAddress: postalAddressShape.nullable(),
});
export type NoteParties = z.infer<typeof noteParties>;

const noteHeading = z.object({
  id: z.guid(),
  number: z.string(),
  createdAt: instant,
  voidedAt: instant.nullable(),
  implantId: z.guid().nullable().describe('Null on a note that bills a loss'),
  purchaseOrder: z.string().nullable().describe("The client's own number"),
  isInvoiced: z.boolean(),
  lines: z.array(deviceShape.extend({ stockItemId: z.guid() })),
});
export type NoteHeading = z.infer<typeof noteHeading>;

const deliveryNote = noteHeading.extend({
  parties: noteParties.describe('As they were when the note was raised'),
  surgery: surgeryHeadingShape.nullable(),
  surgeonName: z.string().nullable(),
  scannedByName: z.string().nullable(),
  overrides: z.array(z.enum(overridableReasons)),
  overrideReason: z.string().nullable(),
  restock: orderShape.pick({ id: true, status: true, deliveryDate: true, address: true }).nullable(),
  invoices: z
    .array(invoiceHeadingShape)
    .describe('The invoices and credit notes that name it, newest first; empty for one who may not see invoices'),
});
export type DeliveryNote = z.infer<typeof deliveryNote>;

export const purchaseOrderShape = z.object({ purchaseOrder: text(40) });

const aNote = { method: 'GET', access: permissions.implants, input: z.object({ id: idOf('delivery_note') }) } as const;

export const deliveryNoteRoutes = defineRoutes({
  listDeliveryNotes: {
    method: 'GET',
    path: '/delivery-notes',
    summary: "A month's delivery notes, newest first",
    access: permissions.implants,
    input: z.object({
      month: day.describe("Any of its days, in the client's time zone"),
      state: z.enum(['uninvoiced', 'invoiced']).optional().describe('`uninvoiced` leaves out void notes'),
      after,
    }),
    output: pageOf(noteHeading).extend({
      idsWithoutOrder: z
        .array(z.guid())
        .describe(`On the first page: up to ${MAX_NOTES_AT_ONCE} of all the matches that still lack a purchase order`),
    }),
  },
  getDeliveryNote: { ...aNote, path: '/delivery-notes/:id', summary: 'A delivery note', output: deliveryNote },
  getDeliveryNotePdf: {
    ...aNote,
    path: '/delivery-notes/:id/pdf',
    summary: 'A delivery note with no prices and no patient data',
    output: pdfFile,
  },
  setPurchaseOrder: {
    method: 'POST',
    path: '/delivery-notes/purchase-order',
    summary: "Put the client's purchase order number on notes, or remove it with null: all of them or none",
    access: permissions.purchaseOrders,
    maxBodyBytes: MAX_NOTES_AT_ONCE * 50,
    input: z.object({
      noteIds: z.array(idOf('delivery_note')).min(1).max(MAX_NOTES_AT_ONCE),
      purchaseOrder: purchaseOrderShape.shape.purchaseOrder.nullable(),
    }),
    output: nothing,
  },
});

export const deliveryNoteRefusals = defineRefusals({
  order_on_void_note: {
    status: 409,
    es: 'No se puede cambiar el pedido de compra de un albarán anulado',
    pt: 'Não é possível alterar a nota de encomenda de um registo anulado',
  },
});
