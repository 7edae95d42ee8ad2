import { sql } from 'kysely';
import type { Answer, PublicScope } from '../../http/handler';
import { accept } from '../../scope';

export async function checkHealth({ database }: PublicScope): Answer<'checkHealth'> {
  await sql`select 1`.execute(database.db);
  return accept({ ok: true });
}
