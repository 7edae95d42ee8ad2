import type { ClientScope } from '../../scope';
import { cancelOrders } from '../orders';

export async function withdrawRestock(
  scope: ClientScope,
  of: { implantId: string } | { wasteId: string },
): Promise<void> {
  const restocks = scope.db
    .selectFrom('lensOrder')
    .select('id')
    .where((row) => row.and(of));
  await cancelOrders(scope, await restocks.execute());
}
