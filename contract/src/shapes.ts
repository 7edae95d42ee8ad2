import { countries, productKinds, unitStatuses, type PostalAddress, type Product, type Unit } from '@iol/domain';
import * as z from 'zod';
import { day, decimal, text } from './fields';

export const productShape = z.object({
  id: z.guid(),
  gtin: z.string(),
  kind: z.enum(productKinds),
  model: z.string(),
  dioptre: decimal.nullable(),
  cylinder: decimal.nullable(),
  preloaded: z.boolean(),
  injectorIds: z.array(z.guid()),
}) satisfies z.ZodType<Product>;

export const opticsShape = productShape.pick({ model: true, dioptre: true, cylinder: true });

/** What a box's label says. Documents keep a copy, because the unit may later move to another client. */
export const deviceShape = z.object({
  product: productShape,
  serial: z.string().nullable(),
  lot: z.string().nullable(),
  expiry: day,
});

/** A reported box may be known by as little as its code gave. */
export const partlyKnownDeviceShape = deviceShape.extend({
  product: productShape.nullable(),
  gtin: z.string().nullable(),
  expiry: day.nullable(),
});

export const unitShape = deviceShape.extend({
  id: z.guid(),
  gtin: z.string(),
  status: z.enum(unitStatuses),
  recalled: z.boolean(),
  warehouseId: z.guid(),
  warehouseName: z.string(),
  heldFor: z.guid().nullable(),
}) satisfies z.ZodType<Unit>;

export const postalAddressShape = z.object({
  line1: text(200),
  city: text(100),
  postalCode: text(10),
  country: z.enum(countries),
}) satisfies z.ZodType<PostalAddress>;
