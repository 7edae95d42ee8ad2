import { countries, hasValidPostalCode, modules, sectors, isTimeZone } from '@iol/domain';
import * as z from 'zod';
import { saying } from '../field-errors';
import { created, email, idOf, nothing, optionalText, text } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { addressFields, addressRoutes, wrongPostalCode } from './addresses';

const timeZone = text(64).refine(
  isTimeZone,
  saying({
    es: 'Zona horaria desconocida. Ejemplos: Europe/Madrid, Atlantic/Canary.',
    pt: 'Fuso horário desconhecido. Exemplos: Europe/Lisbon, Atlantic/Azores.',
  }),
);

const clientSettings = z.object({
  code: text(40),
  name: text(200),
  taxId: text(20),
  sector: z.enum(sectors),
  country: z.enum(countries),
  timeZone: timeZone.optional().describe("A new client's follows from its postcode"),
  modules: z
    .array(z.enum(modules))
    .max(20)
    .overwrite((chosen) => modules.filter((module) => chosen.includes(module))),
  specialistPhone: text(30),
  specialistEmail: email,
  autoRestock: z.boolean().optional(),
});

const { line1, city, postalCode } = addressFields.shape;

export const clientRow = clientSettings.extend({ line1, city, postalCode }).refine(hasValidPostalCode, wrongPostalCode);
export type ClientRow = z.infer<typeof clientRow>;

export const warehouseFields = z.object({ name: text(100) });

const client = clientSettings.pick({ code: true, name: true, taxId: true, country: true, modules: true }).extend({
  id: z.guid(),
  warehouses: z.array(z.object({ id: z.guid(), name: z.string() })),
});

const clientDetails = client.extend({
  ...clientSettings.required().shape,
  addresses: addressRoutes.listAddresses.output.shape.items,
});
export type ClientDetails = z.infer<typeof clientDetails>;

const clientId = idOf('client');

export const clientRoutes = defineRoutes({
  listClients: {
    method: 'GET',
    path: '/admin/clients',
    summary: 'Every client, with its warehouses',
    access: 'supplier',
    input: z.object({ search: optionalText(100).optional().describe('Words of the name, the code or the tax id') }),
    output: z.object({ items: z.array(client) }),
  },
  getClient: {
    method: 'GET',
    path: '/admin/clients/:clientId',
    summary: "A client's settings, warehouses and addresses",
    access: 'supplier',
    input: z.object({ clientId }),
    output: clientDetails,
  },
  createClient: {
    method: 'POST',
    path: '/admin/clients',
    summary: 'Create a client, with one address for shipping and billing',
    access: 'supplier',
    input: clientRow.safeExtend({ warehouse: warehouseFields.shape.name.optional().describe('Its first warehouse') }),
    output: created,
  },
  editClient: {
    method: 'PUT',
    path: '/admin/clients/:clientId',
    summary: "Change a client's settings",
    access: 'supplier',
    input: clientSettings.extend({ clientId }),
    output: nothing,
  },
  addWarehouse: {
    method: 'POST',
    path: '/admin/clients/:clientId/warehouses',
    summary: 'Add a warehouse to a client',
    access: 'supplier',
    input: warehouseFields.extend({ clientId }),
    output: created,
  },
  renameWarehouse: {
    method: 'PUT',
    path: '/admin/warehouses/:id',
    summary: 'Rename a warehouse',
    access: 'supplier',
    input: warehouseFields.extend({ id: idOf('warehouse') }),
    output: nothing,
  },
  addClientAddress: {
    ...addressRoutes.addAddress,
    path: '/admin/clients/:clientId/addresses',
    access: 'supplier',
    input: addressRoutes.addAddress.input.safeExtend({ clientId }),
  },
  editClientAddress: {
    ...addressRoutes.editAddress,
    path: '/admin/clients/:clientId/addresses/:id',
    access: 'supplier',
    input: addressRoutes.editAddress.input.safeExtend({ clientId }),
  },
  deleteClientAddress: {
    ...addressRoutes.deleteAddress,
    path: '/admin/clients/:clientId/addresses/:id',
    access: 'supplier',
    input: addressRoutes.deleteAddress.input.extend({ clientId }),
  },
});

export const clientRefusals = defineRefusals({
  client_code_taken: { status: 409, es: 'Ya hay un cliente con este código', pt: 'Já há um cliente com este código' },
});
