import { plusDays } from '@iol/domain';
import { callerWith } from '../../../../test/support/caller';
import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();
let administrator;
beforeEach(async () => (administrator = await buildAdministrator(server)));

const changes = async (filter) => (await administrator.call('listChanges', filter)).items;
const ownChanges = () => changes({ search: administrator.fullName });

async function placeOrder() {
  const clinic = await buildClinic(server);
  await clinic.schedule({ plan: clinic.lensProduct });
  return { clinic, order: (await clinic.orders())[0] };
}

test('a write is logged once, with its author and the names of its record and its client', async () => {
  const { clinic, order } = await placeOrder();
  const confirm = () => administrator.call('confirmOrder', { id: order.id }, { idempotencyKey: 'once' });

  await Promise.all([confirm(), confirm()]);

  expect(await ownChanges()).toMatchObject([
    {
      by: 'person',
      actorName: administrator.fullName,
      action: 'confirmOrder',
      subjects: [
        { kind: 'client', name: clinic.name },
        { kind: 'lens_order', name: String(order.number) },
      ],
    },
  ]);
});

test("refusals, reads and a clinic's own writes leave no entry", async () => {
  const { clinic, order } = await placeOrder();

  expect(await administrator.refusal('confirmOrder', { id: order.id, deliveryDate: '2001-01-01' })).toBe(
    'order_changed',
  );
  await administrator.call('exportCsv', { kind: 'orders', clientId: clinic.id });

  expect(await changes({ clientId: clinic.id })).toEqual([]);
});

test("a token's secret is never kept, its writes carry its name, and it reads nothing about tokens", async () => {
  const { order } = await placeOrder();
  const { token } = await administrator.call('createToken', { name: 'ERP central' });
  const erp = callerWith(server, token);

  await erp.call('confirmOrder', { id: order.id });

  expect(JSON.stringify(await server.db.selectFrom('changeLog').selectAll().execute())).not.toContain(token);
  expect(await changes({ search: 'erp CENTRAL' })).toMatchObject([{ by: 'token' }, { action: 'createToken' }]);
  expect((await erp.call('listChanges', { search: 'ERP central' })).items).toMatchObject([{ by: 'token' }]);
});

test('an edit lists what changed, and each of two at once starts from the other', async () => {
  const clinic = await buildClinic(server);
  const client = await administrator.call('getClient', { clientId: clinic.id });

  await Promise.all(
    ['Norte', 'Sur'].map((name) => administrator.call('editClient', { ...client, clientId: clinic.id, name })),
  );

  const [second, first] = await ownChanges();
  expect(first.details).toEqual([{ field: 'name', before: clinic.name, value: first.subjects[0].name }]);
  expect(second.details).toEqual([{ field: 'name', before: first.subjects[0].name, value: second.subjects[0].name }]);
});

test('a deleted record keeps its name', async () => {
  const { id: clientId } = await buildClinic(server);
  const address = { kind: 'shipping', line1: 'Calle Vieja 2', city: 'Madrid', postalCode: '28002', country: 'ES' };
  const { id } = await administrator.call('addClientAddress', { clientId, ...address });

  await administrator.call('deleteClientAddress', { clientId, id });

  expect((await ownChanges())[0].subjects).toContainEqual({ kind: 'address', id, name: 'Calle Vieja 2, Madrid' });
});

test('an import is logged with its counts, and its preview is not', async () => {
  const { code, lensProduct } = await buildClinic(server);
  const rows = ['A1', 'A2'].map((serial) => `${code},Central,${lensProduct.gtin},${serial},2090-01-31`);
  const file = ['client,warehouse,gtin,serial,expiry', ...rows].join('\n');

  for (const dryRun of ['true', 'false']) await administrator.call('importFile', { kind: 'stock', dryRun }, { file });

  const logged = (await ownChanges()).map(({ details }) => details.map(({ field, value }) => `${field} ${value}`));
  expect(logged).toEqual([['kind stock', 'created 2', 'updated 0', 'unchanged 0']]);
});

test('the log is filtered by client, action and day', async () => {
  const [{ clinic, order }, other] = [await placeOrder(), await placeOrder()];
  for (const { id } of [order, other.order]) await administrator.call('confirmOrder', { id });
  await administrator.call('cancelUnshipped', { id: order.id });
  const actions = async (filter) => (await changes({ clientId: clinic.id, ...filter })).map(({ action }) => action);

  expect(await actions({ from: plusDays(clinic.today(), -1), to: clinic.today() })).toEqual([
    'cancelUnshipped',
    'confirmOrder',
  ]);
  expect(await actions({ action: 'confirmOrder' })).toEqual(['confirmOrder']);
  expect(await actions({ from: plusDays(clinic.today(), 1) })).toEqual([]);
});

test('a long log comes in pages, newest first, and not even the owner can rewrite it', async () => {
  const names = Array.from({ length: 53 }, (_, index) => `Paginada ${index}`);
  for (const name of names) await administrator.call('createToken', { name });

  const first = await administrator.call('listChanges', { search: 'Paginada' });
  const rest = await changes({ search: 'Paginada', after: first.next });

  expect(rest).toHaveLength(3);
  expect([...first.items, ...rest].map(({ subjects }) => subjects[0].name)).toEqual(names.reverse());
  await expect(server.db.deleteFrom('changeLog').execute()).rejects.toThrow('append-only');
});
