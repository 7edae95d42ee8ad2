import type { Answer, Given } from '../../http/handler';
import { accept, type Scope } from '../../scope';

export async function createToken({ db, now, tokens }: Scope, { name }: Given<'createToken'>): Answer<'createToken'> {
  const { id } = await db
    .insertInto('apiToken')
    .values({ name, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return accept({ id, token: tokens.sign({ use: 'api', sub: id }) });
}
