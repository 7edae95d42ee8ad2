import * as z from 'zod';
import { nothing } from '../fields';
import { defineRefusals, defineRoutes } from '../route';

const client = z.object({
  id: z.guid(),
  code: z.string(),
  name: z.string(),
  warehouses: z.array(z.object({ id: z.guid(), name: z.string() })),
});

export const clientRoutes = defineRoutes({
  listClients: {
    method: 'GET',
    path: '/admin/clients',
    summary: 'Every client, with its warehouses',
    access: 'supplier',
    input: nothing,
    output: z.object({ items: z.array(client) }),
  },
});

export const clientRefusals = defineRefusals({});
