import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import type { Answer, Given } from '../../http/handler';
import { lockStockEntry } from '../../ledger';
import { accept, refuse, type Outcome, type Scope } from '../../scope';
import { mailAffected, mailCleared } from './mail-recall';
import { lockReach, readReachedClients, readReachedIds } from './reach';
import { readTerms, saysTheSame, type RecallTerms, type StoredRecall } from './recall-terms';

function insertRecall({ db, now }: Scope, terms: RecallTerms): Promise<{ id: string }> {
  return db
    .insertInto('recall')
    .values({ ...terms, openedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

function findByReference({ db }: Scope, reference: string): Promise<StoredRecall | undefined> {
  const isNamed = sql<boolean>`upper(reference) = upper(${reference})`;
  return db.selectFrom('recall').selectAll().where(isNamed).executeTakeFirst();
}

async function lockOpenRecall({ db }: Scope, id: string): Promise<Outcome<StoredRecall>> {
  const recall = await db.selectFrom('recall').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
  if (!recall) return refuse('not_found');
  return recall.liftedAt ? refuse('recall_lifted') : accept(recall);
}

export async function openRecall(scope: Scope, input: Given<'openRecall'>): Answer<'openRecall'> {
  // With both locks, a shipment or a confirmation either comes first and is in the mail, or is refused.
  await lockStockEntry(scope);
  const terms = await readTerms(scope, input);
  if (!terms.ok) return terms;

  const earlier = await findByReference(scope, input.reference);
  if (earlier?.liftedAt) return refuse('recall_reference_lifted');
  if (earlier) return saysTheSame(earlier, terms.value) ? accept({ id: earlier.id }) : refuse('recall_reference_taken');

  const { id } = await insertRecall(scope, terms.value);
  await lockReach(scope, id);
  await mailAffected(scope, id, await readReachedClients(scope, id));
  return accept({ id });
}

export async function previewRecall(scope: Scope, input: Given<'previewRecall'>): Answer<'previewRecall'> {
  const terms = await readTerms(scope, input);
  if (!terms.ok) return terms;

  // It is stored and taken back, so that it is counted by the very rule that would block the units.
  await sql`savepoint preview`.execute(scope.db);
  const { id } = await insertRecall(scope, { ...terms.value, reference: randomUUID() });
  const clients = await readReachedClients(scope, id);
  await sql`rollback to savepoint preview`.execute(scope.db);
  return accept({ clients });
}

export async function amendRecall(scope: Scope, input: Given<'amendRecall'>): Answer<'amendRecall'> {
  const { id } = input;
  await lockStockEntry(scope);
  const terms = await readTerms(scope, input);
  if (!terms.ok) return terms;
  const was = await lockOpenRecall(scope, id);
  if (!was.ok) return was;
  const namesake = await findByReference(scope, input.reference);
  if (namesake && namesake.id !== id) return refuse('recall_reference_taken');

  const before = await readReachedIds(scope, id);
  // A new date brings the clinics' banners back.
  const amendedAt = saysTheSame(was.value, terms.value) ? was.value.amendedAt : scope.now;
  await scope.db
    .updateTable('recall')
    .set({ ...terms.value, amendedAt })
    .where('id', '=', id)
    .execute();
  await lockReach(scope, id);
  const after = await readReachedIds(scope, id);

  const hasNewInstruction = terms.value.instruction !== was.value.instruction;
  const changed = (await readReachedClients(scope, id)).filter(
    (client) => hasNewInstruction || !isDeepStrictEqual(before.get(client.id), after.get(client.id)),
  );
  const cleared = [...before.keys()].filter((clientId) => !after.has(clientId));
  await mailAffected(scope, id, changed);
  await mailCleared(scope, id, cleared, 'narrowed');
  return accept({});
}

export async function liftRecall(scope: Scope, { id }: Given<'liftRecall'>): Answer<'liftRecall'> {
  const recall = await lockOpenRecall(scope, id);
  if (!recall.ok) return recall;
  await scope.db.updateTable('recall').set({ liftedAt: scope.now }).where('id', '=', id).execute();
  await mailCleared(scope, id, [...(await readReachedIds(scope, id)).keys()], 'lifted');
  return accept({});
}
