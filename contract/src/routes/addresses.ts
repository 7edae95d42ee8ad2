import { addressKinds, permissions } from '@iol/domain';
import * as z from 'zod';
import { nothing } from '../fields';
import { defineRoutes } from '../route';
import { postalAddressShape } from '../shapes';

const address = postalAddressShape.extend({ id: z.guid(), kind: z.enum(addressKinds), isDefault: z.boolean() });
export type Address = z.infer<typeof address>;

export const addressRoutes = defineRoutes({
  listAddresses: {
    method: 'GET',
    path: '/addresses',
    summary: "The client's shipping and billing addresses",
    access: permissions.readAddresses,
    input: nothing,
    output: z.object({ items: z.array(address) }),
  },
});
