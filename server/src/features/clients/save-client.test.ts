import { randomUUID } from 'node:crypto';
import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';
import { clientRowOf } from '../../../../test/support/set-up';

const server = serverForFile();
let administrator, clinic;
beforeAll(async () => (administrator = await buildAdministrator(server)));
beforeEach(async () => (clinic = await buildClinic(server)));

test('a new client has its first warehouse, and never takes the place of another', async () => {
  const row = clientRowOf({ warehouse: 'Quirófano' });
  const { id: clientId } = await administrator.call('createClient', row);

  expect(await administrator.refusal('createClient', { ...row, name: 'Otra' })).toBe('client_code_taken');
  expect(await administrator.refusal('editClient', { ...row, clientId: clinic.id })).toBe('client_code_taken');
  expect(await administrator.refusal('addWarehouse', { clientId, name: 'Quirófano' })).toBe('already_exists');
  expect(await administrator.call('getClient', { clientId })).toMatchObject({
    name: row.name,
    warehouses: [{ name: 'Quirófano' }],
  });
});

test('a module that is switched off closes at once', async () => {
  await clinic.nurse.call('getInventory');
  await administrator.call('editClient', clientRowOf({ clientId: clinic.id, modules: ['implants'] }));
  expect(await clinic.nurse.refusal('getInventory')).toBe('module_disabled');
});

test("the supplier mends a client's addresses under the clinic's own rules", async () => {
  const [clientId, other] = [clinic.id, await buildClinic(server)];
  const [shipping, billing] = (await administrator.call('getClient', { clientId })).addresses;
  await administrator.call('editClientAddress', { ...shipping, clientId, line1: 'Muelle 2' });

  expect((await clinic.nurse.call('listAddresses')).items[0].line1).toBe('Muelle 2');
  expect(await administrator.refusal('deleteClientAddress', { id: billing.id, clientId })).toBe(
    'billing_address_required',
  );
  expect(await administrator.refusal('editClientAddress', { ...shipping, clientId: other.id })).toBe('not_found');
  expect(await administrator.refusal('addClientAddress', { ...shipping, clientId: randomUUID() })).toBe('not_found');
});

test('names sort by their letters, whatever their accents and case', async () => {
  const names = ['Álamo Orden', 'de Orden', 'Nu Orden', 'Ña Orden', 'Óptica Orden', 'Zafra Orden'];
  for (const name of names.toReversed()) await buildClinic(server, { name });

  const { items } = await administrator.call('listClients', { search: 'orden' });

  expect(items.map(({ name }) => name)).toEqual(names);
});
