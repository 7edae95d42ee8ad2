import { orderOrigins, orderStatuses, permissions } from '@iol/domain';
import * as z from 'zod';
import { after, created, day, idOf, nothing, pageOf } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { postalAddressShape, productShape } from '../shapes';
import { lensChoice } from './plans';
import { calendarRange, surgeryHeadingShape } from './surgeries';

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

const listedOrder = orderShape.extend({ surgery: surgeryHeadingShape.nullable() });
export type ListedOrder = z.infer<typeof listedOrder>;

export const orderRoutes = defineRoutes({
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary: 'Orders by requested delivery date',
    access: permissions.surgeries,
    input: calendarRange.safeExtend({ after }),
    output: pageOf(listedOrder),
  },
  requestLens: {
    method: 'POST',
    path: '/orders',
    summary: "Order a lens for a surgery's plan, or for the shelf",
    access: permissions.surgeries,
    input: lensChoice.extend({
      id: z.guid().optional().describe('For a draft made offline'),
      surgeryId: idOf('surgery').optional(),
      injectorProductId: idOf('injector_product').optional(),
      qty: z.int().min(1).max(MAX_ORDER_QTY).default(1),
      deliveryDate: day.optional().describe("By default the surgery's day, or after the restock lead time"),
      addressId: idOf('address').optional().describe('By default the default shipping address'),
    }),
    output: created,
  },
  cancelOrder: {
    method: 'POST',
    path: '/orders/:id/cancel',
    summary: 'Cancel an order that has not shipped; its lens stays in the plan',
    access: permissions.surgeries,
    input: z.object({ id: idOf('order') }),
    output: nothing,
  },
});

export const orderRefusals = defineRefusals({
  order_shipped: {
    status: 409,
    es: 'El pedido ya ha salido y no se puede cancelar. Podrá devolverlo al recibirlo.',
    pt: 'A encomenda já foi expedida e não pode ser cancelada. Poderá devolvê-la quando a receber.',
  },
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
