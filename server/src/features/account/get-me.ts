import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Answer } from '../../http/handler';
import { found, type UserScope } from '../../scope';

export async function getMe({ db, actor, sessionId }: UserScope): Answer<'getMe'> {
  const memberships = db
    .selectFrom('membership')
    .innerJoin('client', 'client.id', 'membership.clientId')
    .select(['clientId', 'name as clientName', 'role', 'modules', 'country', 'timeZone', 'autoRestock'])
    .select(['specialistPhone', 'specialistEmail'])
    .where('userId', '=', actor.id)
    .orderBy('name');

  const me = await db
    .selectFrom('appUser')
    .select(['id', 'email', 'fullName', 'licenceNo', 'specialty', 'locale', 'expiryMail', 'isAdministrator'])
    .select(sql<string>`(select session_end(s) from session s where s.id = ${sessionId})`.as('sessionEndsAt'))
    .select(jsonArrayFrom(memberships).as('memberships'))
    .where('id', '=', actor.id)
    .executeTakeFirst();
  return found(me);
}
