import { plusDays } from '@iol/domain';
import { buildClinic, buildProduct } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();

test('reserves the earliest expiry that is still valid on the day', async () => {
  const clinic = await buildClinic(server);
  const day = plusDays(clinic.today(), 10);
  const [, , validOnTheDay] = await Promise.all(
    [-1, 300, 0].map((days) => clinic.stock(undefined, { expiry: plusDays(day, days) })),
  );
  const { id } = await clinic.schedule({ startsAt: `${day}T09:00:00Z` });

  await clinic.nurse.call('takeFromShelf', { surgeryId: id, productId: clinic.lensProduct.id });

  expect(await clinic.nurse.call('getSurgery', { id })).toMatchObject({
    readiness: 'ready',
    plan: [{ heldUnit: { id: validOnTheDay.id } }],
  });
});

test('of two surgeries that want the last lens, one gets it', async () => {
  const clinic = await buildClinic(server);
  await clinic.stock();
  const surgeries = [await clinic.schedule(), await clinic.schedule()];

  const refusals = await Promise.all(
    surgeries.map(({ id }) =>
      clinic.nurse.refusal('takeFromShelf', { surgeryId: id, productId: clinic.lensProduct.id }),
    ),
  );

  expect(refusals.sort()).toEqual(['none_on_shelf', undefined]);
});

test('a box in a retired packaging is offered and reserved as the same lens, and a toric one is not', async () => {
  const clinic = await buildClinic(server);
  const { id: productId, model } = clinic.lensProduct;
  const retired = (fields) => buildProduct(server, { model, retiredAt: 'now', ...fields });
  const oldBox = await clinic.stock(await retired());
  const toric = await clinic.stock(await retired({ cylinder: '1.50' }), { expiry: plusDays(clinic.today(), 5) });
  const { id } = await clinic.schedule();

  const { items } = await clinic.nurse.call('listCatalogue');
  await clinic.nurse.call('takeFromShelf', { surgeryId: id, productId });

  expect(items.filter(({ available }) => available > 0)).toMatchObject([{ id: productId, available: 1 }]);
  expect((await clinic.nurse.call('getSurgery', { id })).plan).toMatchObject([{ heldUnit: { id: oldBox.id } }]);
  expect(await clinic.nurse.call('checkScan', { code: toric.serial, surgeryId: id })).toMatchObject({
    reason: 'lens_differs',
    plannedUnit: { id: oldBox.id },
  });
});
