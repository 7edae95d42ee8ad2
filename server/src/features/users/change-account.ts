import type { Updateable } from 'kysely';
import type { DB } from '../../db/schema.generated';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type Scope } from '../../scope';
import { lockAccount } from './lock-account';

async function changeAccount(scope: Scope, id: string, changes: Updateable<DB['appUser']>): Answer<'editUser'> {
  const account = await lockAccount(scope, id);
  if (!account.ok) return account;
  await scope.db.updateTable('appUser').set(changes).where('id', '=', id).execute();
  if (!account.value.isAdministrator) return accept({});

  const remaining = await scope.db
    .selectFrom('appUser')
    .select('id')
    .where('isAdministrator', '=', true)
    .where('disabledAt', 'is', null)
    .executeTakeFirst();
  return remaining ? accept({}) : refuse('last_administrator');
}

export const editUser = (scope: Scope, { id, ...profile }: Given<'editUser'>): Answer<'editUser'> =>
  changeAccount(scope, id, profile);

export const removeAdministrator = (
  scope: Scope,
  { id }: Given<'removeAdministrator'>,
): Answer<'removeAdministrator'> => changeAccount(scope, id, { isAdministrator: false });

export const enableUser = (scope: Scope, { id }: Given<'enableUser'>): Answer<'enableUser'> =>
  changeAccount(scope, id, { disabledAt: null });

export async function disableUser(scope: Scope, { id }: Given<'disableUser'>): Answer<'disableUser'> {
  const outcome = await changeAccount(scope, id, { disabledAt: scope.now });
  // Or enabling the account would sign a lost phone in again.
  if (outcome.ok) await scope.db.deleteFrom('session').where('userId', '=', id).execute();
  return outcome;
}
