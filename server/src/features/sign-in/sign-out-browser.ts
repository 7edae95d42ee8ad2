import type { Answer, Given, PublicScope } from '../../http/handler';
import { accept } from '../../scope';
import { cookieName } from './issue-tokens';

export async function signOutBrowser(
  scope: PublicScope,
  { cookie }: Given<'signOutBrowser'>,
): Answer<'signOutBrowser'> {
  const claims = scope.tokens.verify(scope.readCookie(cookieName(cookie)) ?? '');
  if (claims?.use === 'refresh')
    await scope.database.db.deleteFrom('session').where('id', '=', claims.session).execute();
  return accept({});
}
