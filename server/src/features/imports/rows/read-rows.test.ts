import { gs1CheckDigit } from '@iol/domain';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/universal';
import * as z from 'zod';
import { readDay } from '../cells/days';
import { readPower, readPrice, readRate } from '../cells/numbers';
import { listOf, readCode, readGtin, readPostalCode, readText } from '../cells/text';
import { readRows } from './read-rows';

const HEADINGS = ['gtin', 'kind', 'model'];

/** Reads a file whose `model` column goes through that reader. */
function read(file, model = readText) {
  const format = { kind: 'products', readers: { gtin: readText, kind: readText, model }, shape: z.looseObject({}) };
  return readRows(Buffer.from(file), format, 'es', async () => {});
}

const tableOf = (cells) => [HEADINGS, ...cells.map((cell) => ['a', 'b', cell])];
const csvOf = (cells) => Papa.unparse(tableOf(cells), { delimiter: ';' });
const xlsxOf = (cells) => workbookOf(tableOf(cells));

async function workbookOf(...tables) {
  const workbook = await writeExcelFile(tables.map((data, index) => ({ data, sheet: `Hoja${index}` }))).toBlob();
  return Buffer.from(await workbook.arrayBuffer());
}

async function valuesIn(file, reader) {
  const { rows, errors } = await read(await file, reader);
  expect(errors).toEqual([]);
  return rows.map(({ model }) => model);
}

const messagesOf = async (file, reader) =>
  (await read(await file, reader)).errors.map(({ message }) => message).join('\n');

const inline = (text) => `<x:c t="inlineStr"><x:is><x:t>${text}</x:t></x:is></x:c>`;

/** A workbook as an ERP writes it: prefixed names, no shared strings and no cell addresses. */
function handMadeWorkbook(cell, { properties = '', parts = {} } = {}) {
  const rows = `<x:row>${HEADINGS.map(inline).join('')}</x:row><x:row r="7">${inline('a') + inline('b') + cell}</x:row>`;
  const xml = {
    'xl/_rels/workbook.xml.rels':
      '<R><L Id="1" Target="/xl/worksheets/a.xml"/><L Type="x/styles" Target="styles.xml"/></R>',
    'xl/workbook.xml': `<x:workbook>${properties}<x:sheet r:id="1"/></x:workbook>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    'xl/worksheets/a.xml': `\uFEFF<?xml version="1.0"?><x:worksheet><x:sheetData>${rows}</x:sheetData></x:worksheet>`,
    ...parts,
  };
  return zipSync(Object.fromEntries(Object.entries(xml).map(([path, text]) => [path, strToU8(text)])), { level: 1 });
}

describe('cells', () => {
  test.each([
    ['21.5', readPower, ['21,50', '+21,5', '21.5', '+21,50 D']],
    ['-2.25', readPower, ['-2,25', '−2.25', '2,25-', '(2,25)']],
    ['1234.56', readPrice, ['1.234,56', '1,234.56', '1\u00a0234,56 €', '€1234.560']],
    ['1000000', readPrice, ['1.000.000', '1000000,00']],
    ['21', readRate, ['21 %', '21', '21,00%']],
    [
      '2029-05-31',
      readDay,
      ['31/05/2029', '31-5-29', '31.05.2029', '2029/05/31', '20290531', '31/05/2029 0:00', '2029-05-31T00:00:00Z'],
    ],
    ['2029-10-01', readDay, ['1-oct-29', '01/out/2029', '1 de Outubro de 2029', 'Oct 1, 2029', '01/10/2029']],
    [
      '00012345678905',
      readGtin,
      ['12345678905', '00012345678905', "'012345678905", '="012345678905"', '12345678905,00'],
    ],
    ['08001', readPostalCode, ['8001', '08001']],
    ['24E05', readCode, ['24E05', '\u200b24E05\u00a0']],
    ['Quirófano SÃO JOÃO', readText, ['Quiro\u0301fano  SÃO\nJOÃO']],
    [undefined, readText, ['', '-', 'N/A', 'NULL']],
  ])('%s is read however it is spelt', async (value, reader, spellings) => {
    expect(await valuesIn(csvOf(spellings), reader)).toEqual(spellings.map(() => value));
  });

  test.each([
    ['8,43E+12', readGtin, 'notación científica'],
    ['8,43E+12', listOf(readGtin), 'notación científica'],
    ['2.5921E+11', readCode, 'notación científica'],
    ['12345678906', readGtin, 'dígito de control'],
    ['1.234', readPrice, 'miles o decimales'],
    ['1,234', readPrice, 'miles o decimales'],
    ['1.23.4', readPrice, 'No es un número'],
    ['21 %', readPower, 'No es un número'],
    ['0,21', readRate, 'porcentaje o una fracción'],
    ['05/31/2029', readDay, 'el mes delante'],
    ['05/2029', readDay, 'falta el día'],
    ['31/02/2029', readDay, 'No es una fecha'],
    ['47269', readDay, 'formato de fecha'],
    ['2029-05-30T22:00:00Z', readDay, 'UTC'],
    ['#¡REF!', readText, 'fórmula'],
    ['AlmacÃ©n', readText, 'letras dañadas'],
  ])('%s is refused with its cause', async (cell, reader, cause) => {
    expect((await read(csvOf([cell]), reader)).errors).toEqual([
      { row: 2, column: 'model', message: expect.stringContaining(cause) },
    ]);
  });

  test('three decimals stand only when the other numbers prove their mark', async () => {
    expect(await valuesIn(csvOf(['1,234', '2,50']), readPrice)).toEqual(['1.234', '2.5']);
    expect(await messagesOf(csvOf(['1.234', '2,50']), readPrice)).toContain('ambiguo');
    expect(await messagesOf(csvOf(['1,234', '2,50', '2.50']), readPrice)).toContain('ambiguo');
  });

  test('any amount reads back as each locale prints it', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.integer()),
        fc.constantFrom('es-ES', 'pt-PT', 'en-GB', 'de-DE'),
        async (cents, locale) => {
          const printed = cents.map((each) =>
            (each / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' }),
          );
          expect(await valuesIn(csvOf(printed), readPrice)).toEqual(cents.map((each) => String(each / 100)));
        },
      ),
    ));

  test('any day reads back as Spain and Portugal print it', () => {
    const dates = fc.date({ min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true });
    return fc.assert(
      fc.asyncProperty(
        dates,
        fc.constantFrom('es-ES', 'pt-PT'),
        fc.constantFrom('short', 'medium', 'long'),
        async (date, locale, dateStyle) => {
          const printed = date.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
          expect(await valuesIn(csvOf([printed]), readDay)).toEqual([date.toISOString().slice(0, 10)]);
        },
      ),
    );
  });

  test('any GTIN survives being kept as a number', () =>
    fc.assert(
      fc.property(fc.bigInt(10n ** 6n, 10n ** 13n - 1n), (body) => {
        const gtin = body + gs1CheckDigit(String(body));
        expect(readGtin(Number(gtin))).toBe(gtin.padStart(14, '0'));
      }),
    ));
});

describe('text files', () => {
  test('any table reads back, with its row numbers, however it is saved', () => {
    const words = fc.array(fc.constantFrom('Clínica', 'Coruña', 'São João', '5 €', 'a;b', 'c,d', '"Sur"', 'x|y'), {
      minLength: 1,
      maxLength: 4,
    });
    const saving = fc.record({
      delimiter: fc.constantFrom(';', ',', '\t'),
      newline: fc.constantFrom('\r\n', '\n', '\r'),
      quotes: fc.boolean(),
      encoding: fc.constantFrom('utf8', 'windows-1252', 'utf16le', 'utf16be'),
      addBOM: fc.boolean(),
      above: fc.array(fc.constantFrom(['Catálogo, enero; versión 2'], [''], ['', '', '']), { maxLength: 3 }),
    });
    return fc.assert(
      fc.asyncProperty(
        fc.array(
          words.map((each) => each.join(' ')),
          { maxLength: 300, size: 'max' },
        ),
        saving,
        async (cells, { above, encoding, addBOM, ...dialect }) => {
          const text = Papa.unparse([...above, ...tableOf(cells)], dialect);
          const { rows, numbers, errors } = await read(
            iconv.encode(text, encoding, { addBOM: addBOM || encoding.startsWith('utf16') }),
          );
          expect(errors).toEqual([]);
          expect(rows.map(({ model }) => model)).toEqual(cells);
          expect(numbers).toEqual(cells.map((_, index) => above.length + index + 2));
        },
      ),
    );
  });

  test.each(['windows-1252', 'utf8', 'utf16le'])('an accent far down a long file is read in %s', async (encoding) => {
    const file = iconv.encode(csvOf([...Array(3000).fill('x'.repeat(100)), 'Quirófano']), encoding);
    expect((await valuesIn(file)).at(-1)).toBe('Quirófano');
  });

  test.each(['windows-1252', 'utf8'])(
    'a lone accent is read in %s, wherever a sample would cut it',
    async (encoding) => {
      for (const place of [2047, 2048, 4095, 4096]) {
        const cell = `${'x'.repeat(place - csvOf(['']).length)}ó${'x'.repeat(40_000)}`;
        expect(await valuesIn(iconv.encode(csvOf([cell]), encoding))).toEqual([cell]);
      }
    },
  );

  test('a file that changes its encoding far down is refused at that row', async () => {
    const start = Buffer.from(csvOf(Array(3000).fill('Almacén de quirófano')));
    const { errors } = await read(Buffer.concat([start, iconv.encode('\r\na;b;Coruña', 'windows-1252')]));
    expect(errors).toMatchObject([{ row: 3002, message: expect.stringContaining('letras dañadas') }]);
  });

  test("a report's units, repeated headings, totals and padding are passed over", async () => {
    const report = 'gtin;kind;model\n-;;(D)\na;b;c\ngtin;kind;model\nTotal;Visión;d\nTotal;;1.200,50\n\x1a';
    expect(await valuesIn(report)).toEqual(['c', 'd']);
  });

  test('rows are numbered as Excel shows them', async () => {
    const { numbers } = await read('sep=;\r\nTítulo\r\n GTIN ;TIPO;módelo *\r\na;b;"dos\nlíneas"\r\n\r\n;;\na;b;c');
    expect(numbers).toEqual([3, 6]);
  });

  test.each([
    ['', null, 'encabezados'],
    ['gtin;model\na;b', 1, 'Falta la columna «Tipo»'],
    ['gtin;kind;model;Modelo\na;b;c;d', 1, 'repetida'],
    ['gtin;kind;model;cilindo\na;b;c;d', 1, 'Si es «Cilindro»'],
    ['gtin,kind,model\na,b,21,50', 2, 'más celdas'],
    ['gtin;kind;model\na;b;"c\na;b;c', 2, 'comillas'],
  ])('%j is refused', async (file, row, cause) => {
    expect((await read(file)).errors).toMatchObject([{ row, message: expect.stringContaining(cause) }]);
  });

  test('reading stops at the hundredth error', async () => {
    expect((await read(csvOf(Array(500).fill('x')), readDay)).errors).toHaveLength(100);
  });

  test('a file of more than 200,000 rows is refused', async () => {
    expect(await messagesOf(`gtin;kind;model\n${'a\n'.repeat(200_001)}`)).toContain('más de 200.000 filas');
  });
});

describe('workbooks', () => {
  const date = new Date('2029-05-01');

  test.each([
    [{ value: 0.21, format: '0%' }, readRate, '21'],
    [{ value: 21, format: '0" %"' }, readRate, '21'],
    [{ value: 21.5, format: '+0.00" D"' }, readPower, '21.5'],
    [1.234, readPrice, '1.234'],
    [0.1 + 0.2, readPrice, '0.3'],
    [{ value: date, format: 'mm/dd/yyyy' }, readDay, '2029-05-01'],
    [{ value: 42, format: '00000' }, readCode, '00042'],
    [259210020361234, readCode, '259210020361234'],
    ['Ojos & <Más>', readText, 'Ojos & <Más>'],
  ])('the cell %j is read as it shows', async (cell, reader, value) => {
    expect(await valuesIn(xlsxOf([cell]), reader)).toEqual([value]);
  });

  test.each([
    [2592100203612340, readCode, 'ha perdido cifras'],
    [{ value: date, format: 'dd-mmm' }, readCode, 'convertido en una fecha'],
    [{ value: date, format: 'mmm-yy' }, readDay, 'falta el día'],
  ])('the cell %j is refused', async (cell, reader, cause) => {
    expect(await messagesOf(xlsxOf([cell]), reader)).toContain(cause);
  });

  test('formulas give their results, and dates may count from 1904', async () => {
    const workbook = handMadeWorkbook('<x:c s="1"><x:f>1+2</x:f><x:v>45807</x:v></x:c>', {
      properties: '<x:workbookPr date1904="1"/>',
    });
    expect(await read(workbook, readDay)).toMatchObject({ rows: [{ model: '2029-05-31' }], numbers: [7] });
    expect(await messagesOf(handMadeWorkbook('<x:c><x:f>1+2</x:f><x:v/></x:c>'))).toContain('sin calcular');
  });

  test('the table may be on any one sheet', async () => {
    expect(await valuesIn(workbookOf([['Instrucciones']], tableOf(['c']), [['Notas']]))).toEqual(['c']);
    expect(await messagesOf(workbookOf(tableOf(['c']), tableOf(['d'])))).toContain('Varias hojas');
  });

  test.each([
    [200_001, 'más de 200.000 filas'],
    [200_000, 'No es una fecha'],
  ])('a sheet of %i rows is judged at its first: %s', async (count, cause) => {
    const rows = [
      `<x:row>${inline('Título')}</x:row><x:row>${HEADINGS.map(inline).join('')}</x:row>`,
      '<x:row><x:c r="C"><x:v>1</x:v></x:c></x:row>'.repeat(count),
      '<x:row><x:c s="1"/><x:c t="str"><x:f>A1</x:f><x:v></x:v></x:c></x:row><x:row/>'.repeat(5),
    ];
    const sheet = `<x:worksheet><x:sheetData>${rows.join('')}</x:sheetData></x:worksheet>`;

    const { errors } = await read(handMadeWorkbook('', { parts: { 'xl/worksheets/a.xml': sheet } }), readDay);

    expect(errors[0].message).toContain(cause);
  });

  test('one that would unpack too large is refused, whatever size it declares', async () => {
    const declaring = (size) => {
      const workbook = Buffer.from(handMadeWorkbook(inline('x'.repeat(1_000_000))));
      if (size) workbook.writeUInt32LE(size, workbook.lastIndexOf('PK\x01\x02') + 24);
      return workbook;
    };
    expect(await messagesOf(declaring(2 ** 30))).toContain('ocupa demasiado');
    expect(await messagesOf(declaring(1000))).toContain('dañado');
    expect(await messagesOf(declaring())).toContain('ocupa demasiado');
  });

  test('a damaged one is refused or read right', async () => {
    const whole = await xlsxOf(['c', 1234]);
    await fc.assert(
      fc.asyncProperty(fc.nat(whole.length - 1), fc.nat(255), async (place, byte) => {
        const { rows, errors } = await read(Buffer.from(whole).fill(byte, place, place + 1));
        expect(errors.length > 0 || rows.map(({ model }) => model).join() === 'c,1234').toBe(true);
      }),
    );
  });
});
