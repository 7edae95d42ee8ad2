import type { SessionRequest, Tokens } from '@iol/contract';
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { PublicScope } from '../../http/handler';
import { accept, refuse, type Outcome } from '../../scope';
import { issueTokens } from './issue-tokens';

const SESSION_HOURS = 30 * 24;

export const isEnabled = sql<boolean>`(app_user.disabled_at is null
  and (app_user.is_administrator or exists (select from membership where membership.user_id = app_user.id)))`;

/** For a user who has just proved who they are. */
export async function openSession(
  scope: PublicScope,
  db: Db,
  userId: string,
  request: SessionRequest,
): Promise<Outcome<Tokens>> {
  const user = await db
    .updateTable('appUser')
    .set({ locale: sql`coalesce(locale, ${request.language ?? null})` })
    .where('id', '=', userId)
    .where(isEnabled)
    .returning('id')
    .executeTakeFirst();
  if (!user) return refuse('account_not_enabled');

  const expiresAt = addHours(scope.now, SESSION_HOURS).toISOString();
  const session = await db
    .insertInto('session')
    .values({ userId, inBrowser: Boolean(request.cookie), refreshedAt: scope.now, expiresAt })
    .returningAll()
    .executeTakeFirstOrThrow();
  return accept(issueTokens(scope, session, request.cookie));
}
