import Papa from 'papaparse';
import type { Column, Table, Value } from './table';

// Spanish and Portuguese Excel splits at semicolons whatever the quotes say, so a cell can also begin inside a text.
const FORMULA_START = /(^|[;\t\r\n])(?=[ "]*[=+\-@])/g;

const cellOf = ({ type }: Column, value: Value): Value =>
  !type && typeof value === 'string' ? value.replace(FORMULA_START, "$1'") : value;

const linesOf = (rows: Value[][]): string => `${Papa.unparse(rows)}\r\n`;

/** RFC 4180 for programs: the same headings, codes and formats in every language. */
export async function* writeCsv({ columns, batches }: Table): AsyncGenerator<string> {
  yield linesOf([columns.map(({ name }) => name)]);
  for await (const rows of batches)
    yield linesOf(rows.map((row) => columns.map((column) => cellOf(column, row[column.name] ?? null))));
}
