import type { PasskeyAssertion } from '@iol/contract';
import type { Answer, Given, PublicScope } from '../../http/handler';
import type { Db } from '../../db/database';
import { refuse } from '../../scope';
import { openSession } from '../sign-in';
import { spendChallenge } from './challenges';
import { checkAssertion } from './check-credential';
import { userHandleOf } from './relying-party';

async function provenUserId(scope: PublicScope, db: Db, assertion: PasskeyAssertion): Promise<string | null> {
  const passkey = await db
    .selectFrom('passkey')
    .select(['id', 'userId', 'publicKey', 'counter'])
    .where('credentialId', '=', assertion.id)
    .forUpdate()
    .executeTakeFirst();
  if (!passkey || assertion.response.userHandle !== userHandleOf(passkey.userId)) return null;

  const key = { id: assertion.id, publicKey: new Uint8Array(passkey.publicKey), counter: Number(passkey.counter) };
  const proof = await checkAssertion(scope, assertion, key);
  if (!proof || !(await spendChallenge(db, proof.challenge))) return null;

  const use = { counter: String(proof.counter), lastUsedAt: scope.now };
  await db.updateTable('passkey').set(use).where('id', '=', passkey.id).execute();
  return passkey.userId;
}

/** The passkey stays locked until its session exists, so that removing it at that moment ends the session too. */
export function verifyPasskey(
  scope: PublicScope,
  { credential, ...request }: Given<'verifyPasskey'>,
): Answer<'verifyPasskey'> {
  return scope.database.transact(async (db) => {
    const userId = await provenUserId(scope, db, credential);
    return userId ? openSession(scope, db, userId, request) : refuse('invalid_passkey');
  });
}
