import { buildAdministrator, buildClinic, buildProduct } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';
import { addMember, stockMany } from '../../../../test/support/shelf';

const server = serverForFile();
let admin, clinic;
beforeEach(async () => ([admin, clinic] = [await buildAdministrator(server), await buildClinic(server)]));

const recall = ({ gtin }, criteria) => admin.call('openRecall', { reference: 'FSCA-7', gtins: [gtin], ...criteria });

async function reportWithoutUnit(label) {
  const surgery = await clinic.schedule();
  const who = { clientId: clinic.id, surgeryId: surgery.id, scannedBy: clinic.nurse.id, scannedByName: 'Ana' };
  const report = { reportReason: 'not_in_stock', reportAbout: 'lens', reportStatus: 'waiting' };
  const implant = { ...who, ...report, ...label, productId: clinic.lensProduct.id, overrides: [], implantedAt: 'now' };
  await server.db.insertInto('implant').values(implant).execute();
  return surgery;
}

test.each(['lens', 'injector'])('staff, and only they, see the surgery that used a recalled %s', async (kind) => {
  const prepared = await clinic.prepareImplant();
  for (const { confirmation } of [prepared, await clinic.prepareImplant()])
    await clinic.nurse.call('confirmImplant', confirmation);
  const [{ serial }, { patientRef }] = [prepared[kind], prepared.surgery];

  const opened = await recall(prepared[kind], { serials: [serial] });

  expect((await clinic.nurse.call('listRecalledSurgeries', opened)).items).toMatchObject([
    { patientRef, devices: [{ serial }] },
  ]);
  expect(await clinic.rep.refusal('listRecalledSurgeries', opened)).toBe('no_access');
  for (const { items } of [
    await clinic.rep.call('listRecalledUnits', opened),
    await admin.call('listRecallUnits', opened),
  ]) {
    expect(items).toMatchObject([{ serial, status: 'implanted' }]);
    expect(JSON.stringify(items)).not.toContain(patientRef);
  }
});

test('a reported implant with no identified unit is traced, unless it was voided', async () => {
  const { patientRef } = await reportWithoutUnit({ serial: 'x1' });
  await reportWithoutUnit({ serial: 'X2', status: 'void', endedAt: 'now' });
  await reportWithoutUnit({ serial: 'X3' });

  const opened = await recall(clinic.lensProduct, { serials: ['X1', 'X2'], expiryTo: '2030-01-01' });

  const { items } = await clinic.surgeon.call('listRecalledSurgeries', opened);
  expect(items).toMatchObject([{ patientRef, devices: [{ serial: 'x1', reported: true }] }]);
  expect((await admin.call('getRecall', opened)).clients).toMatchObject([{ tally: { implanted: 1 } }]);
});

test('a clinic with no module sees its own units and returns them in one step', async () => {
  const bare = await buildClinic(server, { modules: [] });
  const [cartridge, othersUnit] = [clinic.injectorProduct, await clinic.stock(clinic.injectorProduct)];
  await addMember(server, clinic, bare.nurse, 'nurse');
  await stockMany(server, bare, cartridge, 5, (index) => ({ lot: index < 3 ? 'BAD' : 'GOOD' }));
  const opened = await recall(cartridge, { lots: ['BAD'] });
  expect((await bare.nurse.call('listRecallNotices')).items).toMatchObject([{ ...opened, tally: { in_stock: 3 } }]);

  const refusals = await Promise.all([bare.nurse, bare.rep].map((user) => user.refusal('returnRecalledUnits', opened)));

  expect(refusals.sort()).toEqual(['no_recalled_units', undefined]);
  expect((await bare.nurse.call('listRecalledUnits', opened)).items).toMatchObject([
    { lot: 'BAD', qty: 3, status: 'pending_return' },
  ]);
  expect(await clinic.statusOf(othersUnit)).toBe('in_stock');

  await admin.call('liftRecall', opened);
  expect((await bare.nurse.call('listRecallNotices')).items).toEqual([]);
  expect(await clinic.nurse.refusal('returnRecalledUnits', opened)).toBe('recall_lifted');
});

test('the supplier pages through every unit, and finds those of unknown lot', async () => {
  const ids = await stockMany(server, clinic, clinic.lensProduct, 60, (index) => ({
    serial: `S${index}`,
    lot: index ? 'BAD' : null,
  }));
  const { count } = await admin.call('countRecalledStock');
  const { id } = await recall(clinic.lensProduct, { lots: ['BAD'] });

  const first = await admin.call('listRecallUnits', { id });
  const second = await admin.call('listRecallUnits', { id, after: first.next });

  expect([...first.items, ...second.items].map((unit) => unit.id).sort()).toEqual(ids.toSorted());
  expect((await admin.call('listRecallUnits', { id, only: 'lot_unknown' })).items).toMatchObject([{ serial: 'S0' }]);
  expect((await admin.call('getRecall', { id })).clients).toMatchObject([{ tally: { in_stock: 60 }, lotUnknown: 1 }]);
  expect(await admin.call('countRecalledStock')).toEqual({ count: count + 60 });
});

test('a recall names a model alone only when it covers every power', async () => {
  const powers = await Promise.all(
    ['20.00', '21.00'].map((dioptre) => buildProduct(server, { model: 'Duo', dioptre })),
  );
  const namedBy = async (gtins) => (await clinic.nurse.call('getRecallNotice', await recall({}, { gtins }))).products;

  expect(await namedBy([powers[0].gtin])).toMatchObject([{ model: 'Duo', dioptre: '20.00' }]);
  expect(await namedBy(powers.map(({ gtin }) => gtin))).toMatchObject([{ model: 'Duo', dioptre: null }]);
});
