import { plusDays, type Day } from '@iol/domain';
import { sql, type InsertObject, type InsertQueryBuilder, type InsertResult } from 'kysely';
import { defaultAddressOf } from '../../db/fragments';
import { newId } from '../../db/new-id';
import type { DB } from '../../db/schema.generated';
import type { ClientScope } from '../../scope';
import { mailNewOrders, newsColumns } from './mail-new-orders';
import { stillOffered } from './still-offered';

type NewOrder = Omit<InsertObject<DB, 'lensOrder'>, 'id' | 'clientId' | 'createdAt'> & { id?: string };

export const afterLeadTime = ({ today, settings }: ClientScope): Day => plusDays(today, settings.RESTOCK_LEAD_DAYS);

/** Every order is made here. */
async function place(scope: ClientScope, insert: InsertQueryBuilder<DB, 'lensOrder', InsertResult>): Promise<void> {
  await mailNewOrders(scope, await insert.returning(newsColumns).execute());
}

export async function placeOrder(scope: ClientScope, { id = newId(), ...order }: NewOrder): Promise<{ id: string }> {
  const { db, client, now } = scope;
  await place(scope, db.insertInto('lensOrder').values({ ...order, id, clientId: client.id, createdAt: now }));
  return { id };
}

/** Any number of restocks, in one statement and one mail. The client is locked, so that its addresses hold still. */
export function orderForShelf(scope: ClientScope, lines: { productId: string; qty: number }[]): Promise<void> {
  const { db, client, now } = scope;
  const insert = db
    .insertInto('lensOrder')
    .columns(['productId', 'qty', 'clientId', 'createdAt', 'origin', 'deliveryDate', 'address']);
  const rows = sql`
    select line.*, ${client.id}, ${now}, 'restock', ${afterLeadTime(scope)}, ${defaultAddressOf(client.id, 'shipping')}
    from unnest(${lines.map(({ productId }) => productId)}::uuid[], ${lines.map(({ qty }) => qty)}::int[]) line`;
  return place(scope, insert.expression(rows));
}

/** Never refuses, so that it cannot fail an implant: with no shipping address, the order waits for one. */
export async function orderRestock(
  scope: ClientScope,
  used: Pick<NewOrder, 'implantId' | 'wasteId'> & { productId: string; injectorProductId?: string | null },
): Promise<void> {
  const [[productId, injectorProductId]] = await Promise.all([
    stillOffered(scope, [used.productId, used.injectorProductId ?? []].flat()),
    // Takes turns with a change of addresses, or neither would see the other and the order would wait for good.
    scope.db.selectFrom('client').select('id').where('id', '=', scope.client.id).forKeyShare().execute(),
  ]);
  if (!productId) return;

  const address = defaultAddressOf(scope.client.id, 'shipping');
  await placeOrder(scope, {
    ...used,
    productId,
    injectorProductId,
    origin: 'restock',
    qty: 1,
    deliveryDate: afterLeadTime(scope),
    address,
  });
}
