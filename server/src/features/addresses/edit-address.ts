import { isLastBillingAddress } from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse } from '../../scope';
import { clearDefault, lockAddresses, settleAddresses, type AddressScope } from './address-book';

export async function editAddress(scope: AddressScope, { id, ...edited }: Given<'editAddress'>): Answer<'editAddress'> {
  const addresses = await lockAddresses(scope);
  const before = addresses.find((address) => address.id === id);
  if (!before) return refuse('not_found');

  const keepsKind = edited.kind === before.kind;
  if (!keepsKind && isLastBillingAddress(id, addresses)) return refuse('billing_address_required');

  const isDefault = edited.isDefault || (keepsKind && before.isDefault);
  if (isDefault) await clearDefault(scope, edited.kind);
  await scope.db
    .updateTable('address')
    .set({ ...edited, isDefault })
    .where('id', '=', id)
    .execute();
  await settleAddresses(scope);
  return accept({});
}
