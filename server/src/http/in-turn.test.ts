import { sql } from 'kysely';
import { buildAdministrator, buildClinic } from '../../../test/support/clinic';
import { eventually } from '../../../test/support/eventually';
import { countWaiting, whileLocked } from '../../../test/support/locks';
import { serverForFile } from '../../../test/support/server';

const server = serverForFile({ settings: { DATABASE_POOL_SIZE: '5' } });

test("a scan is answered while more of the supplier's calls wait than there are connections", async () => {
  const [administrator, clinic] = [await buildAdministrator(server), await buildClinic(server)];
  const lens = await clinic.stock();
  const file = (serial) =>
    Buffer.from(`client;warehouse;gtin;serial;expiry\n${clinic.code};Nuevo;${lens.gtin};${serial};2099-05-31`);

  const { answers } = await whileLocked(server, sql`lock table change_log`, async () => {
    const answers = ['A1', 'A2', 'A3', 'A4', 'A5'].flatMap((name) => [
      administrator.refusal('importFile', { kind: 'stock' }, { file: file(name) }),
      administrator.refusal('addWarehouse', { clientId: clinic.id, name }),
    ]);
    await eventually(async () => (await countWaiting(server)) >= 3);
    expect(await clinic.nurse.call('checkScan', { code: lens.serial })).toMatchObject({ ok: true });
    return { answers };
  });

  expect((await Promise.all(answers)).filter(Boolean)).toEqual([]);
});
