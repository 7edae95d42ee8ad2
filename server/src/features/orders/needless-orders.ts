import { unshippedOrderStatuses } from '@iol/domain';
import { sql } from 'kysely';
import { anyOf } from '../../db/fragments';
import type { ClientScope } from '../../scope';
import { mailNewOrders, newsColumns } from './mail-new-orders';

/** The surgery took its lens from the shelf. An order that has begun to ship, even a moment ago, still comes. */
export async function cancelNeedlessOrders({ db }: ClientScope, surgeryId: string): Promise<void> {
  await db
    .updateTable('lensOrder')
    .set({ status: 'cancelled', restCancelled: true, cancelledByImplant: true })
    .where('surgeryId', '=', surgeryId)
    .where('status', '=', anyOf(unshippedOrderStatuses))
    .execute();
}

/** The implant was booked by mistake, so the patient still needs the lenses that were ordered. */
export async function restoreNeedlessOrders(scope: ClientScope, surgeryId: string): Promise<void> {
  const restored = await scope.db
    .updateTable('lensOrder')
    .set({ status: 'submitted', restCancelled: false, cancelledByImplant: false })
    .set({ deliveryDate: sql`greatest(delivery_date, ${scope.today})` })
    .where((order) => order.and({ surgeryId, cancelledByImplant: true }))
    .returning(newsColumns)
    .execute();
  for (const order of restored) await mailNewOrders(scope, [order]);
}
