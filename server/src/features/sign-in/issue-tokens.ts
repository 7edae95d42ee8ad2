import type { CookieHolder, Tokens } from '@iol/contract';
import type { PublicScope } from '../../http/handler';

const ACCESS_TOKEN_SECONDS = 600;

interface Session {
  id: string;
  userId: string;
  generation: number;
  expiresAt: string;
}

export const cookieName = (holder: CookieHolder): string => `iol_${holder}`;

export function issueTokens(
  scope: PublicScope,
  { id, userId, generation, expiresAt }: Session,
  cookie?: CookieHolder,
): Tokens {
  const exp = Math.floor(Date.parse(scope.now) / 1000) + ACCESS_TOKEN_SECONDS;
  const accessToken = scope.tokens.sign({ use: 'access', sub: userId, session: id, exp });
  const refreshToken = scope.tokens.sign({ use: 'refresh', session: id, generation });
  const tokens = { userId, accessToken, expiresIn: ACCESS_TOKEN_SECONDS };
  if (!cookie) return { ...tokens, refreshToken };

  scope.setCookie(cookieName(cookie), refreshToken, new Date(expiresAt));
  return tokens;
}
