import { constants, deflateRawSync } from 'node:zlib';
import { Zip, ZipPassThrough } from 'fflate';
import type { Table } from './table';
import { SHEET_END, sheetStart, workbookParts } from './xlsx-parts';
import { headingRow, rowWriter } from './xlsx-rows';

const EXCEL_MAX_ROWS = 1_048_576;

/** Node's zlib is several times faster than fflate's own. Flushed pieces join into one deflate stream. */
class DeflatedFile extends ZipPassThrough {
  override compression = 8;

  protected override process(chunk: Uint8Array, isLast: boolean): void {
    const finishFlush = isLast ? constants.Z_FINISH : constants.Z_SYNC_FLUSH;
    this.ondata(null, deflateRawSync(chunk, { level: 1, finishFlush }), isLast);
  }
}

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
  function addFile(path: string): DeflatedFile {
    const file = new DeflatedFile(path);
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
