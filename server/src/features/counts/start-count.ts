import { byBox } from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type ClientScope } from '../../scope';
import { readShelf } from './get-count-sheet';

export async function startCount(
  scope: ClientScope,
  { warehouseId, models }: Given<'startCount'>,
): Answer<'startCount'> {
  const { db, client, now, actor } = scope;
  const warehouse = db.selectFrom('warehouse').select('id').where('clientId', '=', client.id);
  if (!(await warehouse.where('id', '=', warehouseId).executeTakeFirst())) return refuse('not_found');

  const boxes = byBox(await readShelf(scope, warehouseId));
  const opening = JSON.stringify([...boxes].map(([box, units]) => [box, units.length]));
  const count = await db
    .insertInto('stockCount')
    .values({ clientId: client.id, warehouseId, models, opening, startedAt: now, startedByName: actor.name })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return count ? accept(count) : refuse('count_already_open');
}
