import type { Answer, Given } from '../../http/handler';
import { accept, type UserScope } from '../../scope';

export async function updateMe({ db, actor }: UserScope, changes: Given<'updateMe'>): Answer<'updateMe'> {
  if (Object.keys(changes).length > 0)
    await db.updateTable('appUser').set(changes).where('id', '=', actor.id).execute();
  return accept({});
}
