import { addressKinds, hasValidPostalCode, permissions, tidyPostalCode } from '@iol/domain';
import * as z from 'zod';
import { saying } from '../field-errors';
import { created, idOf, nothing } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { postalAddressShape } from '../shapes';

export const MAX_ADDRESSES = 50;

const address = postalAddressShape.extend({ id: z.guid(), kind: z.enum(addressKinds), isDefault: z.boolean() });
export type Address = z.infer<typeof address>;

/** For any input with `country` and `postalCode`: `.refine(hasValidPostalCode, wrongPostalCode)`. */
export const wrongPostalCode = saying(
  {
    es: 'Código postal no válido para el país. Ejemplos: 28001 (España), 1000-001 (Portugal).',
    pt: 'Código postal inválido para o país. Exemplos: 1000-001 (Portugal), 28001 (Espanha).',
  },
  'postalCode',
);

export const addressFields = postalAddressShape
  .extend({
    postalCode: postalAddressShape.shape.postalCode.overwrite(tidyPostalCode),
    kind: z.enum(addressKinds),
    isDefault: z.boolean().default(false).describe('A default stays so until another address of its kind takes over'),
  })
  .refine(hasValidPostalCode, wrongPostalCode);

export const addressRoutes = defineRoutes({
  listAddresses: {
    method: 'GET',
    path: '/addresses',
    summary: "The client's shipping and billing addresses",
    access: permissions.readAddresses,
    input: nothing,
    output: z.object({ items: z.array(address) }),
  },
  addAddress: {
    method: 'POST',
    path: '/addresses',
    summary: 'Add an address. The first of its kind becomes the default',
    access: permissions.editAddresses,
    input: addressFields,
    output: created,
  },
  editAddress: {
    method: 'PUT',
    path: '/addresses/:id',
    summary: 'Change an address. Orders already placed keep their copy',
    access: permissions.editAddresses,
    input: addressFields.safeExtend({ id: idOf('address') }),
    output: nothing,
  },
  deleteAddress: {
    method: 'DELETE',
    path: '/addresses/:id',
    summary: 'Delete an address, unless it is the last billing one',
    access: permissions.editAddresses,
    input: z.object({ id: idOf('address') }),
    output: nothing,
  },
});

export const addressRefusals = defineRefusals({
  billing_address_required: {
    status: 409,
    es: 'Se requiere al menos una dirección de facturación',
    pt: 'É necessária pelo menos uma morada de faturação',
  },
  too_many_addresses: {
    status: 409,
    es: `Un centro puede tener ${MAX_ADDRESSES} direcciones como máximo`,
    pt: `Uma instituição pode ter no máximo ${MAX_ADDRESSES} moradas`,
  },
});
