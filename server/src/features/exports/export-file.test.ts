import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { exportKinds, instantAt, plusDays } from '@iol/domain';
import { sql } from 'kysely';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import { buildAdministrator, buildClinic, buildProduct } from '../../../../test/support/clinic';
import { eventually } from '../../../../test/support/eventually';
import { serverForFile } from '../../../../test/support/server';
import { readInBatches } from '../../db/cursor';

const server = serverForFile({ settings: { DATABASE_POOL_SIZE: '4' } });
let administrator;
beforeAll(async () => (administrator = await buildAdministrator(server)));

const parse = (csv) => Papa.parse(String(csv), { header: true, skipEmptyLines: true }).data;
const rowsOf = async (kind, filter) => parse(await administrator.call('exportCsv', { kind, ...filter }));

async function clinicWithUnits(count) {
  const clinic = await buildClinic(server, { name: 'Clínica'.padEnd(200, '.') });
  await sql`insert into stock_item (client_id, warehouse_id, product_id, serial, expiry, status, updated_at)
    select ${clinic.id}, ${clinic.warehouseIds[0]}, ${clinic.lensProduct.id}, n::text, '2040-01-01', 'in_stock', now()
    from generate_series(1, ${count}) n`.execute(server.db);
  return clinic;
}

const askForStock = ({ id }) =>
  get(`${server.url}/api/admin/exports/stock.csv?clientId=${id}`, {
    headers: { Authorization: `Bearer ${administrator.accessToken}` },
  });

async function countConnections(condition) {
  const { rows } = await sql`select from pg_stat_activity where datname = current_database()
    and query ~ '^(declare|fetch)' and ${sql.raw(condition)}`.execute(server.db);
  return rows.length;
}

test("every kind tells a clinic's day, in both formats, and nothing of the patient", async () => {
  const clinic = await buildClinic(server);
  const { lens, injector, confirmation } = await clinic.prepareImplant({ patientRef: 'SECRETO', notes: 'SECRETO' });
  await clinic.nurse.call('confirmImplant', confirmation);
  const spare = await clinic.stock(await buildProduct(server, { dioptre: '-3.50', model: '=1+1' }), { serial: '007' });
  await clinic.nurse.call('requestReturn', {
    lines: [{ stockItemId: spare.id, reason: 'other', reasonText: 'SECRETO' }],
  });
  await (await buildClinic(server)).prepareImplant();

  const files = {};
  for (const kind of exportKinds) {
    files[kind] = await rowsOf(kind, { client: clinic.code });
    const [{ data }] = await readExcelFile(await administrator.call('exportXlsx', { kind, clientId: clinic.id }));
    expect(data).toHaveLength(files[kind].length + 1);
    expect(JSON.stringify(data)).not.toMatch(/SECRETO|"[a-z_]+"/);
  }

  expect(JSON.stringify(files)).not.toContain('SECRETO');
  expect(files.stock.map(({ status }) => status).sort()).toEqual(['implanted', 'implanted', 'pending_return']);
  expect(files.orders).toMatchObject([{ gtin: lens.gtin, qty: '1', postalCode: '28001' }]);
  expect(files['delivery-notes']).toMatchObject(
    [lens, injector].map(({ serial }) => ({ number: expect.stringMatching(/^DN-/), origin: 'implant', serial })),
  );
  expect(files.returns).toMatchObject([{ serial: '007', dioptre: '-3.50', model: "'=1+1", reason: 'other' }]);
  expect(files['stock-events'].filter(({ stockItemId }) => stockItemId === lens.id)).toMatchObject([
    { type: 'received', fromStatus: '', toWarehouse: 'Almacén de quirófano' },
    { type: 'implanted', toStatus: 'implanted', actor: clinic.nurse.fullName },
  ]);
});

test("a period holds whole days on the supplier's clocks", async () => {
  const clinic = await buildClinic(server);
  for (const serial of ['06-30T21:59', '06-30T22:00', '07-01T21:59', '07-01T22:00']) {
    const { id } = await clinic.stock(undefined, { serial });
    await server.db
      .updateTable('stockItem')
      .set({ updatedAt: `2025-${serial}Z` })
      .where('id', '=', id)
      .execute();
  }

  const rows = await rowsOf('stock', { clientId: clinic.id, from: '2025-07-01', to: '2025-07-01' });

  expect(rows.map(({ serial }) => serial).sort()).toEqual(['06-30T22:00', '07-01T21:59']);
});

test('a note comes again on the day that it is voided', async () => {
  const clinic = await buildClinic(server);
  await clinic.nurse.call('confirmImplant', (await clinic.prepareImplant()).confirmation);
  const filter = { clientId: clinic.id, from: plusDays(clinic.today(), 5) };
  expect(await rowsOf('delivery-notes', filter)).toEqual([]);

  const voidedAt = instantAt(filter.from, '10:00', clinic.timeZone).toISOString();
  await server.db.updateTable('deliveryNote').set({ voidedAt }).where('clientId', '=', clinic.id).execute();

  expect(await rowsOf('delivery-notes', filter)).toMatchObject([{ voidedAt }, { voidedAt }]);
});

test.each([
  [{ client: 'NADIE' }, 'not_found'],
  [{ from: '2027-02-02', to: '2027-02-01' }, 'invalid_input'],
  [{ kind: 'surgeries' }, 'invalid_input'],
])('%j is refused, not answered with an empty file', async (input, code) => {
  expect(await administrator.refusal('exportCsv', { kind: 'stock', ...input })).toBe(code);
});

test('a reader who pauses holds no connection, and still gets every row', async () => {
  const [response] = await once(askForStock(await clinicWithUnits(30_000)), 'response');

  expect(await countConnections('xact_start is not null')).toBe(0);
  expect(new Set(parse(await text(response)).map(({ serial }) => serial)).size).toBe(30_000);
});

test('more exports than connections leave the pool free, and those whose readers leave are dropped', async () => {
  const clinic = await clinicWithUnits(2000);

  const { staying } = await server.runtime.database.transact(async (db) => {
    await sql`lock table warehouse`.execute(db);
    const leaving = Array.from({ length: 8 }, () => askForStock(clinic).on('error', () => undefined));
    await eventually(() => countConnections(`wait_event_type = 'Lock'`));
    await clinic.nurse.call('getMe');
    expect(await countConnections(`wait_event_type = 'Lock'`)).toBe(1);
    for (const request of leaving) request.destroy();
    return { staying: rowsOf('stock', { clientId: clinic.id }) };
  });

  expect(await staying).toHaveLength(2000);
  expect(await countConnections('xact_start is not null')).toBe(0);
  expect(server.logs.filter(({ err }) => err)).toEqual([]);
});

test('a change made while the rows are read is not among them', async () => {
  const { id } = await clinicWithUnits(1200);
  const lots = [];

  await server.runtime.database.transact(async (db) => {
    for await (const rows of readInBatches(db, db.selectFrom('stockItem').select('lot').where('clientId', '=', id))) {
      lots.push(...rows.map(({ lot }) => lot));
      await server.db.updateTable('stockItem').set({ lot: 'NUEVO' }).where('clientId', '=', id).execute();
    }
  });

  expect(lots).toEqual(Array(1200).fill(null));
});
