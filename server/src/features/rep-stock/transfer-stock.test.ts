import { buildClinic } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';
import { addMember, recallSerials, stockMany } from '../../../../test/support/shelf';

const server = serverForFile();

async function twoClinics(roleAtReceiver = 'rep') {
  const [sender, receiver] = [await buildClinic(server), await buildClinic(server, { warehouses: ['Destino'] })];
  await addMember(server, receiver, sender.rep, roleAtReceiver);
  const unit = await sender.stock();
  const transfer = {
    lines: [{ stockItemId: unit.id }],
    toWarehouseId: receiver.warehouseIds[0],
    comment: 'Sobra aquí',
  };
  return { sender, receiver, unit, transfer };
}

test("the receiver gets the unit without the sender's history, warehouse or comment", async () => {
  const { sender, receiver, unit, transfer } = await twoClinics();

  await sender.rep.call('transferStock', transfer);

  for (const reader of [receiver.manager, sender.rep]) {
    expect(await reader.call('getUnit', { id: unit.id }, { clientId: receiver.id })).toMatchObject({
      history: [{ type: 'transferred', fromWarehouse: null, toWarehouse: 'Destino', comment: null }],
    });
  }
  expect(await sender.manager.refusal('getUnit', { id: unit.id })).toBe('not_found');
  const events = await server.db
    .selectFrom('stockEvent')
    .selectAll()
    .where('stockItemId', '=', unit.id)
    .orderBy('id')
    .execute();
  expect(events.slice(1)).toMatchObject([
    { clientId: sender.id, fromWarehouseId: unit.warehouseId, toWarehouseId: null, note: 'Sobra aquí' },
    { clientId: receiver.id },
  ]);
});

test('a client where the caller has another role is no destination', async () => {
  const { sender, transfer } = await twoClinics('manager');
  expect(await sender.rep.refusal('transferStock', transfer)).toBe('not_found');
});

test('a recalled unit stays with its client', async () => {
  const { sender, unit, transfer } = await twoClinics();
  await recallSerials(server, unit.product, [unit.serial]);
  expect(await sender.rep.refusal('transferStock', transfer)).toBe('transfer_recalled');
});

test('of two transfers of one unit at once, one is booked', async () => {
  const { sender, transfer } = await twoClinics();
  const refusals = await Promise.all([1, 2].map(() => sender.rep.refusal('transferStock', transfer)));
  expect(refusals.sort()).toEqual(['not_found', undefined]);
});

test("part of a lot moves between one client's warehouses", async () => {
  const clinic = await buildClinic(server, { warehouses: ['A', 'B'] });
  const [id] = await stockMany(server, clinic, clinic.injectorProduct, 10, () => ({ lot: 'L1' }));
  const move = { lines: [{ stockItemId: id, qty: 4 }], toWarehouseId: clinic.warehouseIds[1] };

  await clinic.rep.call('transferStock', move);

  expect(await clinic.rep.call('getInventory')).toMatchObject({ warehouses: [{ count: 6 }, { count: 4 }] });
  expect((await clinic.rep.call('getUnit', { id })).history[0]).toMatchObject({ fromWarehouse: 'A', toWarehouse: 'B' });
  expect(await clinic.rep.refusal('transferStock', move)).toBe('transfer_same_warehouse');
});
