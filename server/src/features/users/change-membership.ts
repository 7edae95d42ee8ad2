import { answerForm } from '../../db/batch';
import type { Answer, Given } from '../../http/handler';
import { found, type Scope } from '../../scope';
import { lockAccount } from './lock-account';
import { storeMemberships } from './store-memberships';

export async function saveMembership(scope: Scope, row: Given<'saveMembership'>): Answer<'saveMembership'> {
  const stored = answerForm(await storeMemberships(scope, [row]));
  if (!stored.ok) return stored;
  return found(await scope.db.selectFrom('appUser').select('id').where('email', '=', row.email).executeTakeFirst());
}

export async function removeMembership(
  scope: Scope,
  { id, clientId }: Given<'removeMembership'>,
): Answer<'removeMembership'> {
  const account = await lockAccount(scope, id);
  if (!account.ok) return account;
  const removed = await scope.db
    .deleteFrom('membership')
    .where((membership) => membership.and({ userId: id, clientId }))
    .returning('role')
    .executeTakeFirst();
  return found(removed && {});
}
