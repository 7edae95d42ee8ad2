import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@iol/contract';
import { translations } from '@iol/domain';
import type { Answer, Given, PublicScope } from '../../http/handler';
import { accept, refuse } from '../../scope';
import { hashCode, lockRecentCodes, minutesAgo } from './codes';

const MAX_UNUSED_CODES_AN_HOUR = 10;
// A whole hospital shares one IP address, so this one only stops a flood of mail.
const MAX_UNUSED_CODES_AN_HOUR_FROM_ONE_IP = 300;

// The code is the text's only run of digits, so that phones can offer it.
const mails = translations({
  es: (code: string) => ({
    subject: 'Su código de acceso',
    text: `Su código de acceso es:\n\n${code}\n\nCaduca en diez minutos. Si no lo ha pedido, ignore este mensaje.`,
  }),
  pt: (code) => ({
    subject: 'O seu código de acesso',
    text: `O seu código de acesso é:\n\n${code}\n\nExpira em dez minutos. Se não o pediu, ignore esta mensagem.`,
  }),
});

function storeWithinLimits(scope: PublicScope, email: string, code: string): Promise<{ id: string } | undefined> {
  return scope.database.transact(async (db) => {
    const unused = (await lockRecentCodes(scope, db, email)).filter(({ usedAt }) => !usedAt).length;
    const { fromThisIp } = await db
      .selectFrom('signInCode')
      .select((eb) => eb.fn.countAll().as('fromThisIp'))
      .where('requestedFrom', '=', scope.ip)
      .where('usedAt', 'is', null)
      .where('createdAt', '>', minutesAgo(scope, 60))
      .executeTakeFirstOrThrow();
    if (unused >= MAX_UNUSED_CODES_AN_HOUR || Number(fromThisIp) >= MAX_UNUSED_CODES_AN_HOUR_FROM_ONE_IP)
      return undefined;

    const row = { email, codeHash: hashCode(scope, email, code), requestedFrom: scope.ip, createdAt: scope.now };
    return db.insertInto('signInCode').values(row).returning('id').executeTakeFirst();
  });
}

/** Mails every address alike, so that the answer does not tell who has an account. */
export async function sendCode(scope: PublicScope, { email }: Given<'sendCode'>): Answer<'sendCode'> {
  const { db } = scope.database;
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const stored = await storeWithinLimits(scope, email, code);
  if (!stored) return refuse('too_many_attempts');

  const user = await db.selectFrom('appUser').select('locale').where('email', '=', email).executeTakeFirst();
  try {
    // Not through the queue, which would keep the code in the clear.
    await scope.ports.mail.send({ to: email, ...mails[user?.locale ?? scope.language](code) });
    return accept({});
  } catch (err) {
    scope.ports.log.error({ err }, 'could not mail a sign-in code');
    // An outage must not use up the user's codes for the hour, nor give anyone fresh guesses.
    await db.deleteFrom('signInCode').where('id', '=', stored.id).where('failedTries', '=', 0).execute();
    return refuse('mail_unavailable');
  }
}
