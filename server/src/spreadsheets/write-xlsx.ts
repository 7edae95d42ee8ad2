import { Zip, ZipDeflate } from 'fflate';
import type { Table } from './table';
import { SHEET_END, sheetStart, workbookParts } from './xlsx-parts';
import { headingRow, rowWriter } from './xlsx-rows';

const EXCEL_MAX_ROWS = 1_048_576;

/**
 * A workbook for people, in their language. Rows that overflow a sheet go on in the next.
 * write-excel-file takes all its rows at once, and these may be millions.
 */
export async function* writeXlsx(table: Table, rowsInSheet = EXCEL_MAX_ROWS): AsyncGenerator<Uint8Array> {
  const { title, columns, timeZone, batches } = table;
  const zipped: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    zipped.push(chunk);
  });
  function addFile(path: string): ZipDeflate {
    const file = new ZipDeflate(path, { level: 1 });
    zip.add(file);
    return file;
  }

  const writeRow = rowWriter(columns, timeZone);
  const start = sheetStart(columns) + headingRow(columns);
  let [sheetCount, rowNumber, xml] = [1, 1, start];
  let sheet = addFile('xl/worksheets/sheet1.xml');

  for await (const rows of batches) {
    for (const row of rows) {
      if (rowNumber === rowsInSheet) {
        sheet.push(Buffer.from(xml + SHEET_END), true);
        sheet = addFile(`xl/worksheets/sheet${++sheetCount}.xml`);
        [rowNumber, xml] = [1, start];
      }
      xml += writeRow(++rowNumber, row);
    }
    sheet.push(Buffer.from(xml));
    xml = '';
    yield* zipped.splice(0);
  }

  sheet.push(Buffer.from(xml + SHEET_END), true);
  for (const [path, part] of workbookParts(title, sheetCount)) addFile(path).push(Buffer.from(part), true);
  zip.end();
  yield* zipped;
}
