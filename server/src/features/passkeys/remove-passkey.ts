import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type UserScope } from '../../scope';

export async function removePasskey(
  { db, actor, sessionId }: UserScope,
  { id }: Given<'removePasskey'>,
): Answer<'removePasskey'> {
  const { numDeletedRows } = await db
    .deleteFrom('passkey')
    .where('id', '=', id)
    .where('userId', '=', actor.id)
    .executeTakeFirst();
  if (!numDeletedRows) return refuse('not_found');

  // A lost phone, or whoever added the passkey, would otherwise stay signed in for up to 30 days.
  await db.deleteFrom('session').where('userId', '=', actor.id).where('id', '<>', sessionId).execute();
  return accept({});
}
