import type { Answer, Given } from '../../http/handler';
import { languageOfCountry } from '../../jobs/notify';
import { accept, refuse, type Scope } from '../../scope';
import { lockAccount } from './lock-account';
import { mailInvitations } from './mails';

export async function resendInvitation(scope: Scope, { id }: Given<'resendInvitation'>): Answer<'resendInvitation'> {
  const account = await lockAccount(scope, id);
  if (!account.ok) return account;
  const { email, locale, isAdministrator, disabledAt } = account.value;
  const client = await scope.db
    .selectFrom('membership')
    .innerJoin('client', 'client.id', 'clientId')
    .select('country')
    .where('userId', '=', id)
    .executeTakeFirst();
  if (disabledAt || !(client || isAdministrator)) return refuse('nothing_to_invite_to');

  const language = locale ?? (client ? languageOfCountry[client.country] : scope.language);
  await mailInvitations(scope, [{ email, language }], isAdministrator ? '/admin/' : '/');
  return accept({});
}
