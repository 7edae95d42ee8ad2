import type { ProblemDetail } from '@iol/contract';
import { MAX_IMPORT_ROWS, type Language } from '@iol/domain';
import type { TableListener, TableRow } from '../table/table';
import { Findings } from './findings';
import type { Heading } from './headings';
import { readRow, type RowFormat } from './read-row';
import { isWorkbook, walkTable } from './walk-table';

interface Reading<Row> {
  headings: Heading[];
  rows: Row[];
  /** Each row's number in the spreadsheet. */
  numbers: number[];
  errors: ProblemDetail[];
}

function mayHaveTooManyRows(file: Buffer): boolean {
  let lineEnd = -1;
  for (let lines = 0; lines <= MAX_IMPORT_ROWS; lines++) {
    lineEnd = file.indexOf(0x0a, lineEnd + 1);
    if (lineEnd < 0) return false;
  }
  return lineEnd < file.length - 1 && !isWorkbook(file);
}

/** Turns a CSV or XLSX file into typed rows. */
export async function readRows<Row>(
  file: Buffer,
  format: RowFormat<Row>,
  language: Language,
  onProgress: TableListener['onProgress'],
): Promise<Reading<Row>> {
  const findings = new Findings(language);
  const walk = { kind: format.kind, findings, onProgress };
  const rows: Row[] = [];
  const numbers: number[] = [];

  function onRecord(record: TableRow, headings: Heading[]): void {
    const row = readRow(format, headings, record, findings);
    if (!row) return;
    rows.push(row);
    numbers.push(record.number);
  }

  // Counting alone refuses a file that is too long in a fraction of the time, and keeps none of it.
  if (mayHaveTooManyRows(file)) await walkTable(file, { ...walk, onProgress: () => onProgress(0) });
  const headings = findings.list().length > 0 ? [] : await walkTable(file, { ...walk, onRecord });
  return { headings, rows, numbers, errors: findings.list() };
}
