import { overridableReasons, permissions } from '@iol/domain';
import * as z from 'zod';
import { idOf, instant } from '../fields';
import { defineRoutes } from '../route';
import { deviceShape, postalAddressShape } from '../shapes';
import { orderShape } from './orders';
import { surgeryHeadingShape } from './surgeries';

const noteParties = z.object({
  supplierName: z.string(),
  clientName: z.string(),
  clientTaxId: z.string(),
  shippingAddress: postalAddressShape.nullable(),
  billingAddress: postalAddressShape.nullable(),
});
export type NoteParties = z.infer<typeof noteParties>;

const deliveryNote = z.object({
  id: z.guid(),
  number: z.string(),
  createdAt: instant,
  parties: noteParties.describe('As they were when the note was raised'),
  lines: z.array(deviceShape.extend({ stockItemId: z.guid() })),
  surgery: surgeryHeadingShape.nullable(),
  surgeonName: z.string().nullable(),
  scannedByName: z.string().nullable(),
  overrides: z.array(z.enum(overridableReasons)),
  overrideReason: z.string().nullable(),
  restock: orderShape.pick({ id: true, status: true, deliveryDate: true, address: true }).nullable(),
});
export type DeliveryNote = z.infer<typeof deliveryNote>;

export const deliveryNoteRoutes = defineRoutes({
  getDeliveryNote: {
    method: 'GET',
    path: '/delivery-notes/:id',
    summary: 'A delivery note',
    access: permissions.implants,
    input: z.object({ id: idOf('delivery_note') }),
    output: deliveryNote,
  },
});
