import { randomUUID } from 'node:crypto';
import { importKinds, languages } from '@iol/domain';
import { exampleGtin } from '../../../../dev/seed/records';
import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { eventually } from '../../../../test/support/eventually';
import { facturae, facturaeInvoice } from '../../../../test/support/invoice-files';
import { invoiceOf, publish } from '../../../../test/support/invoices';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();
let administrator;
beforeAll(async () => (administrator = await buildAdministrator(server)));

async function upload(kind, lines, input = {}, options = {}) {
  const file = Buffer.from(lines.join('\r\n'), 'latin1');
  return (await administrator.send('importFile', { kind, ...input }, { file, ...options })).body;
}

const counts = (created, updated, unchanged) => ({ created, updated, unchanged });
const rowsOf = (table, column, value) => server.db.selectFrom(table).selectAll().where(column, '=', value).execute();

async function expectImportedOnce(kind, lines, count) {
  expect(await upload(kind, lines, { dryRun: true })).toMatchObject(counts(count, 0, 0));
  expect(await upload(kind, lines)).toEqual(counts(count, 0, 0));
  expect(await upload(kind, lines)).toEqual(counts(0, 0, count));
}

const stockFile = ({ code, lensProduct }, ...labels) => [
  'Cliente;Almacén;GTIN;N.º de serie;Lote;Caducidad;Cantidad;Documento',
  ...labels.map((label) => `${code};Quirófano;${Number(lensProduct.gtin)};${label}`),
];

const invoiceFile = ({ code }, ...lines) => [
  'client;number;type;issuedAt;currency;status;total;description;qty;unitPrice;taxRate;deliveryNote',
  ...lines.map((line) => `${code};${line}`),
];

test('clients are read from Spanish words, and a code that lost its zeros makes no twin', async () => {
  const file = (code) => [
    'code;name;taxId;sector;country;modules;specialistPhone;specialistEmail;autoRestock;line1;city;postalCode',
    `${code};Clínica Muñoz;B00000000;Privado;España;Cirugías | inventario;910000000;e@proveedor.example;SÍ;Calle 1;Barcelona;8001`,
  ];
  await expectImportedOnce('clients', file('0042'), 1);

  const [client] = await rowsOf('client', 'code', '0042');
  expect(client).toMatchObject({
    name: 'Clínica Muñoz',
    sector: 'private',
    modules: ['surgeries', 'inventory'],
    autoRestock: true,
  });
  expect((await rowsOf('address', 'clientId', client.id))[0].postalCode).toBe('08001');
  expect((await upload('clients', file('42'))).errors[0].message).toContain('«0042»');
});

test('users are read from Portuguese words', async () => {
  const { code } = await buildClinic(server);
  await expectImportedOnce(
    'users',
    ['E-mail;Nome completo;Cliente;Função', `Ines@clinica.example;Inês Simões;${code};Cirurgiã`],
    1,
  );

  const [user] = await rowsOf('appUser', 'email', 'ines@clinica.example');
  expect(user.fullName).toBe('Inês Simões');
  expect(await rowsOf('membership', 'userId', user.id)).toMatchObject([{ role: 'surgeon' }]);
});

test('products get their powers, and an emptied cell clears one', async () => {
  const [lens, injector] = [exampleGtin(9001), exampleGtin(9002)];
  const file = (cylinder) => [
    'gtin;kind;model;dioptre;cylinder;preloaded;injectors',
    `${lens};Lente;Tórica;+21,5;${cylinder};no;${Number(injector)}`,
    `${injector};Inyector;Cartucho;;;;`,
  ];
  await expectImportedOnce('products', file('2,25'), 2);
  expect(await rowsOf('product', 'gtin', lens)).toMatchObject([
    { model: 'Tórica', dioptre: '21.50', cylinder: '2.25' },
  ]);

  expect(await upload('products', file(''))).toEqual(counts(0, 1, 1));
  expect(await rowsOf('product', 'gtin', lens)).toMatchObject([{ cylinder: null }]);
});

test.each([
  ['stock', 'in_stock'],
  ['shipments', 'in_transit'],
])('%s makes units that are %s', async (kind, status) => {
  const clinic = await buildClinic(server);
  await expectImportedOnce(kind, stockFile(clinic, '007;;31/05/2099;;D1', ';L1;31/05/2099;2;D1'), 2);

  const units = await rowsOf('stockItem', 'clientId', clinic.id);
  expect(units).toMatchObject(Array(3).fill({ status, expiry: '2099-05-31' }));
  expect(units.map(({ serial, lot }) => serial ?? lot).sort()).toEqual(['007', 'L1', 'L1']);
});

test("a file neither revives a used unit nor takes another client's", async () => {
  const [clinic, other] = [await buildClinic(server), await buildClinic(server)];
  const { lens, confirmation } = await clinic.prepareImplant();
  await clinic.nurse.call('confirmImplant', confirmation);
  const label = `${lens.serial};;${lens.expiry}`;

  expect(await upload('stock', stockFile(clinic, label))).toEqual(counts(0, 0, 1));
  expect(await clinic.statusOf(lens)).toBe('implanted');
  const { errors } = await upload('stock', stockFile({ ...clinic, code: other.code }, 'B1;;31/05/2099', label));
  expect(errors).toMatchObject([{ row: 3, column: 'N.º de serie' }]);
  expect(await rowsOf('stockItem', 'clientId', other.id)).toEqual([]);
});

test("errors name each row and column in the caller's language, and nothing is stored", async () => {
  const clinic = await buildClinic(server);
  const file = [
    'Inventario',
    '',
    ...stockFile(clinic, 'A1;;31/05/2099', 'A2;;'),
    'ZZ;Quirófano;8,43E+12;A3;;31/05/2099',
  ];

  expect(await upload('stock', file, {}, { language: 'pt' })).toMatchObject({
    status: 422,
    errors: [
      { row: 5, column: 'Caducidad', message: 'Este campo é obrigatório' },
      { row: 6, column: 'Cliente', message: '«ZZ»: Não há nenhum cliente com este código' },
      { row: 6, column: 'GTIN', message: expect.stringContaining('notação científica') },
    ],
  });
  expect(await rowsOf('stockItem', 'clientId', clinic.id)).toEqual([]);
});

test('a preview shows the rows as understood and the columns left out', async () => {
  const clinic = await buildClinic(server);
  const [headings, row] = stockFile(clinic, 'A1;;1/6/99');

  expect(await upload('stock', [`${headings};Notas`, row], { dryRun: true })).toMatchObject({
    ignoredColumns: ['Notas'],
    sample: [{ row: 2, values: { gtin: clinic.lensProduct.gtin, expiry: '2099-06-01' } }],
  });
});

test('the same file sent twice at once counts once', async () => {
  const file = stockFile(await buildClinic(server), ';L1;31/05/2099;5;D1');
  const answers = await Promise.all([upload('stock', file), upload('stock', file)]);
  expect(answers.map(({ created }) => created).sort()).toEqual([0, 1]);
});

test('lines make one invoice wherever they stand', async () => {
  const clinic = await buildClinic(server);
  const head = 'F1;Factura;15/01/2026;EUR;Pendiente;1.358,02';
  const file = invoiceFile(
    clinic,
    `${head};Lente;1;1.200,00;10 %`,
    'A1;Abono;16/01/2026;eur;Pagada;-11;Portes;-1;10;10',
    `${head};Inyector;1;34,56;10`,
  );
  await expectImportedOnce('invoices', file, 2);

  const invoices = await rowsOf('invoice', 'clientId', clinic.id);
  expect(invoices.map(({ total }) => total).sort()).toEqual(['-11.00', '1358.02']);
  expect(await rowsOf('invoiceLine', 'invoiceId', invoices.find(({ number }) => number === 'F1').id)).toHaveLength(2);
});

test('one file may use a number in two years', async () => {
  const lines = [2025, 2026].map((year) => `17;invoice;15/01/${year};EUR;paid;110;Lente;1;100;10;`);

  await expectImportedOnce('invoices', invoiceFile(await buildClinic(server), ...lines), 2);
});

test('a row that marks a replacing invoice paid keeps its taxes, and the replaced one out of the sums', async () => {
  const clinic = await buildClinic(server);
  const taxes = [{ name: 'IVA', rate: '10', base: '100', amount: '10' }];
  const replacing = invoiceOf(clinic, { number: 'R1', replaces: 'F1', taxes });
  const [, { id }] = await publish(server, [invoiceOf(clinic, { number: 'F1' }), replacing]);

  await upload('invoices', invoiceFile(clinic, `R1;invoice;${replacing.issuedAt};EUR;paid;110;Lente;1;100;10;`));

  expect(await clinic.manager.call('getInvoice', { id })).toMatchObject({ status: 'paid', taxes });
  expect((await clinic.manager.call('listInvoices', {})).sums).toEqual([{ currency: 'EUR', total: '110.00' }]);
});

test("an invoice's fault is placed on its line", async () => {
  const clinic = await buildClinic(server);
  const line = (total, note) => `F1;invoice;15/01/2026;EUR;open;${total};Lente;1;100;10;${note}`;

  expect((await upload('invoices', invoiceFile(clinic, line(220, ''), line(110, '')))).errors).toMatchObject([
    { row: 3, column: 'total' },
  ]);
  expect((await upload('invoices', invoiceFile(clinic, line(220, ''), line(220, 'X9')))).errors).toMatchObject([
    { row: 3, column: 'deliveryNote' },
  ]);
});

test('a fault in the last of many invoices undoes them all', async () => {
  const clinic = await buildClinic(server);
  const lines = Array.from({ length: 501 }, (_, index) => `F${index};invoice;15/01/2026;EUR;open;110;Lente;1;100;10;`);
  lines[500] += 'X9';

  expect((await upload('invoices', invoiceFile(clinic, ...lines))).errors).toMatchObject([{ row: 502 }]);
  expect(await rowsOf('invoice', 'clientId', clinic.id)).toEqual([]);
});

test('an XML invoice goes to the client named', async () => {
  const { id, code, taxId } = await buildClinic(server);
  const lines = [facturae(taxId, facturaeInvoice('Ñ-1'))];

  expect(await upload('invoices', lines, { client: code, dryRun: true })).toEqual(counts(1, 0, 0));
  expect(await upload('invoices', lines, { client: code })).toEqual(counts(1, 0, 0));
  expect(await rowsOf('invoice', 'clientId', id)).toMatchObject([{ number: expect.stringContaining('Ñ-1') }]);
  expect(await upload('invoices', ['<Invoice>'], { client: code })).toMatchObject({ status: 422 });
});

test.each(importKinds)('every template of %s is accepted as it comes', async (kind) => {
  for (const [language, format] of languages.flatMap((each) => [
    [each, 'xlsx'],
    [each, 'csv'],
  ])) {
    const file = await administrator.call('getImportTemplate', { kind, format }, { language });
    expect(await administrator.call('importFile', { kind }, { file })).toEqual(counts(0, 0, 0));
  }
});

test('progress shows while an import runs, and is gone when it ends', async () => {
  const [run, clinic] = [randomUUID(), await buildClinic(server)];
  const progress = async () => (await administrator.call('getImportProgress', { run })).progress;
  let answer;

  await server.runtime.database.transact(async (db) => {
    await db.selectFrom('client').select('id').where('id', '=', clinic.id).forUpdate().execute();
    answer = upload('stock', stockFile(clinic, 'A1;;31/05/2099'), { run });
    await eventually(async () => (await progress())?.stage === 'storing');
  });

  expect(await answer).toEqual(counts(1, 0, 0));
  expect(await progress()).toBeNull();
});
