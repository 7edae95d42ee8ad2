import { MAX_ADDRESSES } from '@iol/contract';
import { buildClinic } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();

const annex = { line1: 'Plaza del Anexo 2', city: 'Toledo', postalCode: '45001', country: 'ES' };

async function addressesOf(clinic, kind) {
  return (await clinic.nurse.call('listAddresses')).items.filter((address) => address.kind === kind);
}

async function buildClinicWithNowhereToShip() {
  const clinic = await buildClinic(server);
  const { confirmation } = await clinic.prepareImplant();
  const [{ id }] = await addressesOf(clinic, 'shipping');
  await clinic.manager.call('deleteAddress', { id });
  return {
    clinic,
    implant: () => clinic.nurse.call('confirmImplant', { ...confirmation, restock: true }),
    restock: async () => (await clinic.orders()).find(({ origin }) => origin === 'restock'),
  };
}

test("a postcode must be one of the address's country, and a Portuguese one gets its hyphen", async () => {
  const clinic = await buildClinic(server);
  const lisbon = { ...annex, kind: 'shipping', postalCode: '1990096' };

  const { id } = await clinic.manager.call('addAddress', { ...lisbon, country: 'PT' });

  expect((await addressesOf(clinic, 'shipping'))[1].postalCode).toBe('1990-096');
  for (const name of ['addAddress', 'editAddress']) {
    const { body } = await clinic.manager.send(name, { ...lisbon, id });
    expect(body.errors).toEqual([{ field: 'postalCode', message: expect.stringContaining('Código postal no válido') }]);
  }
  expect(await clinic.manager.refusal('addAddress', { ...lisbon, country: 'FR' })).toBe('invalid_input');
});

test('the last billing address can be neither deleted nor made a shipping one', async () => {
  const clinic = await buildClinic(server);
  const [last] = await addressesOf(clinic, 'billing');

  expect(await clinic.manager.refusal('deleteAddress', { id: last.id })).toBe('billing_address_required');
  expect(await clinic.manager.refusal('editAddress', { ...last, kind: 'shipping' })).toBe('billing_address_required');
  expect(await addressesOf(clinic, 'billing')).toEqual([last]);
});

test.each(['deleteAddress', 'editAddress'])('a billing address survives a deletion and %s at once', async (name) => {
  const clinic = await buildClinic(server);

  for (let round = 0; round < 5; round++) {
    await clinic.manager.call('addAddress', { ...annex, kind: 'billing' });
    const [one, other] = await addressesOf(clinic, 'billing');
    const refusals = await Promise.all([
      clinic.manager.refusal('deleteAddress', { id: one.id }),
      clinic.surgeon.refusal(name, { ...other, kind: 'shipping' }),
    ]);

    expect(refusals.filter(Boolean)).toEqual(['billing_address_required']);
    expect(await addressesOf(clinic, 'billing')).toMatchObject([{ isDefault: true }]);
  }
});

test('each kind keeps exactly one default through every change', async () => {
  const clinic = await buildClinic(server);
  const defaults = async () =>
    (await clinic.rep.call('listAddresses')).items.filter(({ isDefault }) => isDefault).map(({ id }) => id);
  const [shipping, billing] = await defaults();

  const { id } = await clinic.manager.call('addAddress', { ...annex, kind: 'shipping', isDefault: true });
  expect(await defaults()).toEqual([id, billing]);

  await clinic.manager.call('editAddress', { ...annex, id, kind: 'shipping', isDefault: false });
  expect(await defaults()).toEqual([id, billing]);

  await clinic.manager.call('editAddress', { ...annex, id, kind: 'billing' });
  expect(await defaults()).toEqual([shipping, billing]);

  await clinic.manager.call('editAddress', { ...annex, id, kind: 'billing', isDefault: true });
  expect(await defaults()).toEqual([shipping, id]);

  await clinic.manager.call('deleteAddress', { id });
  expect(await defaults()).toEqual([shipping, billing]);
});

test('an order keeps its address when that is edited or deleted', async () => {
  const clinic = await buildClinic(server);
  await clinic.schedule({ plan: clinic.lensProduct });
  const [{ id }] = await addressesOf(clinic, 'shipping');

  await clinic.manager.call('editAddress', { ...annex, id, kind: 'shipping' });
  await clinic.manager.call('deleteAddress', { id });

  expect(await clinic.orders()).toMatchObject([{ address: clinic.address }]);
});

test('a waiting restock gets the first shipping address, and never a billing one', async () => {
  const { clinic, implant, restock } = await buildClinicWithNowhereToShip();
  await implant();

  const { id } = await clinic.manager.call('addAddress', { ...annex, kind: 'billing' });
  expect((await restock()).address).toBeNull();

  await clinic.manager.call('editAddress', { ...annex, id, kind: 'shipping' });
  expect((await restock()).address).toEqual(annex);
});

test('a restock ordered while the first shipping address is being added is not left waiting', async () => {
  for (let round = 0; round < 3; round++) {
    const { clinic, implant, restock } = await buildClinicWithNowhereToShip();

    await Promise.all([implant(), clinic.manager.call('addAddress', { ...annex, kind: 'shipping' })]);

    expect((await restock()).address).toEqual(annex);
  }
});

test('a client has a limited number of addresses', async () => {
  const clinic = await buildClinic(server);
  const address = { ...annex, kind: 'shipping' };
  const allButOne = Array(MAX_ADDRESSES - 3).fill({ ...address, clientId: clinic.id });
  await server.db.insertInto('address').values(allButOne).execute();

  expect(await clinic.manager.refusal('addAddress', address)).toBeUndefined();
  expect(await clinic.manager.refusal('addAddress', address)).toBe('too_many_addresses');
});
