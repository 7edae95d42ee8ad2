import { createHmac } from 'node:crypto';
import { accept, refuse, type Outcome, type Scope } from '../scope';

interface Write {
  key: string;
  routeName: string;
  input: object;
  file?: Buffer;
}

/** Runs a write once for its key. Key and answer commit with the write, so a repeat gets the first answer. */
export async function repeatably(
  scope: Scope,
  write: Write,
  run: () => Promise<Outcome<unknown>>,
): Promise<Outcome<unknown>> {
  const { db } = scope;
  const identity = { actorId: scope.actor.id, key: write.key };
  // Keyed, because a plain hash of a short patient reference can be reversed.
  const requestHash = createHmac('sha256', scope.settings.TOKEN_SECRET)
    .update(JSON.stringify([write.routeName, scope.client?.id, write.input]))
    .update(write.file ?? '')
    .digest('base64');

  // A simultaneous repeat waits here until the first one ends.
  const claim = await db
    .insertInto('repeatableWrite')
    .values({ ...identity, requestHash, createdAt: scope.now })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();

  if (!claim.numInsertedOrUpdatedRows) {
    const first = await db
      .selectFrom('repeatableWrite')
      .select(['requestHash', 'answer'])
      .where((row) => row.and(identity))
      .executeTakeFirstOrThrow();
    return first.requestHash === requestHash
      ? accept(JSON.parse(first.answer ?? 'null'))
      : refuse('idempotency_key_reused');
  }

  const outcome = await run();
  if (!outcome.ok) return outcome;
  await db
    .updateTable('repeatableWrite')
    .set({ answer: JSON.stringify(outcome.value) })
    .where((row) => row.and(identity))
    .execute();
  return outcome;
}
