import { Readable } from 'node:stream';
import { spreadsheetTypes, type SpreadsheetFormat } from '@iol/contract';
import type { FileAnswer } from '../http/handler';
import type { Table } from './table';
import { writeCsv } from './write-csv';
import { writeXlsx } from './write-xlsx';

export type { Column, Value } from './table';

const writers = { csv: writeCsv, xlsx: writeXlsx };

/** The answer of a `longRead` route. `name` is the file's, without its extension. */
export function spreadsheet<Name extends string>(
  name: string,
  format: SpreadsheetFormat,
  table: Table<Name>,
): FileAnswer {
  const body = Readable.from(writers[format](table), { objectMode: false });
  return { fileName: `${name}.${format}`, mediaType: spreadsheetTypes[format], body };
}
