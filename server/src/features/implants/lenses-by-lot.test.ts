import { writeElementString } from '@iol/domain';
import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { reportedImplant } from '../../../../test/support/implants';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();
let clinic, twins, code;

beforeEach(async () => {
  clinic = await buildClinic(server);
  twins = await Promise.all([1, 2].map(() => clinic.stock(undefined, { serial: null, lot: 'L9' })));
  code = writeElementString(twins[0]);
});

async function implantOn(surgeryId) {
  const { item } = await clinic.nurse.call('checkScan', { code, surgeryId });
  const injectorItemId = (await clinic.stock(clinic.injectorProduct)).id;
  return clinic.nurse.call('confirmImplant', { surgeryId, lensItemId: item.id, injectorItemId });
}

test('a lens that a colleague has booked reads as recorded, and its twin cannot be reported in its place', async () => {
  const surgeryId = (await clinic.schedule()).id;
  const { deliveryNoteId } = await implantOn(surgeryId);

  expect(await clinic.surgeon.call('checkScan', { code, surgeryId })).toMatchObject({ recorded: { deliveryNoteId } });
  expect(await clinic.surgeon.refusal('reportImplant', { surgeryId, lens: { code }, reason: 'En cola' })).toBe(
    'already_on_surgery',
  );
  expect(await clinic.surgeon.call('checkScan', { code, surgeryId, anotherLens: true })).toMatchObject({
    ok: true,
    recorded: null,
  });
});

test('when the whole lot is reserved, each surgery scans its own box', async () => {
  const surgeries = [await clinic.schedule(), await clinic.schedule()];
  for (const { id } of surgeries)
    await clinic.nurse.call('takeFromShelf', { surgeryId: id, productId: clinic.lensProduct.id, planRole: 'backup' });

  for (const { id } of surgeries)
    expect(await clinic.nurse.call('checkScan', { code, surgeryId: id })).toMatchObject({
      ok: true,
      item: { heldFor: id },
    });
});

test('a reported serial is settled with a unit of its lot, and stays in the register', async () => {
  const supplier = await buildAdministrator(server);
  const ofOtherLot = await clinic.stock(undefined, { serial: null, lot: 'L1' });
  const { id } = await reportedImplant(clinic, writeElementString({ ...twins[0], serial: 'S77' }));
  const settleWith = (unit) => supplier.refusal('settleReport', { id, withNote: true, lensItemId: unit.id });

  expect(await settleWith(ofOtherLot)).toBe('report_unit_differs');
  expect(await settleWith(twins[0])).toBeUndefined();

  expect((await clinic.nurse.call('getRegisterEntry', { id })).lens).toMatchObject({ serial: 'S77', lot: 'L9' });
});

test('a lot that was entered in two spellings is one lot', async () => {
  await clinic.stock(undefined, { serial: null, lot: 'l9' });

  expect(await clinic.nurse.call('checkScan', { code })).toMatchObject({ ok: true, item: { lot: 'L9' } });
  expect(await clinic.nurse.call('getUnitToReturn', { id: twins[0].id })).toMatchObject({ returnable: 3 });
});

test('a return of several boxes takes those with the expiry of the one in hand first', async () => {
  const expired = () => clinic.stock(undefined, { serial: null, lot: 'L9', expiry: '2020-01-31' });
  const boxes = [await expired(), await expired()];

  await clinic.nurse.call('requestReturn', { lines: [{ stockItemId: boxes[0].id, reason: 'expired', qty: 2 }] });

  expect(await Promise.all(boxes.map(clinic.statusOf))).toEqual(['pending_return', 'pending_return']);
});
