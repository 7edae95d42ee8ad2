import { clientRow } from '@iol/contract';
import { clientRowOf } from '../../../../test/support/set-up';
import { serverForFile } from '../../../../test/support/server';
import { asSupplier } from '../../jobs/as-supplier';
import { storeClients } from '.';

const server = serverForFile();
const store = (rows) => asSupplier(server.runtime, (scope) => storeClients(scope, clientRow.array().parse(rows)));
const clientsCalled = ({ code }) => server.db.selectFrom('client').where('code', '=', code);
const stored = (row) => clientsCalled(row).selectAll().executeTakeFirst();

test('creates, leaves and updates a client, keeping what a row omits', async () => {
  const row = clientRowOf({ modules: ['implants', 'surgeries'] });
  expect((await store([{ ...row, timeZone: 'Atlantic/Canary', autoRestock: true }])).changes).toEqual(['created']);
  expect((await store([{ ...row, modules: ['surgeries', 'implants'] }])).changes).toEqual(['unchanged']);
  expect((await store([{ ...row, name: 'Otro nombre', line1: 'Otra calle' }])).changes).toEqual(['updated']);

  expect(await stored(row)).toMatchObject({ name: 'Otro nombre', timeZone: 'Atlantic/Canary', autoRestock: true });
  const addresses = clientsCalled(row).innerJoin('address', 'clientId', 'client.id').orderBy('kind');
  expect(await addresses.select(['kind', 'line1', 'isDefault']).execute()).toEqual([
    { kind: 'shipping', line1: row.line1, isDefault: true },
    { kind: 'billing', line1: row.line1, isDefault: true },
  ]);
});

test.each([
  ['ES', '28001', 'Europe/Madrid'],
  ['ES', '35001', 'Atlantic/Canary'],
  ['ES', '38001', 'Atlantic/Canary'],
  ['PT', '3500-001', 'Europe/Lisbon'],
  ['PT', '9400001', 'Atlantic/Madeira'],
  ['PT', '9500-001', 'Atlantic/Azores'],
])('a client in %s %s keeps the time of %s', async (country, postalCode, timeZone) => {
  const row = clientRowOf({ country, postalCode });
  await store([row]);
  expect(await stored(row)).toMatchObject({ timeZone });
});

test('counts a repeated row once, and stores nothing when rows contradict each other', async () => {
  const [row, other] = [clientRowOf(), clientRowOf()];
  expect((await store([other, row, { ...row, sector: 'public' }])).faults).toMatchObject([
    { index: 2, field: 'sector' },
  ]);
  expect((await store([other, row, row])).changes).toEqual(['created', 'created', 'unchanged']);
});

test('simultaneous batches create a client once', async () => {
  const row = clientRowOf();
  const results = await Promise.all([store([row]), store([row])]);
  expect(results.flatMap(({ changes }) => changes).sort()).toEqual(['created', 'unchanged']);
});
