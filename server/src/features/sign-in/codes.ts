import { createHmac } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';
import type { Selectable } from 'kysely';
import type { Db } from '../../db/database';
import type { SignInCode } from '../../db/schema.generated';
import { takeTurn } from '../../db/take-turn';
import type { PublicScope } from '../../http/handler';

export const CODE_MINUTES = 10;

export const minutesAgo = ({ now }: PublicScope, minutes: number): string => subMinutes(now, minutes).toISOString();

export const hashCode = ({ settings }: PublicScope, email: string, code: string): string =>
  createHmac('sha256', settings.TOKEN_SECRET).update(`code ${email} ${code}`).digest('base64');

/** The address's codes of the last hour, newest first. The lock keeps simultaneous requests within the limits. */
export async function lockRecentCodes(scope: PublicScope, db: Db, email: string): Promise<Selectable<SignInCode>[]> {
  await takeTurn(db, 'signInCode', email);
  return db
    .selectFrom('signInCode')
    .selectAll()
    .where('email', '=', email)
    .where('createdAt', '>', minutesAgo(scope, 60))
    .orderBy('id', 'desc')
    .execute();
}
