import { plusDays } from '@iol/domain';
import { buildClinic } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();

test('pages hold every order once, by delivery date, each with its surgery', async () => {
  const clinic = await buildClinic(server);
  const range = { from: clinic.today(), to: plusDays(clinic.today(), 2) };
  const { patientRef } = await clinic.schedule({ plan: clinic.lensProduct });
  const dates = Array.from({ length: 52 }, (_, index) => plusDays(range.from, index % 3));
  await Promise.all(
    dates.map((deliveryDate) => clinic.nurse.call('requestLens', { productId: clinic.lensProduct.id, deliveryDate })),
  );

  const first = await clinic.nurse.call('listOrders', range);
  const second = await clinic.nurse.call('listOrders', { ...range, after: first.next });

  const orders = [...first.items, ...second.items];
  expect(second.next).toBeNull();
  expect(new Set(orders.map(({ id }) => id)).size).toBe(53);
  expect(orders.map(({ deliveryDate }) => deliveryDate)).toEqual([range.from, ...dates.sort()]);
  expect(orders.slice(0, 2)).toMatchObject([{ surgery: { patientRef } }, { surgery: null }]);
});
