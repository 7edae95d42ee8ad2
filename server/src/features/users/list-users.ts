import type { UserAccount } from '@iol/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { hasWords } from '../../db/has-words';
import { readPage } from '../../db/paging';
import type { DB } from '../../db/schema.generated';
import type { Answer, Given } from '../../http/handler';
import { accept, found, isInPerson, type Scope } from '../../scope';

// Sessions end, but the language that a first sign-in sets stays.
const status = sql<UserAccount['status']>`case
  when disabled_at is not null then 'disabled'
  when locale is not null or exists (select from session where user_id = app_user.id) then 'active'
  else 'invited' end`;

function selectAccounts(scope: Scope): SelectQueryBuilder<DB, 'appUser', UserAccount> {
  const accounts = scope.db
    .selectFrom('appUser')
    .select(['id', 'email', 'fullName', 'licenceNo', 'specialty', 'isAdministrator', status.as('status')])
    .select(({ selectFrom }) =>
      jsonArrayFrom(
        selectFrom('membership')
          .innerJoin('client', 'client.id', 'clientId')
          .select(['client.id', 'code', 'name', 'role'])
          .whereRef('userId', '=', 'appUser.id')
          .orderBy('name'),
      ).as('clients'),
    )
    .orderBy('fullName')
    .orderBy('id');
  return isInPerson(scope) ? accounts : accounts.where('isAdministrator', '=', false);
}

export async function listUsers(scope: Scope, { search, after, ...post }: Given<'listUsers'>): Answer<'listUsers'> {
  let query = selectAccounts(scope);
  if (search) query = query.where(hasWords(sql`full_name || ' ' || email`, search));
  if (post.clientId || post.role) {
    const holders = scope.db
      .selectFrom('membership')
      .select('userId')
      .where((membership) => membership.and(post));
    query = query.where('id', 'in', holders);
  }
  if (after)
    query = query.where(sql<boolean>`(full_name, id) > (select full_name, id from app_user where id = ${after})`);
  return accept(await readPage(query));
}

export async function getUser(scope: Scope, { id }: Given<'getUser'>): Answer<'getUser'> {
  return found(await selectAccounts(scope).where('id', '=', id).executeTakeFirst());
}

export async function listAdministrators(scope: Scope): Answer<'listAdministrators'> {
  return accept({ items: await selectAccounts(scope).where('isAdministrator', '=', true).execute() });
}
