import { writeElementString } from '@iol/domain';
import { exampleGtin } from '../../../../dev/seed/records';
import { buildAdministrator, buildClinic, buildProduct } from '../../../../test/support/clinic';
import { reportedImplant } from '../../../../test/support/implants';
import { takeMail } from '../../../../test/support/mail';
import { serverForFile } from '../../../../test/support/server';
import { addMember, stockMany } from '../../../../test/support/shelf';

const server = serverForFile();
let admin, clinic;
beforeEach(async () => ([admin, clinic] = [await buildAdministrator(server), await buildClinic(server)]));

const recall = ({ gtin }, criteria) =>
  admin.call('openRecall', { reference: crypto.randomUUID(), gtins: [gtin], ...criteria });

const codeOf = ({ gtin }, label) => writeElementString({ gtin, expiry: null, ...label });
const reportWithoutUnit = (label) => reportedImplant(clinic, codeOf(clinic.lensProduct, label));
const reportInjector = async (code) => reportedImplant(clinic, (await clinic.stock()).serial, { injector: { code } });
const surgeriesIn = async (opened) => (await clinic.surgeon.call('listRecalledSurgeries', await opened)).items;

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
  const { patientRef } = (await reportWithoutUnit({ serial: 'x1' })).surgery;
  const { id, surgery } = await reportWithoutUnit({ serial: 'X2' });
  await clinic.nurse.call('voidImplant', { id, surgeryId: surgery.id, reason: 'No se usó', lens: 'sealed' });
  await reportWithoutUnit({ serial: 'X3' });

  const opened = await recall(clinic.lensProduct, { serials: ['X1', 'X2'], expiryTo: '2030-01-01' });

  const { items } = await clinic.surgeon.call('listRecalledSurgeries', opened);
  expect(items).toMatchObject([{ patientRef, devices: [{ serial: 'x1', reported: true }] }]);
  expect((await admin.call('getRecall', opened)).clients).toMatchObject([{ tally: { implanted: 1 } }]);
});

describe('a reported injector that took no unit is traced by its lot', () => {
  const cartridge = () => codeOf(clinic.injectorProduct, { lot: 'BAD' });
  const stock = () => clinic.stock(clinic.injectorProduct, { serial: null, lot: 'BAD' });
  const ways = {
    'when it was never in stock': () => reportInjector(cartridge()),
    'when it was scanned as the lens': () => reportedImplant(clinic, cartridge()),
    'when its code lost a separator': () => reportInjector(`${cartridge()}21S7`),
    'when only its lot was typed': () => stock().then(() => reportInjector('BAD')),
    async 'when the books had none of its lot left'() {
      const { confirmation } = await clinic.prepareImplant();
      await clinic.nurse.call('confirmImplant', { ...confirmation, injectorItemId: (await stock()).id });
      return reportInjector(cartridge());
    },
  };

  test.each(Object.keys(ways))('%s', async (way) => {
    const { surgery } = await ways[way]();
    const devicesIn = async (lot) =>
      (await surgeriesIn(recall(clinic.injectorProduct, { lots: [lot] }))).find(({ id }) => id === surgery.id)?.devices;

    expect(await devicesIn('GOOD')).toBeUndefined();
    expect(await devicesIn('BAD')).toMatchObject([{ lot: 'BAD', reported: true }]);
  });

  test('when its product entered the catalogue later: in the mail, for the supplier and in the register', async () => {
    const gtin = exampleGtin(7);
    const { id } = await reportInjector(codeOf({ gtin }, { lot: 'BAD' }));

    const opened = await recall(await buildProduct(server, { kind: 'injector', gtin }), { lots: ['BAD'] });

    await takeMail(server, clinic.manager.email, /Usadas en cirugía: 1/);
    expect((await admin.call('listRecallUnits', opened)).items).toMatchObject([{ lot: 'BAD', reported: true }]);
    expect((await clinic.nurse.call('getRegisterEntry', { id })).injector).toMatchObject({ gtin, lot: 'BAD' });
  });

  test('and counts once after the supplier has named its unit', async () => {
    const { id } = await reportInjector(clinic.injectorProduct.gtin);
    await admin.call('settleReport', { id, withNote: false, injectorItemId: (await stock()).id });

    expect(await surgeriesIn(recall(clinic.injectorProduct, { lots: ['GOOD'] }))).toEqual([]);
    expect(await surgeriesIn(recall(clinic.injectorProduct, { lots: ['BAD'] }))).toMatchObject([
      { devices: [{ lot: 'BAD', reported: false }] },
    ]);
  });
});

test('a report that is settled as a recalled lens of the shelf is mailed, since a patient now has it', async () => {
  const lens = await clinic.stock();
  await recall(lens);
  const { id } = await reportedImplant(clinic, 'BORROSA');

  await admin.call('settleReport', { id, withNote: false, lensItemId: lens.id });

  expect((await takeMail(server, clinic.manager.email, /Usadas en cirugía/)).text).toContain('cirugía: 1');
});

test('so is a reported lens whose product joins a recall of its lot', async () => {
  const product = { gtin: exampleGtin(9), kind: 'lens', model: 'Tardía', dioptre: '20', preloaded: true };
  await recall({}, { gtins: [], lots: ['LATE'] });
  await reportedImplant(clinic, codeOf(product, { lot: 'LATE' }));

  await admin.call('createProduct', product);

  expect((await takeMail(server, clinic.manager.email, /Usadas en cirugía/)).text).toContain('cirugía: 1');
});

test('half a label stands for every box that it fits, until the supplier names one', async () => {
  const [used, onShelf] = await Promise.all(
    [1, 2].map(() => clinic.stock(undefined, { lot: 'HALF', expiry: '2040-05-31' })),
  );
  const { id } = await reportedImplant(clinic, '1740053110HALF');
  const opened = await recall(onShelf, { serials: [onShelf.serial] });
  expect(await surgeriesIn(opened)).toHaveLength(1);

  await admin.call('settleReport', { id, withNote: false, lensItemId: used.id });

  expect(await surgeriesIn(opened)).toEqual([]);
});

test('a lens reported by its serial follows a correction of its lot', async () => {
  const lens = await clinic.stock(undefined, { lot: 'WRONG' });
  await reportedImplant(clinic, lens.serial);

  await admin.call('correctUnit', { id: lens.id, lot: 'RIGHT', reason: 'Errata' });

  expect(await surgeriesIn(recall(lens, { lots: ['WRONG'] }))).toEqual([]);
  expect(await surgeriesIn(recall(lens, { lots: ['RIGHT'] }))).toHaveLength(1);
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

test('the next page misses no unit when the last one shown has moved meanwhile', async () => {
  const ids = await stockMany(server, clinic, clinic.lensProduct, 60, (index) => ({ serial: `S${index}`, lot: null }));
  const { id } = await recall(clinic.lensProduct);
  const first = await clinic.nurse.call('listRecalledUnits', { id });

  await clinic.nurse.call('requestReturn', { lines: [{ stockItemId: first.items.at(-1).id, reason: 'recalled' }] });
  const second = await clinic.nurse.call('listRecalledUnits', { id, after: first.next });

  expect(new Set([...first.items, ...second.items].map((unit) => unit.id))).toEqual(new Set(ids));
  expect(second.items).toHaveLength(11);
});

test('a recall names a model alone only when it covers every power', async () => {
  const powers = await Promise.all(
    ['20.00', '21.00'].map((dioptre) => buildProduct(server, { model: 'Duo', dioptre })),
  );
  const namedBy = async (gtins) => (await clinic.nurse.call('getRecallNotice', await recall({}, { gtins }))).products;

  expect(await namedBy([powers[0].gtin])).toMatchObject([{ model: 'Duo', dioptre: '20.00' }]);
  expect(await namedBy(powers.map(({ gtin }) => gtin))).toMatchObject([{ model: 'Duo', dioptre: null }]);
});
