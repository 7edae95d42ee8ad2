import type { ProblemDetail } from '@iol/contract';
import { MAX_IMPORT_ROWS, type Language } from '@iol/domain';
import { tidyCell } from '../cells/text';
import { fileFaults, Unreadable } from '../faults';
import { readCsv } from '../table/read-csv';
import { readXlsx } from '../table/read-xlsx';
import type { Cell, TableListener, TableRow } from '../table/table';
import { Findings } from './findings';
import { headingsOf, type Heading } from './headings';
import { readRow, type RowFormat } from './read-row';

export interface Reading<Row> {
  headings: Heading[];
  rows: Row[];
  /** Each row's number in the spreadsheet. */
  numbers: number[];
  errors: ProblemDetail[];
}

// A sheet's full height, so that empty rows have a limit too.
const MAX_ROWS_WITH_EMPTY = 2 ** 20;
const MAX_TITLE_ROWS = 50;
const MAX_HEADINGS = 256;

class EnoughErrors extends Error {}

/** Turns a CSV or XLSX file into typed rows. The table begins at the first row that has every required heading. */
export async function readRows<Row>(
  file: Buffer,
  format: RowFormat<Row>,
  language: Language,
  onProgress: TableListener['onProgress'],
): Promise<Reading<Row>> {
  const { match, check } = headingsOf(format.kind);
  const countHeadings = (cells: Cell[]): number =>
    match(cells.slice(0, MAX_HEADINGS)).filter(({ column }) => column).length;
  const findings = new Findings(language);
  const rows: Row[] = [];
  const numbers: number[] = [];
  let header: (TableRow & { headings: Heading[] }) | undefined;
  let headerInUse: typeof header;
  let likeliestHeader: TableRow | undefined;
  let titles = { sheet: 0, count: 0 };

  function lookForHeader(row: TableRow): void {
    titles = { sheet: row.sheet, count: titles.sheet === row.sheet ? titles.count + 1 : 1 };
    if (titles.count > MAX_TITLE_ROWS) return;
    const headings = match(row.cells);
    if (!check(headings).some(({ isMissing }) => isMissing)) header = { ...row, headings };
    else if (countHeadings(row.cells) > Math.max(1, countHeadings(likeliestHeader?.cells ?? []))) likeliestHeader = row;
  }

  function checkHeader({ number, cells }: TableRow): void {
    for (const { column, fault } of check(match(cells))) findings.add({ row: number, column }, fault);
  }

  function onRow(raw: TableRow): void {
    if (findings.isFull) throw new EnoughErrors();
    if (raw.number > MAX_ROWS_WITH_EMPTY) throw new Unreadable(fileFaults.tooManyRows);
    const row = { ...raw, cells: raw.cells.map(tidyCell) };
    if (row.cells.every((cell) => cell === '')) return;
    if (header?.sheet !== row.sheet) return lookForHeader({ ...row, cells: row.cells.slice(0, MAX_HEADINGS) });
    // Reports repeat their headings on each page.
    if (header.cells.every((cell, index) => cell === (row.cells[index] ?? ''))) return;

    if (!headerInUse) checkHeader((headerInUse = header));
    if (headerInUse !== header) throw new Unreadable(fileFaults.severalSheets);
    if (rows.length === MAX_IMPORT_ROWS) throw new Unreadable(fileFaults.tooManyRows);

    const value = readRow(format, header.headings, row, findings);
    if (!value) return;
    rows.push(value);
    numbers.push(row.number);
  }

  try {
    const isZip = file.subarray(0, 4).equals(Buffer.from('PK\x03\x04'));
    await (isZip ? readXlsx : readCsv)(file, { countHeadings, onRow, onProgress });
    if (!header && likeliestHeader) checkHeader(likeliestHeader);
    else if (!header) findings.add({ row: null }, fileFaults.noHeadings);
  } catch (error) {
    if (error instanceof Unreadable) findings.add({ row: error.row }, error.fault);
    else if (!(error instanceof EnoughErrors)) throw error;
  }
  return { headings: (headerInUse ?? header)?.headings ?? [], rows, numbers, errors: findings.list() };
}
