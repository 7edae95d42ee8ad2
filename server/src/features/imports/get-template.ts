import { Readable } from 'node:stream';
import { spreadsheetTypes } from '@iol/contract';
import { importColumnsOf, importHeadings, importKindWords, type ImportColumn } from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { accept, type Scope } from '../../scope';
import { spreadsheet, type Column } from '../../spreadsheets';

// In the other columns, formatted as text, Excel keeps leading zeros and long numbers.
const notText: ImportColumn[] = [
  'dioptre',
  'cylinder',
  'expiry',
  'qty',
  'issuedAt',
  'dueAt',
  'total',
  'unitPrice',
  'taxRate',
];

export async function getImportTemplate(
  { language, settings }: Scope,
  { kind, format }: Given<'getImportTemplate'>,
): Answer<'getImportTemplate'> {
  const columns = importColumnsOf(kind).map(({ column }): Column => ({
    name: column,
    heading: importHeadings[column][language],
    type: notText.includes(column) ? 'number' : undefined,
  }));
  const title = importKindWords[language][kind];
  const name = title.toLowerCase();

  if (format === 'csv') {
    // Without the byte-order mark, Excel would misread the accents.
    const body = Buffer.from(`\uFEFF${columns.map(({ heading }) => heading).join(';')}\r\n`);
    return accept({ fileName: `${name}.csv`, mediaType: spreadsheetTypes.csv, body });
  }
  const empty = { title, columns, timeZone: settings.SUPPLIER_TIME_ZONE, batches: Readable.from([]) };
  return accept(spreadsheet(name, format, empty));
}
