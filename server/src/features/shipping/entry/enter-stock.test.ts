import { plusDays } from '@iol/domain';
import { buildClinic } from '../../../../../test/support/clinic';
import { serverForFile } from '../../../../../test/support/server';
import { recallSerials } from '../../../../../test/support/shelf';
import { asSupplier } from '../../../jobs/as-supplier';
import { enterStock } from './enter-stock';

const server = serverForFile();

const enter = (kind, lines) => asSupplier(server.runtime, (scope) => enterStock(scope, kind, lines));
const reasons = async (kind, lines) => (await enter(kind, lines)).refusals?.map(({ index, reason }) => [index, reason]);
const unitsOf = ({ id }) => server.db.selectFrom('stockItem').selectAll().where('clientId', '=', id).execute();
const setUnits = ({ id }, fields) =>
  server.db.updateTable('stockItem').set(fields).where('clientId', '=', id).execute();

async function prepare() {
  const clinic = await buildClinic(server);
  const common = { clientId: clinic.id, warehouse: 'Central', expiry: plusDays(clinic.today(), 400), document: 'A-1' };
  const lens = { ...common, productId: clinic.lensProduct.id, serial: 'S1' };
  return { clinic, lens, lot: { ...common, productId: clinic.injectorProduct.id, lot: 'L1', qty: 3 } };
}

test('the same lines count once, across both kinds and when entered at the same moment', async () => {
  const { clinic, lens, lot } = await prepare();
  const lines = [lens, { ...lot, warehouse: 'CENTRAL' }];
  const results = await Promise.all([enter('shipments', lines), enter('shipments', lines)]);

  expect(results.map(({ changes }) => changes.join()).sort()).toEqual(['created,created', 'unchanged,unchanged']);
  expect(await enter('stock', [lens, { ...lot, lot: 'l1', warehouse: 'Otro' }])).toMatchObject({
    changes: ['unchanged', 'unchanged'],
  });
  const units = await unitsOf(clinic);
  expect(units.map(({ status }) => status)).toEqual(Array(4).fill('in_transit'));
  expect(new Set(units.map(({ warehouseId }) => warehouseId)).size).toBe(1);
});

test('a lot may be split between warehouses, but its quantity cannot change afterwards', async () => {
  const { clinic, lot } = await prepare();
  await enter('stock', [lot, { ...lot, warehouse: 'Otro', qty: 2 }]);

  expect(await enter('stock', [lot])).toMatchObject({ changes: ['unchanged'] });
  expect(await reasons('stock', [{ ...lot, qty: 9 }])).toEqual([[0, 'qty_changed']]);
  expect(await unitsOf(clinic)).toHaveLength(5);
});

test('each faulty line is refused, and nothing is written', async () => {
  const { clinic, lens, lot } = await prepare();
  await recallSerials(server, clinic.lensProduct, ['BAD']);
  const faulty = {
    repeated_serial: lens,
    repeated_lot: lot,
    unidentified: { ...lens, serial: null },
    serial_with_qty: { ...lens, serial: 'S2', qty: 2 },
    qty_out_of_range: { ...lot, qty: 0 },
    document_required: { ...lot, document: null },
    expired: { ...lens, serial: 'S3', expiry: plusDays(clinic.today(), -2) },
    recalled: { ...lens, serial: 'BAD' },
    unknown_order: { ...lens, serial: 'S4', order: 99_999_999_999 },
  };

  expect(await reasons('shipments', [lens, lot, ...Object.values(faulty)])).toEqual(
    Object.keys(faulty).map((reason, index) => [index + 2, reason]),
  );
  expect(await unitsOf(clinic)).toEqual([]);
});

test('the units of one entry are capped', async () => {
  const { lot } = await prepare();
  const lots = Array.from({ length: 51 }, (_, index) => ({ ...lot, lot: `L${index}`, qty: 10_000 }));
  expect(await reasons('stock', lots)).toEqual([[50, 'too_many_units']]);
});

test('a known unit is never revived, relabelled or taken from its client', async () => {
  const { clinic, lens } = await prepare();
  const other = await buildClinic(server);
  await enter('stock', [lens]);
  await setUnits(clinic, { status: 'implanted' });

  expect(await enter('shipments', [{ ...lens, document: 'A-2' }])).toMatchObject({ changes: ['unchanged'] });
  expect(await reasons('stock', [{ ...lens, clientId: other.id }])).toEqual([[0, 'other_client']]);
  expect(await reasons('stock', [{ ...lens, expiry: '2099-01-01' }])).toEqual([[0, 'other_expiry']]);
  expect(await unitsOf(clinic)).toMatchObject([{ status: 'implanted', expiry: lens.expiry }]);
});

test('a returned unit ships again only under a new document, and only if it is saleable', async () => {
  const { clinic, lens } = await prepare();
  const other = await buildClinic(server);
  await enter('shipments', [lens]);
  await setUnits(clinic, { status: 'returned' });

  expect(await enter('shipments', [lens])).toMatchObject({ changes: ['unchanged'] });
  expect(await enter('stock', [{ ...lens, document: 'A-2' }])).toMatchObject({ changes: ['unchanged'] });
  expect(await enter('shipments', [{ ...lens, clientId: other.id, document: 'A-2' }])).toMatchObject({
    changes: ['created'],
  });
  expect(await enter('shipments', [lens])).toMatchObject({ changes: ['unchanged'] });
  expect(await unitsOf(other)).toMatchObject([{ serial: 'S1', status: 'in_transit' }]);

  await setUnits(other, { status: 'returned', saleable: false });
  expect(await reasons('shipments', [{ ...lens, document: 'A-3' }])).toEqual([[0, 'unsaleable']]);
});
