import { buildClinic } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();

async function pendingReturn(...reasons) {
  const clinic = await buildClinic(server);
  const units = await Promise.all(reasons.map(() => clinic.stock()));
  const lines = units.map(({ id }, index) => ({ stockItemId: id, reason: reasons[index] }));
  return { clinic, units, lines, request: await clinic.nurse.call('requestReturn', { lines }) };
}

test('withdrawn units go back in stock, unless their packaging is damaged', async () => {
  const { clinic, units, request } = await pendingReturn('wrong_power', 'damaged_pack');

  await clinic.manager.call('withdrawReturn', request);

  expect(await Promise.all(units.map(clinic.statusOf))).toEqual(['in_stock', 'damaged']);
  expect((await clinic.nurse.call('getReturn', request)).status).toBe('withdrawn');
  expect(await clinic.nurse.call('countPendingReturns')).toEqual({ pending: 0 });
});

test('of simultaneous withdrawals, one succeeds', async () => {
  const { clinic, request } = await pendingReturn('not_needed');

  const refusals = await Promise.all([clinic.nurse, clinic.rep].map((user) => user.refusal('withdrawReturn', request)));

  expect(refusals.sort()).toEqual(['return_closed', undefined]);
});

test("withdrawing an old return again leaves the unit's new return alone", async () => {
  const { clinic, units, lines, request } = await pendingReturn('not_needed');
  await clinic.nurse.call('withdrawReturn', request);
  await clinic.nurse.call('requestReturn', { lines });

  expect(await clinic.nurse.refusal('withdrawReturn', request)).toBe('return_closed');
  expect(await clinic.statusOf(units[0])).toBe('pending_return');
});
