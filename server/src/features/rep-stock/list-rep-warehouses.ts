import type { RepWarehouse } from '@iol/contract';
import { permissions } from '@iol/domain';
import { grants } from '../../db/fragments';
import type { Answer } from '../../http/handler';
import { accept, type ClientScope } from '../../scope';

/** Of the clients where the caller may keep stock. Being a surgeon or a manager at one is not enough. */
export function findRepWarehouses({ db, actor }: ClientScope): Promise<RepWarehouse[]> {
  return db
    .selectFrom('membership')
    .innerJoin('client', 'client.id', 'membership.clientId')
    .innerJoin('warehouse', 'warehouse.clientId', 'client.id')
    .select(['warehouse.id', 'warehouse.name', 'client.id as clientId', 'client.name as clientName'])
    .where('membership.userId', '=', actor.id)
    .where(grants(permissions.repStock))
    .orderBy('client.name')
    .orderBy('warehouse.name')
    .execute();
}

export async function listRepWarehouses(scope: ClientScope): Answer<'listRepWarehouses'> {
  return accept({ items: await findRepWarehouses(scope) });
}
