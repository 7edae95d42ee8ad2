import { plusDays } from '@iol/domain';
import { buildClinic } from '../../../../test/support/clinic';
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
