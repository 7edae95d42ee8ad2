import type { Answer } from '../../http/handler';
import { accept, type Scope } from '../../scope';

export async function listTokens({ db }: Scope): Answer<'listTokens'> {
  const items = await db
    .selectFrom('apiToken')
    .select(['id', 'name', 'createdAt', 'revokedAt'])
    .orderBy('createdAt', 'desc')
    .execute();
  return accept({ items });
}
