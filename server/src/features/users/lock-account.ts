import type { Selectable } from 'kysely';
import type { DB } from '../../db/schema.generated';
import { takeTurn } from '../../db/take-turn';
import { found, isInPerson, refuse, type Outcome, type Scope } from '../../scope';

/** Starts every command on one person's account. */
export async function lockAccount(scope: Scope, id: string): Promise<Outcome<Selectable<DB['appUser']>>> {
  await takeTurn(scope.db, 'appUser');
  const account = await scope.db.selectFrom('appUser').selectAll().where('id', '=', id).executeTakeFirst();
  return account?.isAdministrator && !isInPerson(scope) ? refuse('administrator_account') : found(account);
}
