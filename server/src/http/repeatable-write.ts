import { createHmac } from 'node:crypto';
import type { Send } from '../db/statement';
import { accept, refuse, type Outcome, type Scope } from '../scope';

interface Write {
  key: string;
  routeName: string;
  input: object;
  file?: Buffer;
}

// A simultaneous repeat waits at the claim until the first one ends.
const CLAIM = `insert into repeatable_write (actor_id, key, request_hash, created_at) values ($1, $2, $3, $4)
  on conflict do nothing`;
const READ_FIRST = 'select request_hash, answer from repeatable_write where actor_id = $1 and key = $2';
const KEEP_ANSWER = 'update repeatable_write set answer = $3 where actor_id = $1 and key = $2';

/** Runs a write once for its key. Key and answer commit with the write, so a repeat gets the first answer. */
export async function repeatably(
  scope: Scope,
  send: Send,
  write: Write,
  run: () => Promise<Outcome<unknown>>,
): Promise<Outcome<unknown>> {
  const identity = [scope.actor.id, write.key];
  // Keyed, because a plain hash of a short patient reference can be reversed.
  const requestHash = createHmac('sha256', scope.settings.TOKEN_SECRET)
    .update(JSON.stringify([write.routeName, scope.client?.id, write.input]))
    .update(write.file ?? '')
    .digest('base64');

  const claim = await send(CLAIM, [...identity, requestHash, scope.now]);
  if (!claim.rowCount) {
    const [first] = (await send<{ requestHash: string; answer: string }>(READ_FIRST, identity)).rows;
    return first?.requestHash === requestHash ? accept(JSON.parse(first.answer)) : refuse('idempotency_key_reused');
  }

  const outcome = await run();
  // It leaves together with the commit, which fails if it does.
  if (outcome.ok) send(KEEP_ANSWER, [...identity, JSON.stringify(outcome.value)]).catch(() => undefined);
  return outcome;
}
