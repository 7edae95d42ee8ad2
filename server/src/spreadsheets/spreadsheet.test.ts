import { buffer, text } from 'node:stream/consumers';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import { writeCsv } from './write-csv';
import { writeXlsx } from './write-xlsx';

function tableOf(columns, ...batches) {
  async function* read() {
    yield* batches;
  }
  return { title: 'Existencias', timeZone: 'Europe/Madrid', columns, batches: read() };
}

const notes = (...batches) =>
  tableOf([{ name: 'note', heading: 'Nota' }], ...batches.map((batch) => batch.map((note) => ({ note }))));

const lenses = () =>
  tableOf(
    [
      { name: 'gtin', heading: 'GTIN' },
      { name: 'lot', heading: 'Lote' },
      { name: 'dioptre', heading: 'Dioptría', type: 'power' },
      { name: 'expiry', heading: 'Caducidad', type: 'day' },
      { name: 'at', heading: 'Fecha', type: 'instant' },
      { name: 'status', heading: 'Estado', words: { in_stock: 'En stock' } },
    ],
    [
      {
        gtin: '08400000000017',
        lot: null,
        dioptre: '-3.50',
        expiry: '2029-05-31',
        at: '2027-06-30T22:00:00.000Z',
        status: 'in_stock',
      },
    ],
  );

const sheetsOf = async (...given) => readExcelFile(await buffer(writeXlsx(...given)));

test('CSV is plain: codes, ISO dates, leading zeros and negative numbers', async () => {
  expect(await text(writeCsv(lenses()))).toBe(
    'gtin,lot,dioptre,expiry,at,status\r\n08400000000017,,-3.50,2029-05-31,2027-06-30T22:00:00.000Z,in_stock\r\n',
  );
});

test.each([
  ['=1+1', "'=1+1"],
  ['+A1', "'+A1"],
  ['-2+3', "'-2+3"],
  ['@SUM(A1)', "'@SUM(A1)"],
  [' =1', "' =1"],
  ['caja;=1+1', "caja;'=1+1"],
  ['caja\n=1+1', "caja\n'=1+1"],
  ['Caja "A", 2-3; rota', 'Caja "A", 2-3; rota'],
])('CSV writes the text %j as %j', async (typed, written) => {
  expect(Papa.parse(await text(writeCsv(notes([typed]))), { delimiter: ',' }).data[1]).toEqual([written]);
});

test("XLSX has words, real numbers and dates, and times on the zone's clocks", async () => {
  const [{ data }] = await sheetsOf(lenses());

  expect(data).toEqual([
    ['GTIN', 'Lote', 'Dioptría', 'Caducidad', 'Fecha', 'Estado'],
    ['08400000000017', null, -3.5, new Date('2029-05-31'), new Date('2027-07-01T00:00Z'), 'En stock'],
  ]);
});

test('XLSX keeps any text as text', async () => {
  const [{ data }] = await sheetsOf(notes(['=1+1', '<b> & "ñ"', 'uno\ndos', 'A\u001dB']));

  expect(data.flat()).toEqual(['Nota', '=1+1', '<b> & "ñ"', 'uno\ndos', 'AB']);
});

test('XLSX goes on in another sheet when one is full, and never adds an empty one', async () => {
  expect(await sheetsOf(notes(['a', 'b', 'c'], ['d']), 3)).toEqual([
    { sheet: 'Existencias', data: [['Nota'], ['a'], ['b']] },
    { sheet: 'Existencias 2', data: [['Nota'], ['c'], ['d']] },
  ]);
});

test('a table with no rows keeps its headings', async () => {
  expect(await text(writeCsv(notes()))).toBe('note\r\n');
  expect(await sheetsOf(notes())).toEqual([{ sheet: 'Existencias', data: [['Nota']] }]);
});

test('XLSX formats its text columns as text from top to bottom, so that a typed serial keeps its zeros', async () => {
  const parts = unzipSync(await buffer(writeXlsx(lenses())));
  const formats = strFromU8(parts['xl/styles.xml'])
    .split('<cellXfs')[1]
    .match(/<xf\b[^>]*>/g);
  const columns = strFromU8(parts['xl/worksheets/sheet1.xml']).matchAll(/<col [^>]*style="(\d+)"/g);

  const areText = [...columns].map(([, style]) => formats[style].includes('numFmtId="49"'));
  expect(areText).toEqual([true, true, false, false, false, true]);
});
