import type { Answer } from '../../http/handler';
import { accept, type UserScope } from '../../scope';

export async function listPasskeys({ db, actor }: UserScope): Answer<'listPasskeys'> {
  const items = await db
    .selectFrom('passkey')
    .select(['id', 'name', 'createdAt', 'lastUsedAt'])
    .where('userId', '=', actor.id)
    .orderBy('createdAt')
    .execute();
  return accept({ items });
}
