import { plusDays } from '@iol/domain';
import { buildClinic } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';
import { addMember, recallSerials } from '../../../../test/support/shelf';

const server = serverForFile();

test("a rep's clients come by need, with their reasons, and only those where they are the rep", async () => {
  const [counted, stale, recalled, managed] = await Promise.all([1, 2, 3, 4].map(() => buildClinic(server)));
  const { rep } = counted;
  for (const clinic of [stale, recalled]) await addMember(server, clinic, rep, 'rep');
  await addMember(server, managed, rep, 'manager');

  await recallSerials(server, recalled.lensProduct, [(await recalled.stock()).serial]);
  for (const days of [-1, 10, 20]) await stale.stock(stale.lensProduct, { expiry: plusDays(stale.today(), days) });
  await stale.manager.call('setTargets', { model: stale.lensProduct.model, from: '21', to: '21', units: 6 });
  await stale.manager.call('orderMissing', { lines: [{ productId: stale.lensProduct.id, qty: 1 }] });
  const closedAt = `${plusDays(counted.today(), -12)}T12:00Z`;
  const count = { models: [], opening: '{}', status: 'closed', startedAt: closedAt, startedByName: 'Marta', closedAt };
  await server.db
    .insertInto('stockCount')
    .values({ ...count, clientId: counted.id, warehouseId: counted.warehouseIds[0] })
    .execute();

  const calm = { recalled: 0, expired: 0, expiring: 0, short: 0, daysSinceCount: null };
  expect((await rep.call('listVisits')).items).toEqual([
    { ...calm, clientId: recalled.id, recalled: 1 },
    { ...calm, clientId: stale.id, expired: 1, expiring: 2, short: 3 },
    { ...calm, clientId: counted.id, daysSinceCount: 12 },
  ]);
});
