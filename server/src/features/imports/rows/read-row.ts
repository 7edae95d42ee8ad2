import { fieldErrorsIn } from '@iol/contract';
import type { ImportColumn, ImportKind } from '@iol/domain';
import type * as z from 'zod';
import type { CellReader } from '../cells/text';
import { fileFaults, Unreadable } from '../faults';
import type { Cell, TableRow } from '../table/table';
import type { Findings, Place } from './findings';
import type { Heading } from './headings';

/** How one kind's cells become a row. */
export interface RowFormat<Row> {
  kind: ImportKind;
  readers: Partial<Record<ImportColumn, CellReader>>;
  /** What an empty cell means, where that is more than "not given". */
  blanks?: Partial<Record<ImportColumn, unknown>>;
  shape: z.ZodType<Row>;
}

// What people and databases put in a cell that has no value.
const NO_VALUE = /^(|[-–—]|n\/[ad]|null)$/i;
const UNIT = /^[([]?(D|€|EUR|%|uds?\.?|un\.?|dd\/mm\/aaaa)[)\]]?$/i;
const TOTAL = /^((sub)?tota(l|les|is)( general| geral)?|suma|soma):?$/i;
const FIGURE = /^-?[\d., €]*$/;

/** A row that is empty, gives the columns' units or sums them. */
export function holdsNoRecord(cells: Cell[]): boolean {
  const [first, ...rest] = cells.filter(
    (cell) => typeof cell !== 'string' || !(NO_VALUE.test(cell) || UNIT.test(cell)),
  );
  return first === undefined || (TOTAL.test(String(first)) && rest.every((cell) => FIGURE.test(String(cell))));
}

export function readRow<Row>(
  { readers, blanks, shape }: RowFormat<Row>,
  headings: Heading[],
  { number: row, cells, mayBeShifted }: TableRow,
  findings: Findings,
): Row | undefined {
  if (mayBeShifted && cells.slice(headings.length).some((cell) => cell !== '')) {
    return void findings.add({ row }, fileFaults.extraCells);
  }

  const placeOf = (index: number): Place => ({ row, column: headings[index]?.text, cell: cells[index] });
  const values: Record<string, unknown> = {};
  const failed: unknown[] = [];
  headings.forEach(({ column }, index) => {
    if (!column) return;
    const cell = cells[index] ?? '';
    try {
      values[column] =
        typeof cell === 'string' && NO_VALUE.test(cell)
          ? blanks?.[column]
          : readers[column]?.(cell, (mark, isCertain) => findings.noteDecimalMark(placeOf(index), mark, isCertain));
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      failed.push(column);
      findings.add(placeOf(index), error.fault);
    }
  });

  // Giving zod the messages slows it down, so only a wrong row gets them.
  const { data } = shape.safeParse(values);
  const { error } = data ? {} : shape.safeParse(values, { error: fieldErrorsIn(findings.language) });
  for (const {
    path: [field],
    message,
  } of error?.issues ?? []) {
    if (!failed.includes(field)) findings.add(placeOf(headings.findIndex(({ column }) => column === field)), message);
    failed.push(field);
  }
  return data;
}
