import { strToU8, zipSync } from 'fflate';
import { builtServerForFile } from '../support/built-server';
import { buildAdministrator } from '../support/clinic';

const HEAP_MEGABYTES = 256;

const server = builtServerForFile();
let administrator;

beforeAll(async () => {
  await server.start({ NODE_OPTIONS: `--max-old-space-size=${HEAP_MEGABYTES}` });
  administrator = await buildAdministrator(server);
});

const doubling = Array.from({ length: 40 }, (_, level) => `<!ENTITY e${level + 1} "&e${level};&e${level};">`);
const entities = `<!DOCTYPE a [<!ENTITY e0 "ha">${doubling.join('')}]>`;

function zip(parts) {
  const bytes = Object.entries(parts).map(([path, text]) => [path, strToU8(text)]);
  return Buffer.from(zipSync(Object.fromEntries(bytes), { level: 1 }));
}

const workbook = (sheet) =>
  zip({
    'xl/_rels/workbook.xml.rels':
      '<R><L Id="1" Target="worksheets/a.xml"/><L Type="x/sharedStrings" Target="sharedStrings.xml"/></R>',
    'xl/workbook.xml': '<workbook><sheet r:id="1"/></workbook>',
    'xl/sharedStrings.xml': '<sst/>',
    'xl/worksheets/a.xml': sheet,
  });

const sheetOf = (text) =>
  `<worksheet><sheetData><row><c t="inlineStr"><is><t>${text}</t></is></c></row></sheetData></worksheet>`;

function declaring(size, file) {
  file.writeUInt32LE(size, file.lastIndexOf('PK\x01\x02') + 24);
  return file;
}

test.each([
  ['XML whose entities double 40 times', () => `${entities}<Invoice>&e40;</Invoice>`, 'DOCTYPE'],
  [
    'XML with an outside entity',
    () => '<!DOCTYPE a [<!ENTITY e SYSTEM "absent.txt">]><Invoice>&e;</Invoice>',
    'DOCTYPE',
  ],
  ['XML nested 51 deep', () => '<a>'.repeat(51) + '</a>'.repeat(51), 'demasiados'],
  ['XML of 21 MB', () => `<Invoice>${'x'.repeat(21 * 2 ** 20)}</Invoice>`, '20 MB'],
  ['XML nested millions deep', () => '<a>'.repeat(5e6), 'demasiados'],
  ['XML of millions of elements', () => `<Invoice>${'<a/>'.repeat(4e6)}</Invoice>`, 'demasiados'],
  ['a sheet whose entities double 40 times', () => workbook(entities + sheetOf('&e40;')), /./],
  ['a sheet nested a million deep', () => workbook('<a>'.repeat(1e6)), 'dañado'],
  ['a sheet that unpacks to 4 GB', () => declaring(4e9, workbook(sheetOf('x'))), 'ocupa demasiado'],
  [
    'shared strings that unpack to 60 MB',
    () => declaring(6e7, zip({ 'xl/sharedStrings.xml': '<sst/>' })),
    'ocupa demasiado',
  ],
  ['a workbook of 2,001 parts', () => zip({ ...Array(2001).fill('') }), 'ocupa demasiado'],
  ['a sheet larger than it declares', () => declaring(1000, workbook(sheetOf('x'.repeat(1e6)))), 'dañado'],
  ['a cell of 10 MB', () => workbook(sheetOf('x'.repeat(1e7))), 'ocupa demasiado'],
  ['a CSV row of 40 million cells', () => ';'.repeat(4e7), 'demasiado larga'],
])(`%s is refused within a heap of ${HEAP_MEGABYTES} MB`, async (_, write, reason) => {
  const { body } = await administrator.send('importFile', { kind: 'invoices' }, { file: Buffer.from(write()) });
  expect(body).toMatchObject({ code: 'import_refused' });
  expect(body.errors[0].message).toMatch(reason);
});
