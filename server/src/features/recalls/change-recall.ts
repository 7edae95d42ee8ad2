import type { RecallInput } from '@iol/contract';
import { sql } from 'kysely';
import { anyOf } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { lockStockEntry } from '../../ledger';
import { accept, refuse, type Outcome, type Scope } from '../../scope';
import { mailAffected, mailCleared } from './mail-recall';
import { lockReach, readReachedClients, readReachedIds } from './reach';

const listOrAny = (codes: RecallInput['lots']): string[] | null => (codes?.length ? [...new Set(codes)] : null);

/** Inserts the recall, or replaces the one that `id` names. */
async function storeRecall({ db, now }: Scope, input: RecallInput & { id?: string }): Promise<Outcome<{ id: string }>> {
  const catalogue = db.selectFrom('product').select(['id', 'gtin']);
  const products = await (
    input.gtins.length > 0 ? catalogue.where('gtin', '=', anyOf(input.gtins)) : catalogue
  ).execute();
  const known = new Set(products.map(({ gtin }) => gtin));
  const unknown = input.gtins.flatMap((gtin, index) =>
    known.has(gtin) ? [] : { field: `gtins.${index}`, message: gtin },
  );
  if (unknown.length > 0) return refuse('recall_gtin_unknown', unknown);

  const fields = {
    reference: input.reference,
    instruction: input.instruction || null,
    productIds: products.map(({ id }) => id),
    lots: listOrAny(input.lots),
    serials: listOrAny(input.serials),
    expiryFrom: input.expiryFrom ?? null,
    expiryTo: input.expiryTo ?? null,
  };
  const write = input.id
    ? db
        .updateTable('recall')
        .set({ ...fields, amendedAt: now })
        .where('id', '=', input.id)
        .returning('id')
    : db
        .insertInto('recall')
        .values({ ...fields, openedAt: now })
        .returning('id');
  return accept(await write.executeTakeFirstOrThrow());
}

async function lockOpenRecall({ db }: Scope, id: string): Promise<Outcome<{ instruction: string | null }>> {
  const recall = await db
    .selectFrom('recall')
    .select(['instruction', 'liftedAt'])
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  if (!recall) return refuse('not_found');
  return recall.liftedAt ? refuse('recall_lifted') : accept(recall);
}

export async function openRecall(scope: Scope, input: Given<'openRecall'>): Answer<'openRecall'> {
  // With both locks, a shipment or a confirmation either comes first and is in the mail, or is refused.
  await lockStockEntry(scope);
  const stored = await storeRecall(scope, input);
  if (!stored.ok) return stored;
  const { id } = stored.value;
  await lockReach(scope, id);
  await mailAffected(scope, id, await readReachedClients(scope, id));
  return stored;
}

export async function previewRecall(scope: Scope, input: Given<'previewRecall'>): Answer<'previewRecall'> {
  // It is stored and taken back, so that it is counted by the very rule that would block the units.
  await sql`savepoint preview`.execute(scope.db);
  const stored = await storeRecall(scope, input);
  if (!stored.ok) return stored;
  const clients = await readReachedClients(scope, stored.value.id);
  await sql`rollback to savepoint preview`.execute(scope.db);
  return accept({ clients });
}

const areSame = (one = new Set<string>(), other = new Set<string>()): boolean =>
  one.size === other.size && [...one].every((id) => other.has(id));

export async function amendRecall(scope: Scope, input: Given<'amendRecall'>): Answer<'amendRecall'> {
  const { id } = input;
  await lockStockEntry(scope);
  const was = await lockOpenRecall(scope, id);
  if (!was.ok) return was;
  const before = await readReachedIds(scope, id);

  const stored = await storeRecall(scope, input);
  if (!stored.ok) return stored;
  await lockReach(scope, id);

  const after = await readReachedIds(scope, id);
  const hasNewInstruction = (input.instruction || null) !== was.value.instruction;
  const reached = await readReachedClients(scope, id);
  const changed = reached.filter(
    (client) => hasNewInstruction || !areSame(before.get(client.id), after.get(client.id)),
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
