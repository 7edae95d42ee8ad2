import { isDeepStrictEqual } from 'node:util';
import { loggedFields, loggedValue, type LoggedChange } from '@iol/contract';
import { takeTurn } from '../db/take-turn';
import type { Outcome, Scope } from '../scope';
import { readRecords, type NamedRecord } from './read-records';

interface Write extends Pick<LoggedChange, 'action' | 'by'> {
  input: object;
  /** It replaces the fields of the record that `id`, or else `clientId`, names. */
  isEdit?: boolean;
}

const ID = /(?<=")[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(?=")/g;
const MAX_SUBJECTS = 500;

const idsIn = (value: unknown): string[] => [...new Set(JSON.stringify([value]).match(ID))].slice(0, MAX_SUBJECTS);

function detailsOf(given: Record<string, unknown>, was?: NamedRecord, is?: NamedRecord): object[] {
  return loggedFields.flatMap((field) => {
    if (!was || !is || !(field in was.fields))
      return loggedValue.safeParse(given[field]).success ? [{ field, value: given[field] }] : [];
    const [before, value] = [was.fields[field], is.fields[field]];
    return isDeepStrictEqual(before, value) ? [] : [{ field, before, value }];
  });
}

/** Runs a supplier's write and, if it is accepted, logs it in the same transaction. */
export async function logged<Value>(
  { db, now, actor }: Scope,
  { action, by, input, isEdit }: Write,
  write: () => Promise<Outcome<Value>>,
): Promise<Outcome<Value>> {
  const named: { id?: string; clientId?: string; client?: string } = input;
  const editedId = isEdit && (named.id ?? named.clientId);
  // Two edits at once would both read the same "before".
  if (editedId) await takeTurn(db, 'editing', editedId);
  const before = await readRecords(db, idsIn(input));

  const outcome = await write();
  if (!outcome.ok) return outcome;

  const ownersOf = (records: NamedRecord[]): unknown[] => records.map(({ fields }) => fields.clientId);
  const after = await readRecords(db, idsIn([ownersOf(before), input, outcome.value]), named.client);
  const deleted = before.filter(({ id }) => !after.some((record) => record.id === id));
  const subjects = [...after, ...deleted].map(({ kind, id, name }) => ({ kind, id, name }));
  const [was, is] = [before, after].map((records) => records.find(({ id }) => id === editedId));

  await db
    .insertInto('changeLog')
    .values({
      at: now,
      actorId: actor.id,
      actorName: actor.name,
      by,
      action,
      clientIds: subjects.filter(({ kind }) => kind === 'client').map(({ id }) => id),
      subjects: JSON.stringify(subjects),
      details: JSON.stringify(detailsOf({ ...input, ...(outcome.value as object) }, was, is)),
    })
    .execute();
  return outcome;
}
