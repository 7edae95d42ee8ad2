import { callerWith } from '../../../../test/support/caller';
import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { takeMail, takeSignInCode } from '../../../../test/support/mail';
import { serverForFile } from '../../../../test/support/server';
import { membershipRowOf, personOf } from '../../../../test/support/set-up';

const server = serverForFile();
let administrator, clinic;
beforeEach(async () => {
  await server.db.updateTable('appUser').set({ isAdministrator: false }).execute();
  [administrator, clinic] = [await buildAdministrator(server), await buildClinic(server)];
});

async function signIn({ email }) {
  await callerWith(server).call('sendCode', { email });
  return (await callerWith(server).send('verifyCode', { email, code: await takeSignInCode(server, email) })).body;
}

test('disabling shuts a person out at once, and enabling revives no session', async () => {
  const { id } = clinic.nurse;
  await administrator.call('disableUser', { id });
  expect(await clinic.nurse.refusal('getMe')).toBe('unauthenticated');
  expect(await signIn(clinic.nurse)).toMatchObject({ status: 403 });
  expect(await administrator.refusal('resendInvitation', { id })).toBe('nothing_to_invite_to');

  await administrator.call('enableUser', { id });
  expect(await clinic.nurse.refusal('getMe')).toBe('unauthenticated');
  expect(await signIn(clinic.nurse)).toHaveProperty('accessToken');
  expect(await administrator.call('getUser', { id })).toMatchObject({ status: 'active' });
});

test('a rep gains and loses one client at a time', async () => {
  const other = await buildClinic(server);
  const { id, email, fullName } = clinic.rep;
  await administrator.call('saveMembership', { email, fullName, client: other.code, role: 'rep' });
  await administrator.call('removeMembership', { id, clientId: clinic.id });

  expect(await clinic.rep.refusal('getInventory')).toBe('not_a_member');
  expect(await clinic.rep.refusal('getInventory', {}, { clientId: other.id })).toBeUndefined();
  const { items } = await administrator.call('listUsers', { clientId: other.id, role: 'rep' });
  expect(items.map((user) => user.id)).toEqual([id, other.rep.id]);
});

test('a surgeon who leaves is still named on their surgeries', async () => {
  const { id } = await clinic.schedule();
  await administrator.call('removeMembership', { id: clinic.surgeon.id, clientId: clinic.id });
  expect(await clinic.nurse.call('getSurgery', { id })).toMatchObject({ surgeonName: clinic.surgeon.fullName });
});

test('the last enabled administrator stays, until another is invited', async () => {
  await administrator.call('disableUser', { id: (await buildAdministrator(server)).id });
  for (const route of ['disableUser', 'removeAdministrator'])
    expect(await administrator.refusal(route, { id: administrator.id })).toBe('last_administrator');

  const heir = personOf();
  await administrator.call('inviteAdministrator', heir);
  expect((await takeMail(server, heir.email)).text).toContain(`${server.url}/admin/`);
  await administrator.call('removeAdministrator', { id: administrator.id });
  expect(await administrator.refusal('listClients')).toBe('no_access');
});

test('two administrators who remove each other at once leave one', async () => {
  const other = await buildAdministrator(server);
  const refusals = await Promise.all([
    administrator.refusal('removeAdministrator', { id: other.id }),
    other.refusal('disableUser', { id: administrator.id }),
  ]);
  expect(refusals.filter(Boolean)).toHaveLength(1);
});

test("an API token can neither see nor change an administrator's account", async () => {
  const erp = callerWith(server, (await administrator.call('createToken', { name: 'ERP' })).token);
  const { id, email, fullName } = await buildAdministrator(server);
  const asRep = membershipRowOf(clinic, { email, fullName, role: 'rep' });
  await administrator.call('saveMembership', asRep);
  const before = await administrator.call('getUser', { id });

  for (const route of ['editUser', 'disableUser', 'enableUser', 'resendInvitation', 'removeMembership'])
    expect(await erp.refusal(route, { id, fullName: 'Otro', clientId: clinic.id })).toBe('administrator_account');
  for (const change of [{ fullName: 'Otro' }, { client: (await buildClinic(server)).code }])
    expect((await erp.send('saveMembership', { ...asRep, ...change })).body.errors).toMatchObject([{ field: 'email' }]);
  expect(await erp.refusal('getUser', { id })).toBe('not_found');
  expect((await erp.call('listUsers', { search: email })).items).toEqual([]);
  expect(await administrator.call('getUser', { id })).toEqual(before);
});
