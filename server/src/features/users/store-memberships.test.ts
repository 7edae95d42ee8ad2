import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { takeMail } from '../../../../test/support/mail';
import { membershipRowOf } from '../../../../test/support/set-up';
import { serverForFile } from '../../../../test/support/server';
import { asSupplier } from '../../jobs/as-supplier';
import { makeAdministrator, storeMemberships } from '.';

const server = serverForFile();
let clinic;
beforeEach(async () => (clinic = await buildClinic(server)));

const store = (rows) => asSupplier(server.runtime, (scope) => storeMemberships(scope, rows));
const changes = async (...rows) => (await store(rows)).changes;
const faults = async (...rows) => (await store(rows)).faults?.map(({ index, field }) => `${index} ${field}`);

test('creates, leaves and updates a membership, keeping what a row omits', async () => {
  const row = membershipRowOf(clinic);
  expect(await changes({ ...row, licenceNo: '2828' }, row)).toEqual(['created', 'unchanged']);
  expect(await changes(row)).toEqual(['unchanged']);
  expect(await changes({ ...row, role: 'surgeon' })).toEqual(['updated']);
  expect(await changes({ ...row, role: 'surgeon', fullName: 'Otro Nombre' })).toEqual(['updated']);

  const user = server.db.selectFrom('appUser').innerJoin('membership', 'userId', 'id').where('email', '=', row.email);
  expect(await user.selectAll().execute()).toMatchObject([
    { fullName: 'Otro Nombre', licenceNo: '2828', role: 'surgeon' },
  ]);
});

test("invites in the client's language, and tells the managers of a whole batch in one mail", async () => {
  const lisbon = await buildClinic(server, { country: 'PT' });
  const [rep, nurse] = [membershipRowOf(lisbon, { role: 'rep' }), membershipRowOf(clinic)];
  expect(await changes(rep, { ...rep, client: clinic.code }, nurse)).toEqual(['created', 'created', 'created']);

  expect((await takeMail(server, rep.email, /Convite/)).text).toContain(server.url);
  await takeMail(server, nurse.email, /le invita/);
  const { text } = await takeMail(server, clinic.manager.email);
  expect(text).toContain(`${rep.email}): Delegado/a comercial`);
  expect(text).toContain(`${nurse.email}): Enfermero/a`);
  expect((await takeMail(server, lisbon.manager.email)).text).not.toContain(nurse.email);
});

test('refuses an unknown client, and rows that contradict each other', async () => {
  const other = await buildClinic(server);
  const row = membershipRowOf(clinic);
  expect(await faults(row, membershipRowOf({ code: 'NADIE' }))).toEqual(['1 client']);
  expect(await faults(row, { ...row, role: 'manager' })).toEqual(['1 role']);
  expect(await faults(row, { ...row, client: other.code, fullName: 'Otro Nombre' })).toEqual(['1 fullName']);
  expect(await changes(row)).toEqual(['created']);
});

describe.each(['surgeon', 'nurse', 'manager'])('nobody is both an administrator and a %s', (role) => {
  const promote = ({ email }) => asSupplier(server.runtime, (scope) => makeAdministrator(scope, { email }));

  test('in either order', async () => {
    const { email } = await buildAdministrator(server);
    expect(await faults(membershipRowOf(clinic, { email, role }))).toEqual(['0 role']);
    expect(await promote(clinic[role])).toMatchObject({ code: 'administrator_and_staff' });
  });

  test('or at the same moment', async () => {
    const row = membershipRowOf(clinic, { role });
    const results = await Promise.all([store([row]), promote(row)]);
    expect(results.filter(({ ok }) => ok)).toHaveLength(1);
  });
});
