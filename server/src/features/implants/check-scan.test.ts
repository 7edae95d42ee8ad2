import { colourOf, writeElementString } from '@iol/domain';
import { buildClinic, buildProduct } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();

test('the planned lens is green when scanned, and amber when typed or picked', async () => {
  const clinic = await buildClinic(server);
  const { surgery, lens } = await clinic.prepareImplant();
  const colour = async (input) => colourOf(await clinic.nurse.call('checkScan', { surgeryId: surgery.id, ...input }));

  expect(await colour({ code: writeElementString(lens) })).toBe('green');
  expect(await colour({ code: writeElementString(lens), typed: true })).toBe('amber');
  expect(await colour({ code: lens.gtin })).toBe('red');
  expect(await colour({ code: lens.gtin, pickedItemId: lens.id })).toBe('amber');
});

test('a wrong lens comes with the plan, where the planned one is, and whose it is', async () => {
  const clinic = await buildClinic(server);
  const { surgery, lens } = await clinic.prepareImplant();
  const wrong = await clinic.stock(await buildProduct(server));
  const other = await clinic.schedule();
  await clinic.nurse.call('takeFromShelf', { surgeryId: other.id, productId: wrong.product.id });

  expect(
    await clinic.nurse.call('checkScan', { code: writeElementString(wrong), surgeryId: surgery.id }),
  ).toMatchObject({
    reason: 'lens_differs',
    overridable: ['lens_differs', 'reserved_elsewhere'],
    planned: clinic.lensProduct,
    plannedUnit: { id: lens.id },
    heldFor: { patientRef: other.patientRef },
  });
});

test("another client's lens is not in stock, and nothing of it is told", async () => {
  const [clinic, other] = [await buildClinic(server), await buildClinic(server)];
  const code = writeElementString(await other.stock());

  expect(await clinic.nurse.call('checkScan', { code })).toMatchObject({
    reason: 'not_in_stock',
    item: null,
    candidates: [],
  });
});

test('a cartridge is found by its lot, and half of its label only offers it', async () => {
  const clinic = await buildClinic(server);
  const lens = await clinic.stock();
  const label = { serial: null, lot: 'FAB1', expiry: '2040-05-31' };
  const cartridge = await clinic.stock(clinic.injectorProduct, label);
  await clinic.stock(clinic.injectorProduct, label);
  const check = (code) => clinic.nurse.call('checkScan', { code, lensItemId: lens.id });

  expect(await check(writeElementString(cartridge))).toMatchObject({ ok: true, warnings: [], item: label });
  expect(await check(']C11740053110FAB1')).toMatchObject({ reason: 'ambiguous', candidates: [label] });
});

test("a lens planned for the patient's other eye says so, in whatever case the reference was typed", async () => {
  const clinic = await buildClinic(server);
  const { lens, surgery: right } = await clinic.prepareImplant({ patientRef: 'HC-7' });
  const left = await clinic.schedule({ patientRef: 'hc-7', eye: 'OS' });

  const { plannedForOtherEye } = await clinic.nurse.call('checkScan', { code: lens.serial, surgeryId: left.id });

  expect(plannedForOtherEye).toMatchObject({ id: right.id });
});
