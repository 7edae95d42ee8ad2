import type { Surgery } from '@iol/contract';
import type { ClientScope } from '../../scope';
import { cancelNeedlessOrders, restoreNeedlessOrders } from '../orders';
import { changeSurgery } from './change-surgery';

/** For a locked surgery that gets an implant. */
export async function finishSurgery(
  scope: ClientScope,
  { id, openOrders }: Pick<Surgery, 'id' | 'openOrders'>,
): Promise<void> {
  await Promise.all([
    changeSurgery(scope, id, { status: 'done' }),
    openOrders.length > 0 && cancelNeedlessOrders(scope, id),
  ]);
}

/** For a locked surgery that has just lost an implant. */
export async function reopenIfEmpty(scope: ClientScope, surgeryId: string): Promise<void> {
  const left = await scope.db
    .selectFrom('implant')
    .select('id')
    .where((row) => row.and({ surgeryId, status: 'live' }))
    .executeTakeFirst();
  await changeSurgery(scope, surgeryId, left ? {} : { status: 'scheduled' });
  if (!left) await restoreNeedlessOrders(scope, surgeryId);
}
