import type { Answer, Given } from '../../http/handler';
import { found, refuse, type Scope } from '../../scope';
import { findClient } from './list-clients';

export async function addWarehouse(scope: Scope, warehouse: Given<'addWarehouse'>): Answer<'addWarehouse'> {
  if (!(await findClient(scope, { id: warehouse.clientId }))) return refuse('not_found');
  return found(await scope.db.insertInto('warehouse').values(warehouse).returning('id').executeTakeFirst());
}

export async function renameWarehouse(
  { db }: Scope,
  { id, name }: Given<'renameWarehouse'>,
): Answer<'renameWarehouse'> {
  const warehouse = await db
    .updateTable('warehouse')
    .set({ name })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  return found(warehouse && {});
}
