import { isDeepStrictEqual } from 'node:util';
import type { Language, Translations } from '@iol/domain';
import { accept, refuse, type Outcome } from '../scope';

export type Change = 'created' | 'updated' | 'unchanged';

export interface RowFault {
  /** The row's place in the batch, from 0. */
  index: number;
  field: string;
  message: string;
}

/** One change for each row, in their order. With any fault, nothing was written. */
export type Stored = { ok: true; changes: Change[] } | { ok: false; faults: RowFault[] };

/** What a batch says of one record, and the first row that names it. */
interface Merged<Row> {
  index: number;
  row: Row;
}

/** A record as it is stored and as the batch leaves it. */
export interface Revision<Value> {
  index: number;
  before: Value | undefined;
  after: Value;
}

const contradiction: Translations<string> = {
  es: 'Una fila anterior da otro valor para el mismo registro',
  pt: 'Uma linha anterior dá outro valor para o mesmo registo',
};

/** Joins the rows that share a key. Absent values are dropped, so that spreading a row keeps the stored ones. */
export function mergeRows<Row extends object>(
  rows: Row[],
  keyOf: (row: Row) => string,
  language: Language,
): { merged: Merged<Row>[]; faults: RowFault[] } {
  const byKey = new Map<string, Merged<Row>>();
  const faults: RowFault[] = [];
  rows.forEach((row, index) => {
    const first = byKey.get(keyOf(row)) ?? { index, row: {} as Row };
    byKey.set(keyOf(row), first);
    for (const field in row) {
      if (row[field] === undefined) continue;
      if (first.row[field] === undefined) first.row[field] = row[field];
      else if (!isDeepStrictEqual(first.row[field], row[field]))
        faults.push({ index, field, message: contradiction[language] });
    }
  });
  return { merged: [...byKey.values()], faults };
}

export const isChanged = ({ before, after }: Revision<unknown>): boolean => !isDeepStrictEqual(before, after);

export const changedRecords = <Value>(revisions: Revision<Value>[]): Value[] =>
  revisions.filter(isChanged).map(({ after }) => after);

/** A row that repeats an earlier one is unchanged. */
export function storedAs(rows: unknown[], revisions: Revision<unknown>[]): Stored {
  const changes = rows.map((): Change => 'unchanged');
  for (const { index, before } of revisions.filter(isChanged)) changes[index] = before ? 'updated' : 'created';
  return { ok: true, changes };
}

export const refuseRows = (faults: RowFault[]): Stored => ({
  ok: false,
  faults: faults.toSorted((one, other) => one.index - other.index),
});

/** Answers a form that was stored as a batch. */
export function answerForm(stored: Stored): Outcome<Record<string, never>> {
  if (stored.ok) return accept({});
  const errors = stored.faults.map(({ field, message }) => ({ field, message }));
  return refuse('invalid_input', errors);
}
