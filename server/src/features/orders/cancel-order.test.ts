import { buildClinic } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();

test.each([
  ['confirmed', undefined, 'no_lens'],
  ['shipped', 'order_shipped', 'on_its_way'],
])('cancelling a %s order is refused with %s, and its lens stays planned', async (status, refusal, readiness) => {
  const clinic = await buildClinic(server);
  const surgery = await clinic.schedule({ plan: clinic.lensProduct });
  const [{ id }] = await clinic.orders();
  await server.db.updateTable('lensOrder').set({ status }).where('id', '=', id).execute();

  expect(await clinic.nurse.refusal('cancelOrder', { id })).toBe(refusal);
  expect(await clinic.nurse.call('getSurgery', { id: surgery.id })).toMatchObject({
    readiness,
    plan: [{ role: 'primary' }],
  });
});
