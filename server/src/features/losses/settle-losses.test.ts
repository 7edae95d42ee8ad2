import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { adjust, lostUnit, moveInLedger } from '../../../../test/support/losses';
import { takeMail } from '../../../../test/support/mail';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();
let admin, clinic;
beforeEach(async () => ([admin, clinic] = [await buildAdministrator(server), await buildClinic(server)]));

const losses = async (status) => (await admin.call('listLosses', { clientId: clinic.id, status })).items;
const allWaiting = async (settlement) => ({ lossIds: (await losses()).map(({ id }) => id), settlement });
const settleAll = async (settlement) => admin.call('settleLosses', await allWaiting(settlement));
const liveNotesOf = async ({ id }) =>
  (await admin.call('traceUnit', { id })).deliveryNotes.filter((note) => !note.voidedAt).map((note) => note.id);

test("billing raises a note for each unit and tells the clinic's managers", async () => {
  const [missing] = [await lostUnit(clinic), await lostUnit(clinic, 'damaged')];

  expect((await settleAll('billed')).deliveryNoteIds).toHaveLength(2);

  expect(await losses()).toEqual([]);
  const [, { deliveryNoteNumber }] = await losses('billed');
  const { text } = await takeMail(server, clinic.manager.email);
  expect(text).toContain(`${missing.serial} · No localizada · ${deliveryNoteNumber}`);
});

test('a unit that is found leaves the queue, and comes back when it is lost again', async () => {
  const unit = await lostUnit(clinic);
  const stale = await allWaiting('billed');
  await adjust(clinic, unit, 'found');
  expect(await losses()).toEqual([]);

  await adjust(clinic, unit, 'missing');
  expect(await admin.refusal('settleLosses', stale)).toBe('loss_closed');
  await settleAll('written_off');
  await adjust(clinic, unit, 'found');
  await adjust(clinic, unit, 'damaged');

  expect(await losses()).toMatchObject([{ stockItemId: unit.id, kind: 'damaged', inTransit: false }]);
  expect(await liveNotesOf(unit)).toEqual([]);
});

test('a billed lens that is found can be implanted, and only its own loss note is void', async () => {
  const { lens, confirmation } = await clinic.prepareImplant();
  await adjust(clinic, lens, 'missing');
  const stillLost = await lostUnit(clinic);
  await settleAll('billed');

  await adjust(clinic, lens, 'found');
  const { deliveryNoteId } = await clinic.nurse.call('confirmImplant', confirmation);

  expect(await liveNotesOf(lens)).toEqual([deliveryNoteId]);
  expect(await liveNotesOf(stillLost)).toHaveLength(1);
});

test.each([
  ['voided', 'in_stock'],
  ['reported', 'implanted'],
])('the note of a billed waste is void once it is %s', async (event, to) => {
  const unit = await clinic.stock();
  await moveInLedger(server, unit, 'wasted', 'wasted');
  await settleAll('billed');

  await moveInLedger(server, unit, event, to);

  expect(await liveNotesOf(unit)).toEqual([]);
  expect(await losses('recovered')).toMatchObject([{ kind: 'wasted' }]);
});

test('a loss outlasts a correction and a collection, but not a report that the lens was implanted', async () => {
  const unit = await lostUnit(clinic, 'damaged');
  await settleAll('billed');

  await admin.call('correctUnit', { id: unit.id, lot: 'L9', reason: 'Leído en la caja' });
  await admin.call('collectUnits', { stockItemIds: [unit.id] });
  expect(await admin.call('traceUnit', { id: unit.id })).toMatchObject({ status: 'returned', saleable: false });
  expect(await liveNotesOf(unit)).toHaveLength(1);
  expect(await losses()).toEqual([]);

  await moveInLedger(server, unit, 'reported', 'implanted');
  expect(await liveNotesOf(unit)).toEqual([]);
});

test('a missing unit cannot be collected', async () => {
  const [damaged, missing] = [await lostUnit(clinic, 'damaged'), await lostUnit(clinic)];

  expect(await admin.refusal('collectUnits', { stockItemIds: [damaged.id, missing.id] })).toBe('not_collectable');
  expect((await admin.call('listUnitsToCollect', { clientId: clinic.id })).items).toMatchObject([{ id: damaged.id }]);
});

test('a unit lost on its way is marked so, and can only be written off', async () => {
  await moveInLedger(server, await clinic.stock(undefined, { status: 'in_transit' }), 'received', 'missing');

  expect(await losses()).toMatchObject([{ kind: 'missing', inTransit: true }]);
  expect(await admin.refusal('settleLosses', await allWaiting('billed'))).toBe('lost_in_transit');
  expect(await settleAll('written_off')).toEqual({ deliveryNoteIds: [] });
});

test("a lens whose implant's note is still live is not billed again", async () => {
  const { lens, confirmation } = await clinic.prepareImplant();
  await clinic.nurse.call('confirmImplant', confirmation);
  await moveInLedger(server, lens, 'voided', 'wasted');

  expect(await admin.refusal('settleLosses', await allWaiting('billed'))).toBe('unit_on_live_note');
});

test('of simultaneous billings, one succeeds', async () => {
  const unit = await lostUnit(clinic);
  const billing = await allWaiting('billed');

  const refusals = await Promise.all([1, 2, 3].map(() => admin.refusal('settleLosses', billing)));

  expect(refusals.sort()).toEqual(['loss_closed', 'loss_closed', undefined]);
  expect(await liveNotesOf(unit)).toHaveLength(1);
});

test('a unit that is found while it is being billed ends with no live note', async () => {
  for (let round = 0; round < 5; round++) {
    const unit = await lostUnit(clinic);
    const billing = await allWaiting('billed');

    const [refusal] = await Promise.all([admin.refusal('settleLosses', billing), adjust(clinic, unit, 'found')]);

    expect([undefined, 'loss_closed']).toContain(refusal);
    expect(await liveNotesOf(unit)).toEqual([]);
  }
});
