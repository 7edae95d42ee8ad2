import { plusDays } from '@iol/domain';
import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { lostUnit } from '../../../../test/support/losses';
import { serverForFile } from '../../../../test/support/server';
import { addMember, stockMany } from '../../../../test/support/shelf';

const server = serverForFile();
let admin, clinic;
beforeEach(async () => ([admin, clinic] = [await buildAdministrator(server), await buildClinic(server)]));

test('each filter narrows the shelves, and a search reaches every status and client', async () => {
  const expired = await clinic.stock(undefined, { expiry: plusDays(clinic.today(), -1) });
  const expiring = await clinic.stock(undefined, { expiry: clinic.today() });
  const injector = await clinic.stock(clinic.injectorProduct, { lot: 'Zq77' });
  const missing = await lostUnit(clinic);
  const elsewhere = await (await buildClinic(server)).stock(undefined, { serial: 'ZQ7000' });
  const ids = async (filter) =>
    (await admin.call('listStock', { clientId: clinic.id, ...filter })).items.map(({ id }) => id);

  expect(await ids({})).toEqual([expired.id, expiring.id, injector.id]);
  expect(await ids({ alert: 'expired' })).toEqual([expired.id]);
  expect(await ids({ alert: 'expiring' })).toEqual([expiring.id]);
  expect(await ids({ model: injector.product.model })).toEqual([injector.id]);
  expect(await ids({ status: 'missing' })).toEqual([missing.id]);
  expect(await ids({ search: missing.serial.toLowerCase() })).toEqual([missing.id]);
  expect(await ids({ search: 'zq7', clientId: undefined })).toEqual([injector.id, elsewhere.id]);
  expect(await ids({ search: '%' })).toEqual([]);
  expect(await admin.call('countExpiringStock')).toMatchObject({ expiring: 1, expired: 1 });
});

test('pages hold every unit once, with a lot as one entry', async () => {
  await stockMany(server, clinic, clinic.lensProduct, 60, (index) => ({ serial: `${index < 49 ? 'A' : 'C'}${index}` }));
  await stockMany(server, clinic, clinic.injectorProduct, 30, () => ({ lot: 'B1' }));

  const first = await admin.call('listStock', { clientId: clinic.id });
  const second = await admin.call('listStock', { clientId: clinic.id, after: first.next });

  expect(first.items.at(-1)).toMatchObject({ lot: 'B1', qty: 30 });
  expect(second.items.map(({ serial }) => serial[0])).toEqual(Array(11).fill('C'));
  expect(second.next).toBeNull();
});

test("a unit's history spans the clients that held it", async () => {
  const [other, unit] = [await buildClinic(server), await clinic.stock()];
  await addMember(server, other, clinic.rep, 'rep');
  await clinic.rep.call('transferStock', { lines: [{ stockItemId: unit.id }], toWarehouseId: other.warehouseIds[0] });

  expect((await admin.call('traceUnit', { id: unit.id })).history).toMatchObject([
    { type: 'transferred', clientName: other.name },
    { type: 'transferred', clientName: clinic.name },
    { type: 'received', clientName: clinic.name },
  ]);
});
