import { randomUUID } from 'node:crypto';
import { decodeClientDataJSON, isoBase64URL } from '@simplewebauthn/server/helpers';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { Db } from '../../db/database';
import type { Scope } from '../../scope';
import type { Claims } from '../../tokens';

const CHALLENGE_SECONDS = 300;

export type Challenge = Extract<Claims, { use: 'challenge' }>;

/**
 * A challenge is signed and not stored, so that a stranger who asks for many fills no table.
 * One for adding a passkey names its user; one for signing in names nobody.
 */
export function issueChallenge(
  { tokens, now }: Pick<Scope, 'tokens' | 'now'>,
  userId?: string,
): { challenge: string; timeout: number } {
  const exp = getUnixTime(now) + CHALLENGE_SECONDS;
  const token = tokens.sign({ use: 'challenge', userId, nonce: randomUUID(), exp });
  return { challenge: isoBase64URL.fromUTF8String(token), timeout: CHALLENGE_SECONDS * 1000 };
}

/** The challenge that a device answered. Like the library's checks, it throws unless all is in order. */
export function answeredChallenge(
  { tokens }: Pick<Scope, 'tokens'>,
  clientDataJSON: string,
  userId?: string,
): Challenge & { text: string } {
  const text = decodeClientDataJSON(clientDataJSON).challenge;
  const claims = tokens.verify(isoBase64URL.toUTF8String(text));
  if (claims?.use !== 'challenge' || claims.userId !== userId) throw new Error('Unknown or expired challenge');
  return { ...claims, text };
}

/** False when it had been spent before. */
export async function spendChallenge(db: Db, { nonce, exp }: Challenge): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('spentChallenge')
    .values({ nonce, expiresAt: fromUnixTime(exp).toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return Boolean(numInsertedOrUpdatedRows);
}
