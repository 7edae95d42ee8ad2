import { formatDay, plusDays, writeElementString } from '@iol/domain';
import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';
import { stockMany } from '../../../../test/support/shelf';
import { asSupplier } from '../../jobs/as-supplier';
import { enterStock } from '../shipping';

const server = serverForFile();
const reason = 'Leído en la caja';
let admin, clinic;
beforeEach(async () => ([admin, clinic] = [await buildAdministrator(server), await buildClinic(server)]));

const refusalOf = async (box) => (await clinic.nurse.call('checkScan', { code: writeElementString(box) })).reason;
const listed = async (filter) => (await admin.call('listStock', { clientId: clinic.id, ...filter })).items;

test('a label that contradicted the record passes once it is corrected, and the unit stays reserved', async () => {
  const [unit, surgery] = [await clinic.stock(), await clinic.schedule()];
  await clinic.surgeon.call('takeFromShelf', { surgeryId: surgery.id, productId: unit.product.id });
  const box = { ...unit, expiry: plusDays(unit.expiry, 90) };
  expect(await refusalOf(box)).toBe('label_mismatch');

  await admin.call('correctUnit', { id: unit.id, expiry: box.expiry, reason });

  expect(await refusalOf(box)).toBeNull();
  const { heldFor, history } = await admin.call('traceUnit', { id: unit.id });
  expect(heldFor).toBe(surgery.id);
  const note = `Caducidad: ${formatDay(unit.expiry)} → ${formatDay(box.expiry)} · ${reason}`;
  expect(history[0]).toMatchObject({ type: 'corrected', status: 'reserved', actorName: admin.fullName, note });
});

test('under a recall by lot, filling in the lot clears a unit only if it is another', async () => {
  const [sound, faulty] = [await clinic.stock(), await clinic.stock()];
  const recall = { reference: 'R-1', productIds: [clinic.lensProduct.id], lots: ['BAD1'], openedAt: 'now' };
  await server.db.insertInto('recall').values(recall).execute();
  expect(await listed({ alert: 'lot_unknown' })).toHaveLength(2);

  await admin.call('correctUnit', { id: sound.id, lot: 'GOOD1', reason });
  await admin.call('correctUnit', { id: faulty.id, lot: 'bad1', reason });

  expect([await refusalOf(sound), await refusalOf(faulty)]).toEqual([null, 'recalled']);
  expect(await listed({ alert: 'lot_unknown' })).toEqual([]);
  expect(await listed({ alert: 'recalled' })).toMatchObject([{ id: faulty.id }]);
});

test('units with no serial are corrected one at a time or as a lot, and never lose their lot', async () => {
  const [one, another] = await stockMany(server, clinic, clinic.injectorProduct, 4, () => ({ lot: 'L1' }));

  expect(await admin.refusal('correctUnit', { id: one, lot: '', reason })).toBe('lot_required');
  expect(await admin.refusal('correctUnit', { id: one, lot: 'L1', reason })).toBe('nothing_corrected');
  await admin.call('correctUnit', { id: one, lot: 'L2', reason });
  await admin.call('correctUnit', { id: another, lot: 'L3', reason, wholeLot: true });

  expect((await listed()).map(({ lot, qty }) => `${qty} ${lot}`)).toEqual(['1 L2', '3 L3']);
});

test('a shipment on its way and a pending return follow the correction', async () => {
  const line = { clientId: clinic.id, warehouse: clinic.warehouses[0], productId: clinic.injectorProduct.id };
  const box = { ...line, lot: 'L1', expiry: plusDays(clinic.today(), 400), document: 'ALB-1' };
  await asSupplier(server.runtime, (scope) => enterStock(scope, 'shipments', [box]));
  const [[shipped], returned] = [await listed({ status: 'in_transit' }), await clinic.stock()];
  const request = await clinic.nurse.call('requestReturn', {
    lines: [{ stockItemId: returned.id, reason: 'expired' }],
  });

  for (const { id } of [shipped, returned]) await admin.call('correctUnit', { id, lot: 'L2', reason });

  expect(await server.db.selectFrom('shipmentLine').select('lot').execute()).toEqual([{ lot: 'L2' }]);
  expect((await admin.call('getClientReturn', request)).lines).toMatchObject([{ lot: 'L2' }]);
});
