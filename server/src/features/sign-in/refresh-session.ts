import { sql } from 'kysely';
import type { Answer, Given, PublicScope } from '../../http/handler';
import { accept, refuse } from '../../scope';
import { cookieName, issueTokens } from './issue-tokens';
import { isEnabled } from './open-session';

export async function refreshSession(
  scope: PublicScope,
  { refreshToken, cookie }: Given<'refreshSession'>,
): Answer<'refreshSession'> {
  const claims = scope.tokens.verify((cookie ? scope.readCookie(cookieName(cookie)) : refreshToken) ?? '');
  if (claims?.use !== 'refresh') return refuse('unauthenticated');

  return scope.database.transact(async (db) => {
    const session = await db
      .selectFrom('session')
      .innerJoin('appUser', 'appUser.id', 'session.userId')
      .selectAll('session')
      .where('session.id', '=', claims.session)
      .where(sql`session_end(session)`, '>', scope.now)
      .where(isEnabled)
      .forUpdate('session')
      .executeTakeFirst();
    if (!session) return refuse('unauthenticated');

    // Phones lose replies, so the previous token gives the same successor. An older one must have been copied.
    const generation = claims.generation + 1;
    if (generation < session.generation) {
      await db.deleteFrom('session').where('id', '=', session.id).execute();
      return refuse('unauthenticated');
    }

    await db.updateTable('session').set({ generation, refreshedAt: scope.now }).where('id', '=', session.id).execute();
    return accept(issueTokens(scope, { ...session, generation }, cookie));
  });
}
