import { isLastBillingAddress } from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse } from '../../scope';
import { lockAddresses, settleAddresses, type AddressScope } from './address-book';

export async function deleteAddress(scope: AddressScope, { id }: Given<'deleteAddress'>): Answer<'deleteAddress'> {
  const addresses = await lockAddresses(scope);
  if (!addresses.some((address) => address.id === id)) return refuse('not_found');
  if (isLastBillingAddress(id, addresses)) return refuse('billing_address_required');

  await scope.db.deleteFrom('address').where('id', '=', id).execute();
  await settleAddresses(scope);
  return accept({});
}
