import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { restocksOf, usagesOf } from '../../../../test/support/implants';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();

async function dropHeldLens(clinic) {
  const [surgery, lens] = [await clinic.schedule(), await clinic.stock()];
  await clinic.nurse.call('takeFromShelf', { surgeryId: surgery.id, productId: lens.productId });
  const input = { surgeryId: surgery.id, stockItemId: lens.id, reason: 'dropped', restock: true };
  return { surgery, lens, input, waste: await clinic.nurse.call('wasteUnit', input) };
}

test('a dropped lens is wasted once and restocked, and its surgery stays open with no lens', async () => {
  const clinic = await buildClinic(server);
  const { surgery, lens, input } = await dropHeldLens(clinic);

  expect(await clinic.nurse.refusal('wasteUnit', input)).toBe('not_wastable');
  expect(await clinic.statusOf(lens)).toBe('wasted');
  expect(await restocksOf(clinic)).toMatchObject([{ status: 'submitted' }]);
  expect(await clinic.nurse.call('getSurgery', { id: surgery.id })).toMatchObject({
    status: 'scheduled',
    readiness: 'no_lens',
  });
});

test('voiding a billed waste frees the lens for an implant and withdraws its restock', async () => {
  const [clinic, supplier] = [await buildClinic(server), await buildAdministrator(server)];
  const { surgery, lens, waste } = await dropHeldLens(clinic);
  const [loss] = (await supplier.call('listLosses', { clientId: clinic.id })).items;
  const { deliveryNoteIds } = await supplier.call('settleLosses', { lossIds: [loss.id], settlement: 'billed' });
  expect((await usagesOf(clinic, surgery)).wastes).toMatchObject([{ note: { id: deliveryNoteIds[0] } }]);

  await clinic.nurse.call('voidWaste', waste);

  expect(await restocksOf(clinic)).toMatchObject([{ status: 'cancelled' }]);
  const injectorItemId = (await clinic.stock(clinic.injectorProduct)).id;
  expect(
    await clinic.nurse.call('confirmImplant', { surgeryId: surgery.id, lensItemId: lens.id, injectorItemId }),
  ).toMatchObject({ ok: true });
});

test('a void waste cannot undo a later waste of the same unit', async () => {
  const clinic = await buildClinic(server);
  const { lens, input, waste } = await dropHeldLens(clinic);
  await clinic.nurse.call('voidWaste', waste);
  await clinic.nurse.call('wasteUnit', input);

  expect(await clinic.nurse.refusal('voidWaste', waste)).toBe('waste_closed');
  expect(await clinic.statusOf(lens)).toBe('wasted');
});
