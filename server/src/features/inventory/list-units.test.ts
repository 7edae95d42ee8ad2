import { plusDays } from '@iol/domain';
import { buildClinic } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';
import { stockMany } from '../../../../test/support/shelf';

const server = serverForFile();

test("a power's pages give each unit once, the earliest expiry first, and a lot as one entry", async () => {
  const clinic = await buildClinic(server);
  const product = clinic.injectorProduct;
  await stockMany(server, clinic, product, 70, (n) => ({ serial: `P${n}`, expiry: plusDays(clinic.today(), n % 3) }));
  await stockMany(server, clinic, product, 60, () => ({ lot: 'L1' }));
  const power = { warehouseId: clinic.warehouseIds[0], productId: product.id };

  const first = await clinic.nurse.call('listUnitsOfPower', power);
  const second = await clinic.nurse.call('listUnitsOfPower', { ...power, after: first.next });

  const entries = [...first.items, ...second.items];
  const expiries = entries.map(({ expiry }) => expiry);
  expect([entries.length, new Set(entries.map(({ id }) => id)).size, second.next]).toEqual([71, 71, null]);
  expect(expiries).toEqual([...expiries].sort());
  expect(entries.at(-1)).toMatchObject({ lot: 'L1', qty: 60 });
  expect(await clinic.nurse.call('getUnit', { id: entries.at(-1).id })).toMatchObject({ qty: 60 });
});

test('search matches the start of a serial or a lot in any case, and knows no wildcard', async () => {
  const clinic = await buildClinic(server);
  await clinic.stock(undefined, { serial: 'Ab12', status: 'in_transit' });
  await clinic.stock(undefined, { serial: 'XAB1' });
  await clinic.stock(undefined, { serial: 'Z9', lot: 'AB77' });
  const search = async (text) =>
    (await clinic.nurse.call('searchInventory', { text })).items.map(({ serial }) => serial);

  expect(await search(' aB')).toEqual(['Ab12', 'Z9']);
  expect(await search('%')).toEqual([]);
});
