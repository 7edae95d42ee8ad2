import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';
import { newBox, ship } from '../../../../test/support/shipments';

const server = serverForFile();

test.each([
  ['cancelSurgery', 'cancelled'],
  ['closeSurgery', 'done'],
])('%s frees the units and cancels the unshipped orders, and can be undone', async (command, status) => {
  const clinic = await buildClinic(server);
  const unit = await clinic.stock();
  const { id } = await clinic.schedule({ plan: clinic.lensProduct });
  const read = () => clinic.nurse.call('getSurgery', { id });
  const backup = { surgeryId: id, productId: clinic.lensProduct.id, planRole: 'backup' };
  await clinic.nurse.call('takeFromShelf', backup);
  const shipped = await clinic.nurse.call('requestLens', backup);
  await ship(await buildAdministrator(server), clinic, [newBox(clinic)], { orderId: shipped.id });

  await clinic.nurse.call(command, await read());

  expect(await read()).toMatchObject({ status, hasImplant: false });
  expect(await clinic.statusOf(unit)).toBe('in_stock');
  expect(await clinic.orders()).toMatchObject([{ status: 'cancelled' }, { status: 'shipped' }]);
  expect(await clinic.nurse.refusal('updateSurgery', await read())).toBe('surgery_closed');

  await clinic.nurse.call('reopenSurgery', await read());
  expect(await read()).toMatchObject({ status: 'scheduled', readiness: 'no_lens' });
});

test('of a cancellation and an implant at once, only one happens', async () => {
  const clinic = await buildClinic(server);
  const { surgery, lens, confirmation } = await clinic.prepareImplant();
  const seen = await clinic.nurse.call('getSurgery', { id: surgery.id });

  const [verdict, refusal] = await Promise.all([
    clinic.nurse.call('confirmImplant', confirmation),
    clinic.manager.refusal('cancelSurgery', seen),
  ]);

  expect([verdict.reason, refusal].filter(Boolean)).toEqual(['surgery_closed']);
  expect(await clinic.statusOf(lens)).toBe(verdict.ok ? 'implanted' : 'in_stock');
});

test('a surgery with an implant does not reopen', async () => {
  const clinic = await buildClinic(server);
  const { surgery, confirmation } = await clinic.prepareImplant();
  await clinic.nurse.call('confirmImplant', confirmation);

  const done = await clinic.nurse.call('getSurgery', { id: surgery.id });

  expect(await clinic.nurse.refusal('reopenSurgery', done)).toBe('cannot_reopen');
});
