import type { Address } from '@iol/contract';
import { unshippedOrderStatuses, type AddressKind } from '@iol/domain';
import type { Db } from '../../db/database';
import { anyOf, defaultAddressOf } from '../../db/fragments';

/** A member's scope, or the supplier's with the client that it acts on. */
export interface AddressScope {
  db: Db;
  client: { id: string };
}

export function readAddresses({ db, client }: AddressScope): Promise<Address[]> {
  return db
    .selectFrom('address')
    .select(['id', 'kind', 'line1', 'city', 'postalCode', 'country', 'isDefault'])
    .where('clientId', '=', client.id)
    .orderBy('kind')
    .orderBy('isDefault', 'desc')
    .orderBy('line1')
    .execute();
}

/** The rules span all of a client's addresses and its restocks, so the lock is on the client. */
export async function lockAddresses(scope: AddressScope): Promise<Address[]> {
  await scope.db.selectFrom('client').select('id').where('id', '=', scope.client.id).forUpdate().execute();
  return readAddresses(scope);
}

export async function clearDefault({ db, client }: AddressScope, kind: AddressKind): Promise<void> {
  await db
    .updateTable('address')
    .set({ isDefault: false })
    .where((address) => address.and({ clientId: client.id, kind, isDefault: true }))
    .execute();
}

/** Ends every change: each kind has its default, and the restocks that waited for an address get one. */
export async function settleAddresses({ db, client }: AddressScope): Promise<void> {
  const firstOfEachKind = db
    .selectFrom('address')
    .distinctOn('kind')
    .select('id')
    .where('clientId', '=', client.id)
    .orderBy('kind')
    .orderBy('isDefault', 'desc')
    .orderBy('line1');
  await db.updateTable('address').set({ isDefault: true }).where('id', 'in', firstOfEachKind).execute();

  await db
    .updateTable('lensOrder')
    .set({ address: defaultAddressOf(client.id, 'shipping') })
    .where('clientId', '=', client.id)
    .where('address', 'is', null)
    .where('status', '=', anyOf(unshippedOrderStatuses))
    .execute();
}
