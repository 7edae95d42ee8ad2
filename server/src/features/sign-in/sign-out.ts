import type { Answer } from '../../http/handler';
import { accept, type UserScope } from '../../scope';

export async function signOut({ db, sessionId }: UserScope): Answer<'signOut'> {
  await db.deleteFrom('session').where('id', '=', sessionId).execute();
  return accept({});
}
