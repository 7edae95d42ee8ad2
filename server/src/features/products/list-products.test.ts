import { buildAdministrator, buildClinic, buildProduct } from '../../../../test/support/clinic';
import { takeMail } from '../../../../test/support/mail';
import { serverForFile } from '../../../../test/support/server';
import { lensRowOf } from '../../../../test/support/set-up';

const server = serverForFile();
let administrator;
beforeAll(async () => (administrator = await buildAdministrator(server)));

const list = (filter) => administrator.call('listProducts', filter);
const idsOf = ({ items }) => items.map(({ id }) => id);

test('pages a model by power, and finds a product by its words, power or GTIN', async () => {
  const lenses = await Promise.all(
    Array.from({ length: 60 }, (_, step) => buildProduct(server, { model: 'Nítida Plus', dioptre: step / 2 - 2 })),
  );
  const first = await list({ search: 'PLUS nitida' });
  const second = await list({ search: 'PLUS nitida', after: first.next });
  expect([...idsOf(first), ...idsOf(second)]).toEqual(idsOf({ items: lenses }));

  const { id, gtin } = lenses.find(({ dioptre }) => dioptre === '21.50');
  for (const search of ['nítida +21,5', '21.50', gtin.slice(1)]) expect(idsOf(await list({ search }))).toEqual([id]);
  expect(idsOf(await list({ search: '%' }))).toEqual([]);
});

test('a retired lens cannot be ordered until it is restored, but keeps its GTIN and its units are implanted', async () => {
  const clinic = await buildClinic(server);
  const { id, gtin } = clinic.lensProduct;
  const { confirmation } = await clinic.prepareImplant();
  await administrator.call('retireProduct', { id });

  expect(idsOf(await list({ status: 'retired' }))).toEqual([id]);
  expect(await administrator.refusal('createProduct', lensRowOf({ gtin }))).toBe('gtin_taken');
  expect(await clinic.nurse.refusal('requestLens', { productId: id })).toBe('product_retired');
  expect(await clinic.nurse.call('confirmImplant', confirmation)).toMatchObject({ ok: true });

  await administrator.call('restoreProduct', { id });
  expect(await clinic.nurse.refusal('requestLens', { productId: id })).toBeUndefined();
});

test('a retired lens is not restocked, though its injector is, and both sides are told', async () => {
  const clinic = await buildClinic(server);
  const { confirmation } = await clinic.prepareImplant();
  await administrator.call('retireProduct', { id: clinic.lensProduct.id });

  await clinic.nurse.call('confirmImplant', { ...confirmation, restock: true });

  const restocks = (await clinic.orders()).filter(({ origin }) => origin === 'restock');
  expect(restocks).toMatchObject([{ product: { id: clinic.injectorProduct.id }, injector: null }]);
  for (const reader of [clinic.specialistEmail, clinic.manager.email])
    expect((await takeMail(server, reader, /descatalogado/)).text).toContain(clinic.lensProduct.model);
});

test('an injector names the lenses that retiring it would leave with none', async () => {
  const { injectorProduct: first } = await buildClinic(server);
  const { injectorProduct: second } = await buildClinic(server);
  const injectors = [first.gtin, second.gtin];
  await administrator.call('createProduct', lensRowOf({ model: 'Dual', preloaded: false, injectors }));
  const dependants = async () =>
    (await administrator.call('listInjectors', {})).items.find(({ id }) => id === first.id).onlyOneFor;

  expect(await dependants()).not.toContain('Dual');
  await administrator.call('retireProduct', { id: second.id });
  expect(await dependants()).toContain('Dual');
});

test('a call with no body may still be labelled as JSON', async () => {
  const { id } = await buildProduct(server, {});
  const headers = { Authorization: `Bearer ${administrator.accessToken}`, 'Content-Type': 'application/json' };

  const response = await fetch(`${server.url}/api/admin/products/${id}/restore`, { method: 'POST', headers });

  expect(response.status).toBe(200);
});
