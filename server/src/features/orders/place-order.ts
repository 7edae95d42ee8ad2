import { plusDays, type Day } from '@iol/domain';
import type { InsertObject } from 'kysely';
import { defaultAddressOf, productOf } from '../../db/fragments';
import type { DB } from '../../db/schema.generated';
import type { ClientScope } from '../../scope';
import { mailNewOrder } from './mail-new-order';

type NewOrder = Omit<InsertObject<DB, 'lensOrder'>, 'clientId' | 'createdAt'>;

export const afterLeadTime = ({ today, settings }: ClientScope): Day => plusDays(today, settings.RESTOCK_LEAD_DAYS);

/** Every order is made here. */
export async function placeOrder(scope: ClientScope, order: NewOrder): Promise<{ id: string }> {
  const { id, ...placed } = await scope.db
    .insertInto('lensOrder')
    .values({ ...order, clientId: scope.client.id, createdAt: scope.now })
    .returning(['id', 'number', 'qty', 'deliveryDate', 'address'])
    .returning([productOf('productId').as('product'), productOf('injectorProductId').as('injector')])
    .executeTakeFirstOrThrow();
  await mailNewOrder(scope, placed);
  return { id };
}

/** Never refuses, so that it cannot fail an implant: with no shipping address, the order waits for one. */
export async function orderRestock(
  scope: ClientScope,
  used: Pick<NewOrder, 'productId' | 'injectorProductId' | 'implantId' | 'wasteId'>,
): Promise<{ id: string }> {
  // Takes turns with a change of addresses, or neither would see the other and the order would wait for good.
  await scope.db.selectFrom('client').select('id').where('id', '=', scope.client.id).forKeyShare().execute();
  const address = defaultAddressOf(scope.client.id, 'shipping');
  return placeOrder(scope, { ...used, origin: 'restock', qty: 1, deliveryDate: afterLeadTime(scope), address });
}
