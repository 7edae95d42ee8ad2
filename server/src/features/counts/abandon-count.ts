import type { Answer, Given } from '../../http/handler';
import { accept, type ClientScope } from '../../scope';
import { lockOpenCount } from './read-counts';

export async function abandonCount(scope: ClientScope, { id }: Given<'abandonCount'>): Answer<'abandonCount'> {
  const count = await lockOpenCount(scope, id);
  if (!count.ok) return count;
  await scope.db.updateTable('stockCount').set({ status: 'abandoned' }).where('id', '=', id).execute();
  return accept({});
}
