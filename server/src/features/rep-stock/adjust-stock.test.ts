import { buildClinic } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';
import { stockMany } from '../../../../test/support/shelf';

const server = serverForFile();

const adjustment = (finding, ...units) => ({
  finding,
  comment: 'Recuento',
  lines: units.map(({ id, qty }) => ({ stockItemId: id, qty })),
});

test('a missing unit needs a comment, can be looked up, and is found again', async () => {
  const { rep, stock } = await buildClinic(server);
  const unit = await stock();
  expect(await rep.refusal('adjustStock', { ...adjustment('missing', unit), comment: ' ' })).toBe('invalid_input');

  expect(await rep.call('adjustStock', adjustment('missing', unit, unit))).toEqual({ count: 1 });
  expect(await rep.call('listMissingOrDamaged')).toMatchObject({ items: [{ id: unit.id }] });
  await rep.call('adjustStock', adjustment('found', unit));

  expect((await rep.call('getUnit', { id: unit.id })).history).toMatchObject([
    { type: 'adjusted', status: 'in_stock' },
    { type: 'adjusted', status: 'missing', comment: 'Recuento', actorName: rep.fullName },
    { type: 'received' },
  ]);
});

test('a reserved unit loses its hold', async () => {
  const clinic = await buildClinic(server);
  const [unit, { id }] = [await clinic.stock(), await clinic.schedule()];
  await clinic.nurse.call('takeFromShelf', { surgeryId: id, productId: unit.productId });

  await clinic.rep.call('adjustStock', adjustment('damaged', unit));

  expect(await clinic.nurse.call('getSurgery', { id })).toMatchObject({
    readiness: 'no_lens',
    plan: [{ heldUnit: null }],
  });
});

test('one implanted unit refuses the whole adjustment', async () => {
  const clinic = await buildClinic(server);
  const [{ lens, confirmation }, other] = [await clinic.prepareImplant(), await clinic.stock()];
  await clinic.nurse.call('confirmImplant', confirmation);

  const { body } = await clinic.rep.send('adjustStock', adjustment('missing', other, lens));

  expect(body).toMatchObject({ code: 'not_adjustable', errors: [{ message: lens.serial }] });
  expect([await clinic.statusOf(lens), await clinic.statusOf(other)]).toEqual(['implanted', 'in_stock']);
});

test('of an implant and an adjustment at once, one wins', async () => {
  const clinic = await buildClinic(server);
  const { lens, confirmation } = await clinic.prepareImplant();

  const [{ ok }, refusal] = await Promise.all([
    clinic.nurse.call('confirmImplant', confirmation),
    clinic.rep.refusal('adjustStock', adjustment('missing', lens)),
  ]);

  expect([refusal, await clinic.statusOf(lens)]).toEqual(ok ? ['not_adjustable', 'implanted'] : [undefined, 'missing']);
});

test("a lot's quantity comes only from the named unit's warehouse", async () => {
  const clinic = await buildClinic(server, { warehouses: ['A', 'B'] });
  const [id] = await stockMany(server, clinic, clinic.injectorProduct, 10, (n) => ({
    lot: 'L1',
    warehouseId: clinic.warehouseIds[n % 2],
  }));

  expect(await clinic.rep.refusal('adjustStock', adjustment('missing', { id, qty: 6 }))).toBe('too_few_in_warehouse');
  await clinic.rep.call('adjustStock', adjustment('damaged', { id, qty: 3 }));
  await clinic.rep.call('adjustStock', adjustment('missing', { id }));
  await clinic.rep.call('adjustStock', adjustment('found', { id, qty: 2 }));

  expect(await clinic.rep.call('getInventory')).toMatchObject({ warehouses: [{ count: 3 }, { count: 5 }] });
});
