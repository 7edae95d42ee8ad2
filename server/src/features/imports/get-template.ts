import { importColumnsOf, importHeadings, importKindWords, type ImportColumn } from '@iol/domain';
import writeExcelFile from 'write-excel-file/universal';
import type { Answer, Given } from '../../http/handler';
import { accept, type Scope } from '../../scope';

const FORMATTED_ROWS = 1000;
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
  { language }: Scope,
  { kind, format }: Given<'getImportTemplate'>,
): Answer<'getImportTemplate'> {
  const columns = importColumnsOf(kind).map(({ column }) => column);
  const headings = columns.map((column) => importHeadings[column][language]);
  const fileName = `${importKindWords[language][kind].toLowerCase()}.${format}`;
  if (format === 'csv') {
    // Without the byte-order mark, Excel would misread the accents.
    return accept({
      fileName,
      mediaType: 'text/csv; charset=utf-8',
      body: Buffer.from(`\uFEFF${headings.join(';')}\r\n`),
    });
  }

  // In cells formatted as text, Excel keeps leading zeros and long numbers.
  const emptyRow = columns.map((column) => (notText.includes(column) ? null : { type: String, format: '@' }));
  const sheet = [
    headings.map((value) => ({ value, fontWeight: 'bold' as const })),
    ...Array.from({ length: FORMATTED_ROWS }, () => emptyRow),
  ];
  const widths = headings.map(({ length }) => ({ width: Math.max(18, length + 4) }));
  const workbook = await writeExcelFile(sheet, { columns: widths, stickyRowsCount: 1 }).toBlob();
  return accept({ fileName, body: Buffer.from(await workbook.arrayBuffer()) });
}
