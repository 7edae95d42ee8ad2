import { plusDays } from '@iol/domain';
import { buildClinic, buildProduct } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();

test("an order enters the plan and is due on the surgery's day at the default address", async () => {
  const clinic = await buildClinic(server);
  const day = plusDays(clinic.today(), 9);
  const { id } = await clinic.schedule({ startsAt: `${day}T09:00:00Z` });

  await clinic.nurse.call('requestLens', { surgeryId: id, productId: clinic.lensProduct.id });

  expect(await clinic.orders()).toMatchObject([{ status: 'submitted', deliveryDate: day, address: clinic.address }]);
  expect(await clinic.nurse.call('getSurgery', { id })).toMatchObject({
    readiness: 'on_its_way',
    plan: [{ role: 'primary' }],
  });
});

test('a second lens must say its role, and one that replaces the primary frees its unit', async () => {
  const clinic = await buildClinic(server);
  const held = await clinic.stock();
  const { id } = await clinic.schedule();
  await clinic.nurse.call('takeFromShelf', { surgeryId: id, productId: clinic.lensProduct.id });
  const product = await buildProduct(server);

  expect(await clinic.nurse.refusal('requestLens', { surgeryId: id, productId: product.id })).toBe(
    'plan_role_required',
  );
  await clinic.nurse.call('requestLens', { surgeryId: id, productId: product.id, planRole: 'primary' });

  expect((await clinic.nurse.call('getSurgery', { id })).plan).toMatchObject([{ product }]);
  expect(await clinic.statusOf(held)).toBe('in_stock');
});

test('a refused order leaves the plan as it was', async () => {
  const clinic = await buildClinic(server);
  const { id } = await clinic.schedule();
  const injector = await buildProduct(server, { kind: 'injector' });

  const order = { surgeryId: id, productId: clinic.lensProduct.id, injectorProductId: injector.id };

  expect(await clinic.nurse.refusal('requestLens', order)).toBe('injector_incompatible');
  expect((await clinic.nurse.call('getSurgery', { id })).plan).toEqual([]);
});
