import { orderOrigins, orderStatuses, permissions } from '@iol/domain';
import * as z from 'zod';
import { created, day, idOf } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { postalAddressShape, productShape } from '../shapes';
import { planRoleField } from './plans';
import { calendarRange } from './surgeries';

export const MAX_ORDER_QTY = 99;

export const orderShape = z.object({
  id: z.guid(),
  number: z.int(),
  surgeryId: z.guid().nullable(),
  product: productShape,
  injector: productShape.nullable(),
  qty: z.int(),
  deliveryDate: day,
  address: postalAddressShape.nullable().describe('Null while a restock waits for a shipping address'),
  status: z.enum(orderStatuses),
  origin: z.enum(orderOrigins),
});
export type Order = z.infer<typeof orderShape>;

export const orderRoutes = defineRoutes({
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary: 'Orders by requested delivery date',
    access: permissions.surgeries,
    input: calendarRange,
    output: z.object({ items: z.array(orderShape) }),
  },
  requestLens: {
    method: 'POST',
    path: '/orders',
    summary: "Order a lens for a surgery's plan, or for the shelf",
    access: permissions.surgeries,
    input: z.object({
      id: z.guid().optional().describe('For a draft made offline'),
      surgeryId: idOf('surgery').optional(),
      planRole: planRoleField,
      productId: idOf('lens_product'),
      injectorProductId: idOf('injector_product').optional(),
      qty: z.int().min(1).max(MAX_ORDER_QTY).default(1),
      deliveryDate: day.optional().describe("By default the surgery's day, or after the restock lead time"),
      addressId: idOf('address').optional().describe('By default the default shipping address'),
    }),
    output: created,
  },
});

export const orderRefusals = defineRefusals({
  product_retired: {
    status: 409,
    es: 'Este producto ya no está en el catálogo',
    pt: 'Este produto já não consta do catálogo',
  },
  shipping_address_required: {
    status: 409,
    es: 'Añada una dirección de entrega',
    pt: 'Adicione uma morada de entrega',
  },
  injector_incompatible: {
    status: 422,
    es: 'El inyector no es compatible con esta lente',
    pt: 'O injetor não é compatível com esta lente',
  },
  delivery_date_past: { status: 422, es: 'La fecha de entrega ya ha pasado', pt: 'A data de entrega já passou' },
});
