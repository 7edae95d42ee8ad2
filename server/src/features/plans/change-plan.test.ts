import { plusDays } from '@iol/domain';
import { buildClinic, buildProduct } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();

/** The primary lens is on order, and a back-up that expires tomorrow is reserved. */
async function planOfTwo() {
  const clinic = await buildClinic(server);
  const unit = await clinic.stock(await buildProduct(server), { expiry: plusDays(clinic.today(), 1) });
  const { id } = await clinic.schedule({ plan: clinic.lensProduct });
  await clinic.nurse.call('takeFromShelf', { surgeryId: id, productId: unit.product.id, planRole: 'backup' });
  const read = () => clinic.nurse.call('getSurgery', { id });
  const [primary, backup] = (await read()).plan.map((line) => ({
    surgeryId: id,
    planLineId: line.id,
    productId: line.product.id,
  }));
  const change = async (command, { planLineId }) =>
    clinic.nurse.call(command, { id, planLineId, version: (await read()).version });
  return { clinic, unit, read, change, primary, backup };
}

test('a lens that leaves the plan gives up its unit and its order', async () => {
  const { clinic, unit, read, change, primary, backup } = await planOfTwo();

  await change('removeFromPlan', backup);
  expect(await clinic.statusOf(unit)).toBe('in_stock');
  expect(await clinic.orders()).toMatchObject([{ status: 'submitted' }]);

  await change('removeFromPlan', primary);
  expect(await clinic.orders()).toMatchObject([{ status: 'cancelled' }]);
  expect((await read()).plan).toEqual([]);
});

test('a back-up swaps places with the primary lens, and both keep their supply', async () => {
  const { unit, read, change, backup } = await planOfTwo();

  await change('makePrimary', backup);

  expect((await read()).plan).toMatchObject([
    { role: 'primary', heldUnit: { id: unit.id } },
    { role: 'backup', onOrder: true },
  ]);
});

test("replacing the primary lens cancels the old one's order", async () => {
  const { clinic, backup } = await planOfTwo();

  await clinic.nurse.call('requestLens', { ...backup, planLineId: undefined, planRole: 'primary' });

  expect(await clinic.orders()).toMatchObject([{ status: 'cancelled' }, { status: 'submitted' }]);
});

test('two people who order for the same planned lens make one order', async () => {
  const { clinic, read, primary } = await planOfTwo();
  await clinic.nurse.call('cancelOrder', (await read()).openOrders[0]);

  const refusals = await Promise.all(
    [clinic.nurse, clinic.manager].map((user) => user.refusal('requestLens', primary)),
  );

  expect(refusals.filter(Boolean)).toEqual(['already_supplied']);
  expect((await read()).openOrders).toMatchObject([{ planLineId: primary.planLineId }]);
});

test('a unit that expires before the new day gives way to a valid one', async () => {
  const { clinic, unit, read, backup } = await planOfTwo();
  const valid = await clinic.stock(unit.product);
  expect(await clinic.nurse.refusal('takeFromShelf', backup)).toBe('already_supplied');
  await clinic.nurse.call('updateSurgery', { ...(await read()), startsAt: `${plusDays(clinic.today(), 9)}T09:00:00Z` });

  await clinic.nurse.call('takeFromShelf', backup);

  expect([await clinic.statusOf(unit), await clinic.statusOf(valid)]).toEqual(['in_stock', 'reserved']);
});

test('a lens chosen for another eye, or to replace another lens, is refused', async () => {
  const { clinic, read, primary, backup } = await planOfTwo();
  const { patientRef, eye } = await read();
  const seen = { patientRef, eye, primaryProductId: primary.productId };
  const replace = (differences) =>
    clinic.nurse.refusal('requestLens', {
      ...backup,
      planLineId: undefined,
      planRole: 'primary',
      seen: { ...seen, ...differences },
    });

  expect(await replace({ eye: 'OS' })).toBe('surgery_changed');
  expect(await replace({ primaryProductId: backup.productId })).toBe('surgery_changed');
  expect(await replace({})).toBeUndefined();
});
