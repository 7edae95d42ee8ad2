import { buildClinic } from '../../../test/support/clinic';
import { serverForFile } from '../../../test/support/server';

const server = serverForFile();

const ofNurse = (query, clinic) => query.where('userId', '=', clinic.nurse.id).execute();
const changes = {
  unauthenticated: (clinic) => ofNurse(server.db.deleteFrom('session'), clinic),
  not_a_member: (clinic) => ofNurse(server.db.deleteFrom('membership'), clinic),
  no_access: (clinic) => ofNurse(server.db.updateTable('membership').set({ role: 'rep' }), clinic),
  module_disabled: ({ id }) => server.db.updateTable('client').set({ modules: [] }).where('id', '=', id).execute(),
};

test.each(Object.keys(changes))('a write begun on the rights of a moment ago is undone, with %s', async (code) => {
  const clinic = await buildClinic(server);
  const { lens, confirmation } = await clinic.prepareImplant();
  await clinic.nurse.call('checkScan', { code: lens.serial });

  await changes[code](clinic);

  expect(await clinic.nurse.refusal('confirmImplant', confirmation)).toBe(code);
  expect(await clinic.statusOf(lens)).toBe('in_stock');
});

test('a caller who has changed and is still allowed is served once, as they are now', async () => {
  const clinic = await buildClinic(server);
  const { confirmation } = await clinic.prepareImplant();
  await clinic.nurse.call('getInventory', {});
  await clinic.nurse.call('updateMe', { fullName: 'Nombre Nuevo' });

  const { deliveryNoteId } = await clinic.nurse.call('confirmImplant', confirmation);

  const note = await clinic.nurse.call('getDeliveryNote', { id: deliveryNoteId });
  expect(note).toMatchObject({ scannedByName: 'Nombre Nuevo', number: expect.stringMatching(/-00001$/) });
  expect(server.logs.filter(({ level }) => level > 30)).toEqual([]);
});
