import { productRow } from '@iol/contract';
import { buildClinic } from '../../../../test/support/clinic';
import { injectorRowOf, lensRowOf } from '../../../../test/support/set-up';
import { serverForFile } from '../../../../test/support/server';
import { asSupplier } from '../../jobs/as-supplier';
import { storeProducts } from '.';

const server = serverForFile();
const store = (rows) => asSupplier(server.runtime, (scope) => storeProducts(scope, productRow.array().parse(rows)));
const changes = async (...rows) => (await store(rows)).changes;
const faults = async (...rows) => (await store(rows)).faults?.map(({ index, field }) => `${index} ${field}`);
const stored = ({ gtin }) => server.db.selectFrom('product').selectAll().where('gtin', '=', gtin).executeTakeFirst();

test('a lens may come before its injector, and the same values in other spellings change nothing', async () => {
  const injector = injectorRowOf();
  const lens = lensRowOf({ injectors: [injector.gtin] });
  expect(await changes(lens, injector)).toEqual(['created', 'created']);
  expect(await stored(lens)).toMatchObject({ dioptre: '21.50', injectorIds: [(await stored(injector)).id] });

  const respelt = { ...lens, gtin: lens.gtin.slice(1), dioptre: '+21,50', cylinder: '0' };
  expect(await changes(respelt, lens)).toEqual(['unchanged', 'unchanged']);
  expect(await changes({ gtin: lens.gtin, kind: 'lens', model: lens.model })).toEqual(['unchanged']);
  expect(await changes({ ...lens, dioptre: '0' })).toEqual(['updated']);
});

test.each([
  ['dioptre', lensRowOf({ dioptre: undefined })],
  ['injectors', lensRowOf({ preloaded: false })],
  ['injectors', lensRowOf({ injectors: [injectorRowOf().gtin] })],
  ['dioptre', injectorRowOf({ dioptre: '21' })],
])('refuses a product for its %s, and stores no other', async (field, row) => {
  const sound = lensRowOf();
  expect(await faults(sound, row)).toEqual([`1 ${field}`]);
  expect(await stored(sound)).toBeUndefined();
});

test.each([{ gtin: '09521234000007' }, { dioptre: '21.555' }, { dioptre: '2150' }])(
  'a row cannot have %j',
  (fields) => {
    expect(productRow.safeParse(lensRowOf(fields)).error.issues).toMatchObject([{ path: Object.keys(fields) }]);
  },
);

test('refuses two powers for one GTIN, and a lens as an injector', async () => {
  const lens = lensRowOf();
  expect(await faults(lens, { ...lens, dioptre: '22' })).toEqual(['1 dioptre']);
  expect(await faults(lens, lensRowOf({ injectors: [lens.gtin] }))).toEqual(['1 injectors']);
});

test.each([
  ['a unit', (clinic) => clinic.stock()],
  ['a plan', (clinic) => clinic.schedule({ plan: clinic.lensProduct })],
])('%s fixes the kind, model and power, but not the injectors', async (_, use) => {
  const clinic = await buildClinic(server);
  const lens = clinic.lensProduct;
  await use(clinic);
  const other = { ...lens, model: 'Otro', dioptre: '22', cylinder: '1.5' };
  expect(await faults(other)).toEqual(['0 model', '0 dioptre', '0 cylinder']);
  expect(await faults({ gtin: lens.gtin, kind: 'injector', model: lens.model })).toEqual(['0 kind']);

  const injector = injectorRowOf();
  expect(await changes({ ...lens, injectors: [injector.gtin] }, injector)).toEqual(['updated', 'created']);
});

test('an injector that a lens names cannot become a lens', async () => {
  const { injectorProduct } = await buildClinic(server);
  expect(await faults(lensRowOf({ gtin: injectorProduct.gtin }))).toEqual(['0 kind']);
});

test('stores more values than a statement has parameters', async () => {
  const { changes } = await store(Array.from({ length: 9000 }, () => lensRowOf()));
  expect(changes.filter((change) => change === 'created')).toHaveLength(9000);
});

test('a dioptre of zero is a power for a lens, and none for an injector', async () => {
  const injector = { ...injectorRowOf(), dioptre: '0' };
  const lens = lensRowOf({ dioptre: '0', injectors: [injector.gtin] });
  await store([injector, lens]);

  expect([await stored(injector), await stored(lens)]).toMatchObject([{ dioptre: null }, { dioptre: '0.00' }]);
});
