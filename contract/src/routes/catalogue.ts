import { permissions } from '@iol/domain';
import * as z from 'zod';
import { nothing } from '../fields';
import { defineRoutes } from '../route';
import { productShape } from '../shapes';

const catalogueEntry = productShape.extend({
  available: z.int().describe('Units on the shelf that are not reserved, expired or recalled'),
});
export type CatalogueEntry = z.infer<typeof catalogueEntry>;

export const catalogueRoutes = defineRoutes({
  listCatalogue: {
    method: 'GET',
    path: '/products',
    summary: 'The products that can be ordered',
    access: permissions.anyMember,
    input: nothing,
    output: z.object({
      items: z.array(catalogueEntry),
      leadDays: z.int().describe('How long an order for the shelf usually takes'),
    }),
  },
});
