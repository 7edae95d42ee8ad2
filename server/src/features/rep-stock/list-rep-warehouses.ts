import type { RepWarehouse } from '@iol/contract';
import { permissions } from '@iol/domain';
import { sql } from 'kysely';
import { clientNameOf, grants } from '../../db/fragments';
import type { Answer } from '../../http/handler';
import { accept, type ClientScope } from '../../scope';

/** Of the clients where the caller may keep stock. Being a surgeon or a manager at one is not enough. */
export function findRepWarehouses({ db, actor }: ClientScope): Promise<RepWarehouse[]> {
  // As an array, or PostgreSQL expects one client and reads every warehouse for each.
  const assigned = sql<string>`any(array(select client.id from membership join client on client.id = client_id
    where user_id = ${actor.id} and ${grants(permissions.repStock)}))`;
  return db
    .selectFrom('warehouse')
    .select(['id', 'name', 'clientId', clientNameOf('warehouse.clientId').as('clientName')])
    .where('clientId', '=', assigned)
    .orderBy('clientName')
    .orderBy('name')
    .execute();
}

export async function listRepWarehouses(scope: ClientScope): Answer<'listRepWarehouses'> {
  return accept({ items: await findRepWarehouses(scope) });
}
