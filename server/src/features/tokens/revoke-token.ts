import { sql } from 'kysely';
import type { Answer, Given } from '../../http/handler';
import { found, type Scope } from '../../scope';

export async function revokeToken({ db, now }: Scope, { id }: Given<'revokeToken'>): Answer<'revokeToken'> {
  const token = await db
    .updateTable('apiToken')
    .set({ revokedAt: sql`coalesce(revoked_at, ${now})` })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  return found(token && {});
}
