import { buildClinic, buildUser } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();

test("auto-restock changes for the client acted for, and not for the user's others", async () => {
  const clinics = [await buildClinic(server, { name: 'A' }), await buildClinic(server, { name: 'B' })];
  const manager = await buildUser(
    server,
    clinics.map(({ id }) => ({ clientId: id, role: 'manager' })),
  );

  await manager.call('setAutoRestock', { autoRestock: true });

  expect((await manager.call('getMe')).memberships).toMatchObject([{ autoRestock: true }, { autoRestock: false }]);
});
