import { countries, hasValidPostalCode, modules, sectors } from '@iol/domain';
import * as z from 'zod';
import { saying } from '../field-errors';
import { email, nothing, text } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { addressFields, wrongPostalCode } from './addresses';

const timeZone = text(64).refine(
  (name) => name === 'UTC' || Intl.supportedValuesOf('timeZone').includes(name),
  saying({
    es: 'Zona horaria desconocida. Ejemplos: Europe/Madrid, Atlantic/Canary.',
    pt: 'Fuso horário desconhecido. Exemplos: Europe/Lisbon, Atlantic/Azores.',
  }),
);

const clientSettings = z.object({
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

export const clientRow = z
  .object({ code: text(40), ...clientSettings.shape, line1, city, postalCode })
  .refine(hasValidPostalCode, wrongPostalCode);
export type ClientRow = z.infer<typeof clientRow>;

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
