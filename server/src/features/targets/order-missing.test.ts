import { missingOf } from '@iol/domain';
import { buildAdministrator, buildClinic, buildProduct } from '../../../../test/support/clinic';
import { takeMail } from '../../../../test/support/mail';
import { serverForFile } from '../../../../test/support/server';
import { recallSerials } from '../../../../test/support/shelf';
import { newBox, ship } from '../../../../test/support/shipments';

const server = serverForFile();

const levelsOf = async (clinic) => (await clinic.nurse.call('listPowerLevels')).items;
const aimAt = (clinic, units, range) =>
  clinic.manager.call('setTargets', { model: clinic.lensProduct.model, from: '-10', to: '80', units, ...range });
const askFor = (clinic, qty) => ({ lines: [{ productId: clinic.lensProduct.id, qty }] });

test('a range sets, changes and removes the targets of its powers and no others', async () => {
  const clinic = await buildClinic(server);
  for (const dioptre of ['20.00', '20.50', '21.00']) {
    for (const cylinder of ['1.50', '2.25']) await buildProduct(server, { model: 'Tórica', dioptre, cylinder });
  }
  await aimAt(clinic, 2, { model: 'Tórica', from: '20.5' });
  await aimAt(clinic, 5, { model: 'Tórica', cylinder: '2.25', to: '20.5' });
  await aimAt(clinic, 0, { model: 'Tórica', cylinder: '1.5', from: '21' });

  expect((await levelsOf(clinic)).map(({ target }) => target)).toEqual([0, 2, 0, 5, 5, 2]);
  await expect(aimAt(clinic, 1, { from: '30' })).rejects.toThrow('no_powers_in_range');
  await expect(aimAt(clinic, 1, { from: '22', to: '21' })).rejects.toThrow('invalid_input');
});

test('two packagings are one power, and expired, recalled and reserved units are not available', async () => {
  const clinic = await buildClinic(server);
  const old = await buildProduct(server, { model: clinic.lensProduct.model });
  await Promise.all([clinic.stock(old), clinic.stock(), clinic.stock(), clinic.stock(old, { expiry: '2020-01-31' })]);
  await server.db.updateTable('product').set({ retiredAt: 'now' }).where('id', '=', old.id).execute();
  await recallSerials(server, old, [(await clinic.stock(old)).serial]);
  const productId = clinic.lensProduct.id;
  await clinic.nurse.call('takeFromShelf', { surgeryId: (await clinic.schedule()).id, productId });

  expect(await levelsOf(clinic)).toMatchObject([{ productId, available: 2, coming: 0 }]);
});

test('a shipped order counts once, a shipment with no order counts, and the lens for a surgery does not', async () => {
  const [clinic, supplier] = [await buildClinic(server), await buildAdministrator(server)];
  await aimAt(clinic, 6);
  expect(await clinic.manager.call('orderMissing', askFor(clinic, 3))).toEqual({ orders: 1, units: 3 });
  const [{ id: orderId }] = await clinic.orders();

  await ship(supplier, clinic, [newBox(clinic), newBox(clinic)], { orderId });
  expect(await clinic.orders()).toMatchObject([{ status: 'shipped' }]);
  await ship(supplier, clinic);
  await clinic.schedule({ plan: clinic.lensProduct });

  expect(await levelsOf(clinic)).toMatchObject([{ available: 0, coming: 4, target: 6 }]);
  expect(await clinic.manager.call('orderMissing', askFor(clinic, 6))).toEqual({ orders: 1, units: 2 });
  expect(await clinic.manager.call('orderMissing', askFor(clinic, 6))).toEqual({ orders: 0, units: 0 });
});

test('people who order a hundred powers at once make a hundred orders and one mail', async () => {
  const clinic = await buildClinic(server);
  const { model } = clinic.lensProduct;
  await Promise.all(Array.from({ length: 99 }, (_, n) => buildProduct(server, { model, dioptre: `${22 + n / 2}` })));
  await aimAt(clinic, 2);
  const lines = (await levelsOf(clinic)).map((level) => ({ productId: level.productId, qty: missingOf(level) }));

  const people = [clinic.manager, clinic.surgeon, clinic.manager, clinic.surgeon];
  const answers = await Promise.all(people.map((each) => each.call('orderMissing', { lines })));

  expect(answers.map(({ orders }) => orders).sort()).toEqual([0, 0, 0, 100]);
  const { text } = await takeMail(server, clinic.specialistEmail, /100 pedidos nuevos/);
  expect(text.match(/2 × /g)).toHaveLength(100);
  expect(server.inbox.mails.filter(({ to }) => to === clinic.specialistEmail)).toEqual([]);
});
