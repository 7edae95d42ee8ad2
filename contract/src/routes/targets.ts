import { MAX_TARGET, permissions } from '@iol/domain';
import * as z from 'zod';
import { saying } from '../field-errors';
import { day, decimal, idOf, nothing, text } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { postalAddressShape } from '../shapes';

export const MAX_MISSING_LINES = 5000;

const powerLevel = z.object({
  model: z.string(),
  dioptre: decimal,
  cylinder: decimal.nullable(),
  productId: z.guid().nullable().describe('What an order asks for. Null once the power is retired'),
  available: z.int().describe('On the shelf, and not reserved, expired or recalled'),
  coming: z.int().describe('Ordered or in transit, less the units that surgeries wait for'),
  target: z.int().describe('Zero when there is none, or the power is retired'),
});
export type PowerLevel = z.infer<typeof powerLevel>;

export const targetRoutes = defineRoutes({
  listPowerLevels: {
    method: 'GET',
    path: '/targets',
    summary: 'Units against targets, for each model and cylinder that the client holds, awaits or has targets for',
    access: permissions.inventory,
    input: nothing,
    output: z.object({
      items: z.array(powerLevel),
      deliveryDate: day.describe('Of what is ordered today'),
      address: postalAddressShape.nullable(),
    }),
  },
  setTargets: {
    method: 'PUT',
    path: '/targets',
    summary: "Give one target to a range of a model's powers",
    access: permissions.editTargets,
    input: z
      .object({
        model: text(200),
        cylinder: decimal.nullish().describe('Every cylinder when absent'),
        from: decimal,
        to: decimal,
        units: z.int().min(0).max(MAX_TARGET).describe('Zero removes the targets'),
      })
      .refine(
        ({ from, to }) => Number(from) <= Number(to),
        saying({ es: 'No puede ser menor que la primera', pt: 'Não pode ser inferior à primeira' }, 'to'),
      ),
    output: nothing,
  },
  orderMissing: {
    method: 'POST',
    path: '/targets/orders',
    summary: 'Order each line, up to what its power still lacks after open orders and shipments',
    access: permissions.editTargets,
    maxBodyBytes: 512 * 1024,
    input: z.object({
      lines: z
        .array(z.object({ productId: idOf('product'), qty: z.int().min(1).max(MAX_TARGET) }))
        .min(1)
        .max(MAX_MISSING_LINES),
    }),
    output: z.object({ orders: z.int(), units: z.int() }),
  },
});

export const targetRefusals = defineRefusals({
  no_powers_in_range: {
    status: 422,
    es: 'El catálogo no tiene ese modelo en esas potencias',
    pt: 'O catálogo não tem esse modelo nessas potências',
  },
});
