import { buildClinic, buildProduct } from '../../../../test/support/clinic';
import { confirmedImplant, restocksOf, usagesOf } from '../../../../test/support/implants';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();
const statusesOf = (clinic, surgeries) =>
  Promise.all(surgeries.map(async ({ id }) => (await clinic.nurse.call('getSurgery', { id })).status));

test('it keeps its note and restock, frees the lens held for the right surgery, and reopens the wrong one', async () => {
  const clinic = await buildClinic(server);
  const { implant, surgery: wrong, note } = await confirmedImplant(clinic, { restock: true });
  const [right, held] = [await clinic.schedule(), await clinic.stock()];
  await clinic.nurse.call('takeFromShelf', { surgeryId: right.id, productId: held.productId });

  await clinic.nurse.call('moveImplant', { ...implant, toSurgeryId: right.id });

  expect(await statusesOf(clinic, [wrong, right])).toEqual(['scheduled', 'done']);
  expect((await usagesOf(clinic, right)).implants).toMatchObject([{ note, movedByName: clinic.nurse.fullName }]);
  expect((await clinic.nurse.call('getDeliveryNote', { id: note.id })).surgery.patientRef).toBe(right.patientRef);
  expect(await restocksOf(clinic)).toMatchObject([{ status: 'submitted' }]);
  expect(await clinic.statusOf(held)).toBe('in_stock');
  // A colleague's screen may still show it on the wrong surgery.
  expect(await clinic.nurse.refusal('voidImplant', { ...implant, reason: 'No es suya', lens: 'sealed' })).toBe(
    'not_found',
  );
});

test('a lens that differs from the new plan moves only with a reason, given for the plan as it stands', async () => {
  const clinic = await buildClinic(server);
  const { implant, note } = await confirmedImplant(clinic);
  const to = await clinic.schedule({
    plan: await buildProduct(server, { model: clinic.lensProduct.model, cylinder: '1.50' }),
  });
  const move = { ...implant, toSurgeryId: to.id };
  const overrideReason = 'Cambio en quirófano';

  expect(await clinic.nurse.refusal('moveImplant', move)).toBe('override_required');
  expect(await clinic.nurse.refusal('moveImplant', { ...move, overrideReason, toSurgeryVersion: 1 })).toBe(
    'surgery_changed',
  );
  await clinic.nurse.call('moveImplant', { ...move, overrideReason });

  expect((await usagesOf(clinic, to)).implants).toMatchObject([{ overrides: ['lens_differs'], overrideReason }]);

  await clinic.nurse.call('moveImplant', { id: implant.id, surgeryId: to.id, toSurgeryId: implant.surgeryId });
  expect(await clinic.nurse.call('getDeliveryNote', { id: note.id })).toMatchObject({
    overrides: [],
    overrideReason: null,
  });
});

test('two implants change places at once, and both surgeries stay done', async () => {
  const clinic = await buildClinic(server);
  const [one, other] = [await confirmedImplant(clinic), await confirmedImplant(clinic)];

  await Promise.all([
    clinic.nurse.call('moveImplant', { ...one.implant, toSurgeryId: other.surgery.id }),
    clinic.surgeon.call('moveImplant', { ...other.implant, toSurgeryId: one.surgery.id }),
  ]);

  expect(await statusesOf(clinic, [one.surgery, other.surgery])).toEqual(['done', 'done']);
  expect((await usagesOf(clinic, one.surgery)).implants).toMatchObject([{ id: other.implant.id }]);
});
