import { createSigner, createVerifier } from 'fast-jwt';
import type { Clock } from './ports';

export type Claims =
  | { use: 'access'; sub: string; session: string; exp: number }
  | { use: 'refresh'; session: string; generation: number }
  | { use: 'challenge'; nonce: string; userId?: string; exp: number }
  | { use: 'api'; sub: string };

export interface TokenIssuer {
  /** The same claims always give the same token. */
  sign(claims: Claims): string;
  /** Null for a token that is forged or has expired. A valid one still needs its row in the database. */
  verify(token: string): Claims | null;
}

export function createTokenIssuer(key: string, clock: Clock): TokenIssuer {
  // The library would judge expiry by the system's clock.
  const verify = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    cache: true,
  });
  return {
    sign: createSigner({ key, algorithm: 'HS256', noTimestamp: true }),
    verify(token) {
      try {
        const claims = verify(token) as Claims;
        return 'exp' in claims && claims.exp * 1000 <= clock.now().getTime() ? null : claims;
      } catch {
        return null;
      }
    },
  };
}
