import { MAX_ADDRESSES } from '@iol/contract';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse } from '../../scope';
import { clearDefault, lockAddresses, settleAddresses, type AddressScope } from './address-book';

export async function addAddress(scope: AddressScope, address: Given<'addAddress'>): Answer<'addAddress'> {
  const addresses = await lockAddresses(scope);
  if (addresses.length >= MAX_ADDRESSES) return refuse('too_many_addresses');

  if (address.isDefault) await clearDefault(scope, address.kind);
  const added = await scope.db
    .insertInto('address')
    .values({ ...address, clientId: scope.client.id })
    .returning('id')
    .executeTakeFirstOrThrow();
  await settleAddresses(scope);
  return accept(added);
}
