import { plusDays } from '@iol/domain';
import { buildClinic, buildProduct } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';
import { recallSerials } from '../../../../test/support/shelf';
import { asSupplier } from '../../jobs/as-supplier';
import { moveUnits } from '../../ledger';

const server = serverForFile();

test('every level counts the usable units, and marks each of the others once', async () => {
  const clinic = await buildClinic(server);
  const expiringIn = (days) => clinic.stock(undefined, { expiry: plusDays(clinic.today(), days) });
  await Promise.all([-1, 0, 90, 91].map(expiringIn));
  await clinic.stock(undefined, { status: 'in_transit' });
  const recalled = await Promise.all([-1, 5, 300, 300].map(expiringIn));
  await recallSerials(
    server,
    clinic.lensProduct,
    recalled.map(({ serial }) => serial),
  );
  const returning = [recalled[3], await expiringIn(-1)].map(({ id }) => ({ id, status: 'in_stock' }));
  await asSupplier(server.runtime, (scope) =>
    moveUnits(scope, returning, { event: 'return_requested', to: 'pending_return' }),
  );
  await clinic.nurse.call('takeFromShelf', {
    surgeryId: (await clinic.schedule()).id,
    productId: clinic.lensProduct.id,
  });

  const counts = { count: 3, expiring: 2, expired: 1, recalled: 3, pendingReturn: 2 };
  expect(await clinic.nurse.call('getInventory')).toMatchObject({
    ...counts,
    warehouses: [{ ...counts, categories: [{ ...counts, models: [{ ...counts, powers: [counts] }] }] }],
  });
});

test('powers are in numeric order, apart by cylinder and together across GTINs', async () => {
  const clinic = await buildClinic(server, { warehouses: ['A', 'B'] });
  for (const [dioptre, cylinder] of [['10', '2.25'], ['9.5'], ['10', '1.5'], ['-2'], ['9.5', '0']]) {
    await clinic.stock(await buildProduct(server, { model: 'Tórica', dioptre, cylinder }));
  }

  const [stocked, empty] = (await clinic.nurse.call('getInventory')).warehouses;

  const { powers } = stocked.categories[0].models[0];
  expect(powers.map(({ dioptre, cylinder, count }) => [dioptre, cylinder, count])).toEqual([
    ['-2.00', null, 1],
    ['9.50', null, 2],
    ['10.00', '1.50', 1],
    ['10.00', '2.25', 1],
  ]);
  expect(empty).toMatchObject({ name: 'B', count: 0, categories: [] });
  const page = await clinic.nurse.call('listUnitsOfPower', { warehouseId: stocked.id, productId: powers[1].productId });
  expect(page.items).toHaveLength(2);
});
