import { sql } from 'kysely';
import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { eventually } from '../../../../test/support/eventually';
import { countWaiting, whileLocked } from '../../../../test/support/locks';
import { serverForFile } from '../../../../test/support/server';
import { newBox, orderLens, ship } from '../../../../test/support/shipments';

const server = serverForFile();

test.each([
  ['confirmed', undefined, 'no_lens'],
  ['shipped', 'order_shipped', 'on_its_way'],
])('cancelling a %s order is refused with %s, and its lens stays planned', async (status, refusal, readiness) => {
  const [clinic, supplier] = [await buildClinic(server), await buildAdministrator(server)];
  const surgery = await clinic.schedule({ plan: clinic.lensProduct });
  const [{ id }] = await clinic.orders();
  await supplier.call('confirmOrder', { id });
  if (status === 'shipped') await ship(supplier, clinic, [newBox(clinic)], { orderId: id });

  expect(await clinic.nurse.refusal('cancelOrder', { id })).toBe(refusal);
  expect(await clinic.nurse.call('getSurgery', { id: surgery.id })).toMatchObject({
    readiness,
    plan: [{ role: 'primary' }],
  });
});

test('an order that is cancelled as its second parcel leaves is on its way, and not delivered', async () => {
  const [clinic, supplier] = [await buildClinic(server), await buildAdministrator(server)];
  const { id } = await clinic.schedule();
  const order = await orderLens(clinic, { surgeryId: id, injectorProductId: clinic.injectorProduct.id });
  await ship(supplier, clinic, [newBox(clinic, clinic.injectorProduct)], { orderId: order.id });
  await supplier.call('deliverOrder', order);
  const surgery = await clinic.nurse.call('getSurgery', { id });

  const answers = await whileLocked(server, sql`lock table change_log in share mode`, async () => {
    const shipping = ship(supplier, clinic, [newBox(clinic)], { orderId: order.id });
    await eventually(() => countWaiting(server));
    const cancelling = clinic.nurse.call('cancelSurgery', surgery);
    await eventually(async () => (await countWaiting(server)) === 2);
    return [shipping, cancelling];
  });
  await Promise.all(answers);

  expect(await clinic.orders()).toMatchObject([{ status: 'shipped' }]);
});
