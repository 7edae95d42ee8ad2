import { takeTurn } from '../../db/take-turn';
import { accept, refuse, type Outcome, type Scope } from '../../scope';
import { mailInvitations } from './mails';

/** Takes an address in lower case. A disabled account is enabled, so that an operator can always get back in. */
export async function makeAdministrator(
  scope: Scope,
  { email, fullName }: { email: string; fullName?: string },
): Promise<Outcome<{ id: string }>> {
  const { db } = scope;
  await takeTurn(db, 'appUser');
  const staffRole = await db
    .selectFrom('membership')
    .innerJoin('appUser', 'appUser.id', 'membership.userId')
    .select('role')
    .where('email', '=', email)
    .where('role', '<>', 'rep')
    .executeTakeFirst();
  if (staffRole) return refuse('administrator_and_staff');

  const { id, locale } = await db
    .insertInto('appUser')
    .values({ email, fullName: fullName ?? email, isAdministrator: true })
    .onConflict((known) => known.column('email').doUpdateSet({ fullName, isAdministrator: true, disabledAt: null }))
    .returning(['id', 'locale'])
    .executeTakeFirstOrThrow();
  await mailInvitations(scope, [{ email, language: locale ?? scope.language }], '/admin/');
  return accept({ id });
}
