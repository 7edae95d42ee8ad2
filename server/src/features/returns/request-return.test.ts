import { plusDays } from '@iol/domain';
import { buildClinic } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';
import { asSupplier } from '../../jobs/as-supplier';

const server = serverForFile();

const line = (unit, fields) => ({ stockItemId: unit.id, reason: 'not_needed', ...fields });
const stockLot = (clinic, length, lot = 'FAB7') =>
  Promise.all(Array.from({ length }, () => clinic.stock(clinic.injectorProduct, { serial: null, lot })));
const returnOf = async (user, lines) => user.call('getReturn', await user.call('requestReturn', { lines }));

test('an expired unit is returned, and a repeated id is one line', async () => {
  const clinic = await buildClinic(server);
  const lens = await clinic.stock(clinic.lensProduct, { expiry: plusDays(clinic.today(), -3) });

  const request = await returnOf(clinic.nurse, [line(lens, { reason: 'expired' }), line(lens)]);

  expect(request).toMatchObject({ status: 'pending', lines: [{ serial: lens.serial, reason: 'expired', qty: 1 }] });
  expect(await clinic.statusOf(lens)).toBe('pending_return');
});

test('returning a reserved unit leaves its surgery not ready', async () => {
  const clinic = await buildClinic(server);
  const lens = await clinic.stock();
  const { id } = await clinic.schedule();
  await clinic.nurse.call('takeFromShelf', { surgeryId: id, productId: clinic.lensProduct.id });
  const readiness = async () => (await clinic.nurse.call('getSurgery', { id })).readiness;
  expect(await readiness()).toBe('ready');

  await returnOf(clinic.rep, [line(lens)]);

  expect(await readiness()).not.toBe('ready');
});

test('one unit that is off the shelf refuses the whole return, and is named', async () => {
  const clinic = await buildClinic(server);
  const [good, travelling] = [await clinic.stock(), await clinic.stock(undefined, { status: 'in_transit' })];

  const { body } = await clinic.nurse.send('requestReturn', { lines: [line(good), line(travelling)] });

  expect(body).toMatchObject({ code: 'not_returnable', errors: [{ field: 'lines.1', message: 'En camino' }] });
  expect(await clinic.statusOf(good)).toBe('in_stock');
});

test('a quantity takes units of that lot, and never more than there are', async () => {
  const clinic = await buildClinic(server);
  const [[first, second], [otherLot]] = [await stockLot(clinic, 4), await stockLot(clinic, 1, 'FAB8')];
  expect((await clinic.nurse.call('getUnitToReturn', { id: first.id })).returnable).toBe(4);

  const tooMany = [line(first, { qty: 3 }), line(second, { qty: 2 })];
  expect(await clinic.nurse.refusal('requestReturn', { lines: tooMany })).toBe('not_returnable');
  const { lines } = await returnOf(clinic.nurse, [line(first, { qty: 2 }), line(second, { qty: 2 })]);

  expect(lines).toMatchObject([{ lot: 'FAB7', qty: 4 }]);
  expect(await clinic.statusOf(otherLot)).toBe('in_stock');
});

test('a unit with a serial is only one', async () => {
  const clinic = await buildClinic(server);
  const lines = [line(await clinic.stock(), { qty: 2 })];
  expect(await clinic.nurse.refusal('requestReturn', { lines })).toBe('not_returnable');
});

test('of simultaneous returns of one unit, one succeeds', async () => {
  const clinic = await buildClinic(server);
  const lines = [line(await clinic.stock())];

  const users = [clinic.nurse, clinic.manager, clinic.rep];
  const refusals = await Promise.all(users.map((user) => user.refusal('requestReturn', { lines })));

  expect(refusals.sort()).toEqual(['not_returnable', 'not_returnable', undefined]);
});

test('"other" needs its text, which a rep may write but only the clinic reads', async () => {
  const clinic = await buildClinic(server);
  const lens = await clinic.stock();
  const saying = (reasonText) => [line(lens, { reason: 'other', reasonText })];
  expect(await clinic.rep.refusal('requestReturn', { lines: saying('  ') })).toBe('invalid_input');

  const { id, lines } = await returnOf(clinic.rep, saying('Era para P-17'));

  expect(lines).toMatchObject([{ reason: 'other', reasonText: null }]);
  expect((await clinic.nurse.call('getReturn', { id })).lines).toMatchObject([{ reasonText: 'Era para P-17' }]);
  const suppliersRead = asSupplier(server.runtime, ({ db }) => db.selectFrom('returnReasonText').selectAll().execute());
  await expect(suppliersRead).rejects.toThrow('permission denied');
});

test('returns are listed newest first, a page at a time', async () => {
  const clinic = await buildClinic(server);
  const ids = [];
  for (const unit of await stockLot(clinic, 51)) {
    ids.unshift((await clinic.nurse.call('requestReturn', { lines: [line(unit)] })).id);
  }

  const first = await clinic.nurse.call('listReturns');
  const second = await clinic.nurse.call('listReturns', { after: first.next });

  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(second.next).toBeNull();
  expect(await clinic.nurse.call('countPendingReturns')).toEqual({ pending: 51 });
});
