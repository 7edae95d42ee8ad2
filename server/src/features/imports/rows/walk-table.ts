import { MAX_IMPORT_ROWS, type ImportKind } from '@iol/domain';
import { tidyCell } from '../cells/text';
import { fileFaults, Unreadable } from '../faults';
import { readCsv } from '../table/read-csv';
import { readXlsx } from '../table/read-xlsx';
import type { Cell, TableListener, TableRow } from '../table/table';
import type { Findings } from './findings';
import { headingsOf, type Heading } from './headings';
import { holdsNoRecord } from './read-row';

interface Walk extends Pick<TableListener, 'onProgress'> {
  kind: ImportKind;
  findings: Findings;
  onRecord?(row: TableRow, headings: Heading[]): void;
}

// A sheet's full height, so that empty rows have a limit too.
const MAX_ROWS_WITH_EMPTY = 2 ** 20;
const MAX_TITLE_ROWS = 50;
const MAX_HEADINGS = 256;

class EnoughErrors extends Error {}

export const isWorkbook = (file: Buffer): boolean => file.toString('latin1', 0, 4) === 'PK\x03\x04';

/** Visits a file's records and gives its headings. The table begins at the first row that has every required one. */
export async function walkTable(file: Buffer, { kind, findings, onRecord, onProgress }: Walk): Promise<Heading[]> {
  const { match, check } = headingsOf(kind);
  const countHeadings = (cells: Cell[]): number =>
    match(cells.slice(0, MAX_HEADINGS)).filter(({ column }) => column).length;
  let header: (TableRow & { headings: Heading[] }) | undefined;
  let headerInUse: typeof header;
  let likeliestHeader: TableRow | undefined;
  let titles = { sheet: 0, count: 0 };
  let records = 0;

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
    if (holdsNoRecord(row.cells)) return;
    if (header?.sheet !== row.sheet) return lookForHeader({ ...row, cells: row.cells.slice(0, MAX_HEADINGS) });
    // Reports repeat their headings on each page.
    if (header.cells.every((cell, index) => cell === (row.cells[index] ?? ''))) return;

    if (!headerInUse) checkHeader((headerInUse = header));
    if (headerInUse !== header) throw new Unreadable(fileFaults.severalSheets);
    if (++records + (row.rowsBelow ?? 0) > MAX_IMPORT_ROWS) throw new Unreadable(fileFaults.tooManyRows);
    onRecord?.(row, header.headings);
  }

  try {
    await (isWorkbook(file) ? readXlsx : readCsv)(file, { countHeadings, onRow, onProgress });
    if (!header && likeliestHeader) checkHeader(likeliestHeader);
    else if (!header) findings.add({ row: null }, fileFaults.noHeadings);
  } catch (error) {
    if (error instanceof Unreadable) findings.add({ row: error.row }, error.fault);
    else if (!(error instanceof EnoughErrors)) throw error;
  }
  return (headerInUse ?? header)?.headings ?? [];
}
