import { plusDays, writeElementString } from '@iol/domain';
import { sql } from 'kysely';
import { exampleGtin } from '../../../../dev/seed/records';
import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { rowsSeenBy } from '../../../../test/support/database-roles';
import { confirmedImplant, reportedImplant, usagesOf } from '../../../../test/support/implants';
import { takeMail } from '../../../../test/support/mail';
import { serverForFile } from '../../../../test/support/server';
import { newBox, orderLens, ship } from '../../../../test/support/shipments';
import { auditLedger } from '../audit';

const server = serverForFile();
let clinic, supplier;
beforeEach(async () => ([clinic, supplier] = [await buildClinic(server), await buildAdministrator(server)]));
afterEach(async () => expect(await auditLedger(server.runtime)).toEqual([]));

const waiting = async () => (await supplier.call('listReports', { clientId: clinic.id })).items;
const expiredLens = () => clinic.stock(clinic.lensProduct, { expiry: plusDays(clinic.today(), -1) });

test('an expired lens is implanted with no note, once, and the supplier learns nothing of the patient', async () => {
  const lens = await expiredLens();

  const { surgery, report } = await reportedImplant(clinic, writeElementString(lens));

  expect(await clinic.statusOf(lens)).toBe('implanted');
  expect((await usagesOf(clinic, surgery)).implants).toMatchObject([
    { note: null, reportText: report.reason, report: { status: 'waiting', reason: 'expired', about: 'lens' } },
  ]);
  expect(await clinic.surgeon.refusal('reportImplant', { ...report, lens: { code: lens.serial } })).toBe(
    'already_on_surgery',
  );
  const told = JSON.stringify([
    await waiting(),
    await takeMail(server, clinic.specialistEmail, new RegExp(lens.serial)),
  ]);
  for (const secret of [surgery.patientRef, report.reason]) expect(told).not.toContain(secret);
});

test('an unknown product keeps its label, while free text and unreadable codes stay in the clinic', async () => {
  const label = { gtin: exampleGtin(7), serial: 'X91', lot: 'L4', expiry: plusDays(clinic.today(), 90) };
  for (const code of [writeElementString(label), 'ANARUIZ', '\0\u0001']) await reportedImplant(clinic, code);

  const reports = await waiting();
  expect(reports).toMatchObject([
    { report: { reason: 'unreadable' } },
    { report: { reason: 'not_in_stock' } },
    { report: { reason: 'unknown_product' }, lens: { ...label, product: null, stockItemId: null } },
  ]);
  expect(JSON.stringify(reports)).not.toContain('ANARUIZ');
});

test.each(['1034567', '2134567', '40345673'])(
  "the patient's number %s stays in the clinic, though it reads as part of a label",
  async (code) => {
    await reportedImplant(clinic, code);

    expect(await waiting()).toMatchObject([{ lens: { gtin: null, serial: null, lot: null } }]);
    const labels = sql`select gtin from reported_label where client_id = ${clinic.id}`;
    expect(await rowsSeenBy(server, 'iol_supplier', supplier, labels)).toEqual([]);
  },
);

test('a lens whose code lost its separator is registered with its own lot', async () => {
  const lens = await clinic.stock(undefined, { lot: 'L4', expiry: plusDays(clinic.today(), -1) });

  await reportedImplant(clinic, writeElementString(lens).replace('\u001d', ''));

  expect(await waiting()).toMatchObject([{ lens: { serial: lens.serial, lot: 'L4' } }]);
});

test.each([({ gtin, serial }) => `01${gtin}10L421${serial}`, ({ gtin, serial }) => `01${gtin}21${serial}10L4`])(
  'settling gives a code that lost its separator the reading that fits its unit (%#)',
  async (codeOf) => {
    const borrowed = await (await buildClinic(server)).stock(clinic.lensProduct);
    const { id } = await reportedImplant(clinic, codeOf(borrowed));

    await supplier.call('settleReport', { id, withNote: true, lensItemId: borrowed.id });

    const { lens } = await clinic.nurse.call('getRegisterEntry', { id });
    expect(lens).toMatchObject({ serial: borrowed.serial, lot: 'L4' });
  },
);

test("a corrected expiry leaves the register the label's lot", async () => {
  const lens = await clinic.stock(undefined, { lot: 'BOOKS' });
  await reportedImplant(clinic, writeElementString({ ...lens, lot: 'LABEL' }));
  const expiry = plusDays(lens.expiry, 1);

  await supplier.call('correctUnit', { id: lens.id, expiry, reason: 'Según el fabricante' });

  expect(await waiting()).toMatchObject([{ lens: { lot: 'LABEL', expiry } }]);
});

test('a product that only a report names keeps its power', async () => {
  const { id, gtin, kind, model } = clinic.lensProduct;
  await reportedImplant(clinic, gtin);

  const { body } = await supplier.send('editProduct', { id, kind, model, dioptre: '30' });

  expect(body.errors).toMatchObject([{ field: 'dioptre' }]);
});

test('a lens implanted elsewhere stays there, and cannot get a second note until that implant is voided', async () => {
  const { lens, implant } = await confirmedImplant(clinic);
  const { id } = await reportedImplant(clinic, lens.serial);
  const settlement = { id, withNote: true, lensItemId: lens.id };

  expect(await waiting()).toMatchObject([{ lens: { serial: lens.serial, stockItemId: null } }]);
  expect(await supplier.refusal('settleReport', settlement)).toBe('report_unit_taken');
  await clinic.nurse.call('voidImplant', { ...implant, reason: 'Era otra caja', lens: 'opened' });
  await supplier.call('settleReport', settlement);

  expect(await clinic.statusOf(lens)).toBe('implanted');
});

test('an implant that passes is not reported, but one whose injector fails is', async () => {
  const { surgery, lens, injector } = await clinic.prepareImplant();
  const report = { surgeryId: surgery.id, lens: { code: lens.serial }, reason: 'Inyector de otro proveedor' };

  expect(await clinic.nurse.refusal('reportImplant', { ...report, injector: { code: injector.serial } })).toBe(
    'nothing_to_report',
  );
  await clinic.nurse.call('reportImplant', { ...report, injector: { code: 'AJENO1' } });

  expect(await waiting()).toMatchObject([{ report: { about: 'injector' }, lens: { stockItemId: lens.id } }]);
});

test('a lens that was waiting to be returned leaves its return', async () => {
  const lens = await expiredLens();
  await clinic.nurse.call('requestReturn', { lines: [{ stockItemId: lens.id, reason: 'expired' }] });

  await reportedImplant(clinic, lens.serial);

  expect(await clinic.statusOf(lens)).toBe('implanted');
  const lines = server.db.selectFrom('returnLine').select('outcome').where('stockItemId', '=', lens.id);
  expect(await lines.execute()).toEqual([{ outcome: 'withdrawn' }]);
});

test('an ordered lens that nobody received is delivered by its report', async () => {
  const box = newBox(clinic);
  const order = await orderLens(clinic, { surgeryId: (await clinic.schedule()).id });
  await ship(supplier, clinic, [box], { orderId: order.id });

  await reportedImplant(clinic, box.serial);

  expect(await waiting()).toMatchObject([{ report: { reason: 'not_received' } }]);
  expect(await clinic.orders()).toMatchObject([{ status: 'delivered' }]);
});

test("the supplier names a unit from another client's shelf, and simultaneous settlements make one note", async () => {
  const borrowed = await (await buildClinic(server)).stock(clinic.lensProduct);
  const { id, surgery } = await reportedImplant(clinic, writeElementString(borrowed));
  const settle = (lensItemId) => supplier.refusal('settleReport', { id, withNote: true, lensItemId });

  expect(await settle()).toBe('report_needs_unit');
  expect(await settle((await clinic.stock(clinic.injectorProduct)).id)).toBe('report_unit_differs');
  expect(await settle((await clinic.stock()).id)).toBe('report_unit_differs');
  const refusals = await Promise.all([1, 2, 3].map(() => settle(borrowed.id)));

  expect(refusals.filter(Boolean)).toEqual(['report_closed', 'report_closed']);
  const [{ note }] = (await usagesOf(clinic, surgery)).implants;
  expect((await clinic.nurse.call('getDeliveryNote', { id: note.id })).lines).toMatchObject([
    { serial: borrowed.serial },
  ]);
});

test('a unit named after its lens was explanted is explanted too', async () => {
  const lens = await clinic.stock();
  const { id, surgery } = await reportedImplant(clinic, 'BORROSA');
  await clinic.nurse.call('explantLens', { id, atSurgeryId: surgery.id, reason: 'Descentrada' });

  await supplier.call('settleReport', { id, withNote: false, lensItemId: lens.id });

  expect(await clinic.statusOf(lens)).toBe('explanted');
});

test('a report that the clinic voids can no longer be settled', async () => {
  const { id, surgery } = await reportedImplant(clinic, (await expiredLens()).serial);

  await clinic.nurse.call('voidImplant', { id, surgeryId: surgery.id, reason: 'No se usó', lens: 'sealed' });

  expect(await supplier.refusal('settleReport', { id, withNote: true })).toBe('report_closed');
});

test('a lot that the supplier fills in later reaches the implant', async () => {
  const lens = await expiredLens();
  await reportedImplant(clinic, lens.serial);

  await supplier.call('correctUnit', { id: lens.id, lot: 'L77', reason: 'Según el fabricante' });

  expect(await waiting()).toMatchObject([{ lens: { lot: 'L77' } }]);
});

test.each([
  ['damaged_pack', 'wasted'],
  ['not_needed', 'in_stock'],
])('a box on its way back as %s, then reported and voided as sealed, is %s', async (reason, status) => {
  const lens = await clinic.stock();
  await clinic.nurse.call('requestReturn', { lines: [{ stockItemId: lens.id, reason }] });
  const { id, surgery } = await reportedImplant(clinic, lens.serial);

  await clinic.nurse.call('voidImplant', { id, surgeryId: surgery.id, reason: 'No se usó', lens: 'sealed' });

  expect(await clinic.statusOf(lens)).toBe(status);
  const { wastes } = await usagesOf(clinic, surgery);
  const refusals = await Promise.all(wastes.map((waste) => clinic.nurse.refusal('voidWaste', { id: waste.id })));
  expect(refusals).toEqual(status === 'wasted' ? ['box_spoiled'] : []);
});

test.each([[['LABEL']], [['BOOKS']], [['LABEL', 'BOOKS']]])(
  'a recall of %j finds, once, the patient whose label contradicted the record',
  async (lots) => {
    const lens = await clinic.stock(undefined, { lot: 'BOOKS' });
    const { surgery } = await reportedImplant(clinic, writeElementString({ ...lens, lot: 'LABEL' }));

    const recall = await supplier.call('openRecall', { reference: lens.serial, gtins: [lens.gtin], lots });

    expect((await clinic.nurse.call('listRecalledSurgeries', recall)).items).toMatchObject([
      { id: surgery.id, devices: [{ serial: lens.serial }] },
    ]);
  },
);

test('a report and the receipt of its lens, at once, leave it implanted and its order delivered', async () => {
  const box = newBox(clinic);
  const order = await orderLens(clinic, { surgeryId: (await clinic.schedule()).id });
  await ship(supplier, clinic, [box], { orderId: order.id });
  const { item } = await clinic.nurse.call('identifyScan', { code: box.serial });
  const report = { surgeryId: (await clinic.schedule()).id, lens: { code: box.serial }, reason: 'Urgencia' };

  await Promise.all([
    clinic.nurse.call('reportImplant', report),
    clinic.manager.refusal('receiveUnit', { id: item.id }),
  ]);

  expect(await clinic.statusOf(item)).toBe('implanted');
  expect(await clinic.orders()).toMatchObject([{ status: 'delivered' }]);
});
