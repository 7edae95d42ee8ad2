import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { confirmedImplant, restocksOf, usagesOf } from '../../../../test/support/implants';
import { invoiceOf, lineOf, publish, tryToPublish } from '../../../../test/support/invoices';
import { serverForFile } from '../../../../test/support/server';
import { newBox, ship } from '../../../../test/support/shipments';

const server = serverForFile();
const sealed = { reason: 'Se escaneó antes de tiempo', lens: 'sealed' };

test('a sealed lens is back in stock, its opened injector wasted, its restock withdrawn and its surgery open', async () => {
  const clinic = await buildClinic(server);
  const { implant, surgery, lens, injector, note } = await confirmedImplant(clinic, { restock: true });

  await clinic.nurse.call('voidImplant', { ...implant, ...sealed, injector: 'opened' });

  expect([await clinic.statusOf(lens), await clinic.statusOf(injector)]).toEqual(['in_stock', 'wasted']);
  expect(await restocksOf(clinic)).toMatchObject([{ status: 'cancelled' }]);
  expect(await clinic.nurse.call('getSurgery', { id: surgery.id })).toMatchObject({
    status: 'scheduled',
    hasImplant: false,
  });
  expect(await usagesOf(clinic, surgery)).toMatchObject({
    implants: [{ status: 'void', note, endReason: sealed.reason, endedByName: clinic.nurse.fullName }],
    wastes: [{ serial: injector.serial, reason: 'implant_voided' }],
  });
});

test('an opened lens keeps its restock, and the supplier can bill it as a loss', async () => {
  const [clinic, supplier] = [await buildClinic(server), await buildAdministrator(server)];
  const { implant } = await confirmedImplant(clinic, { restock: true });

  await clinic.nurse.call('voidImplant', { ...implant, reason: 'Era de Ana Ruiz', lens: 'opened' });

  expect(await restocksOf(clinic)).toMatchObject([{ status: 'submitted' }]);
  const { items } = await supplier.call('listLosses', { clientId: clinic.id });
  expect(JSON.stringify(items)).not.toContain('Ana Ruiz');
  const billed = await supplier.call('settleLosses', { lossIds: items.map(({ id }) => id), settlement: 'billed' });
  expect(billed.deliveryNoteIds).toHaveLength(2);
});

test('an invoiced lens that is voided and implanted again is not billed again until it is credited', async () => {
  const clinic = await buildClinic(server);
  const { implant, surgery, note, confirmation } = await confirmedImplant(clinic);
  const [first] = await publish(server, [invoiceOf(clinic, { notes: [note] })]);
  await clinic.nurse.call('voidImplant', { ...implant, ...sealed });
  await clinic.nurse.call('confirmImplant', confirmation);
  const second = invoiceOf(clinic, {
    notes: [(await usagesOf(clinic, surgery)).implants.find(({ status }) => status === 'live').note],
  });

  expect((await tryToPublish(server, [second])).refusals).toMatchObject([{ reason: 'unit_already_billed' }]);

  const credit = { type: 'credit', corrects: first.number, total: '-110', lines: [lineOf({ qty: '-1' })] };
  await publish(server, [invoiceOf(clinic, credit)]);
  expect((await tryToPublish(server, [second])).ok).toBe(true);
});

test('of simultaneous voids and explants, one wins', async () => {
  const clinic = await buildClinic(server);
  const { implant } = await confirmedImplant(clinic);

  const refusals = await Promise.all(
    [1, 2, 3].flatMap(() => [
      clinic.nurse.refusal('voidImplant', { ...implant, ...sealed }),
      clinic.nurse.refusal('explantLens', { id: implant.id, atSurgeryId: implant.surgeryId, reason: 'Rota' }),
    ]),
  );

  expect(refusals.filter(Boolean)).toEqual(Array(5).fill('implant_ended'));
});

test('an opened lens that proves to be sealed loses its restock after all', async () => {
  const clinic = await buildClinic(server);
  const { implant, surgery } = await confirmedImplant(clinic, { restock: true });
  await clinic.nurse.call('voidImplant', { ...implant, ...sealed, lens: 'opened', injector: 'sealed' });

  await clinic.nurse.call('voidWaste', { id: (await usagesOf(clinic, surgery)).wastes[0].id });

  expect(await restocksOf(clinic)).toMatchObject([{ status: 'cancelled' }]);
});

test('a lens that is voided and implanted again keeps the restock that has shipped, and gets no second', async () => {
  const [clinic, supplier] = [await buildClinic(server), await buildAdministrator(server)];
  const { implant, confirmation } = await confirmedImplant(clinic, { restock: true });
  const [{ id }] = await restocksOf(clinic);
  await ship(supplier, clinic, [newBox(clinic)], { orderId: id });
  await clinic.nurse.call('voidImplant', { ...implant, ...sealed });

  const { deliveryNoteId } = await clinic.nurse.call('confirmImplant', { ...confirmation, restock: true });

  expect(await restocksOf(clinic)).toMatchObject([{ id, status: 'shipped' }]);
  expect((await clinic.nurse.call('getDeliveryNote', { id: deliveryNoteId })).restock).toMatchObject({ id });
});
