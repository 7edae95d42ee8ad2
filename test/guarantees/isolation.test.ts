import { randomUUID } from 'node:crypto';
import { isWrite, routes } from '@iol/contract';
import { modules, roles } from '@iol/domain';
import { sql } from 'kysely';
import { buildClinic, buildUser } from '../support/clinic';
import { joinEveryClient } from '../support/database-roles';
import { addMember } from '../support/shelf';
import { exampleOf } from './examples';
import { isPdf, textOf } from './file-text';
import { fieldsOf, valueAt, withValueAt } from './input-fields';
import { routesWhere, worldForFile } from './world';

const world = worldForFile();
const { server } = world;

const isTenantId = ({ 'x-entity': entity }) => entity && !/product|recall/.test(entity);

// A rep moves stock between the clients that they serve.
const acrossOwnClients = ['listRepWarehouses'];

let clientTables;
beforeAll(async () => {
  const { rows } = await sql`
    select table_name from information_schema.columns where table_schema = 'public' and column_name = 'client_id'`.execute(
    server.db,
  );
  clientTables = rows.map(({ tableName }) => sql.table(tableName));
});

async function rowsOf({ id }) {
  const selects = clientTables.map((table) => sql`select t::text from ${table} t where client_id = ${id}`);
  return (await sql`${sql.join(selects, sql` union all `)} order by 1`.execute(server.db)).rows;
}

test('only sign-in, the health check, the monitor settings and the API description are public', () => {
  const publicPaths = routesWhere(({ access }) => access === 'public').map(([, { path }]) => path);
  expect(publicPaths.filter((path) => !path.startsWith('/auth/'))).toEqual(['/health', '/monitoring', '/openapi.json']);
});

test.each(routesWhere(({ access }) => access === 'user'))('%s is for signed-in people', async (name) => {
  const clinic = await buildClinic(server);
  const { input } = await exampleOf(name, clinic, world);

  expect(await world.stranger.refusal(name, input)).toBe('unauthenticated');
  expect(await world.erp.refusal(name, input)).toBe('no_access');
  await clinic.rep.call(name, input);
});

for (const [name, { access }] of routesWhere(({ access }) => ['supplier', 'administrator'].includes(access))) {
  test(`${name} is for the supplier, and logged if it writes`, async () => {
    const clinic = await buildClinic(server);
    const { input, file } = await exampleOf(name, clinic, world);
    const refused = [...roles.map((role) => clinic[role]), ...(access === 'administrator' ? [world.erp] : [])];

    expect(await world.stranger.refusal(name, input, { file })).toBe('unauthenticated');
    for (const caller of refused) expect(await caller.refusal(name, input, { file })).toBe('no_access');
    await (access === 'supplier' ? world.erp : world.administrator).call(name, input, { file });

    const [change] = (await world.administrator.call('listChanges', { action: name })).items;
    // An entry that names nothing needs its table in `subjectKinds`, or a field in `loggedFields`.
    if (isWrite(routes[name])) expect([...change.subjects, ...change.details]).not.toEqual([]);
    else expect(change).toBeUndefined();
  });
}

describe.each(routesWhere(({ access }) => typeof access === 'object'))('%s', (name, { access }) => {
  const [allowedRole] = access.roles;
  let clinic, other, input, othersInput, memberOfBoth;

  beforeAll(async () => {
    [clinic, other] = await Promise.all([buildClinic(server), buildClinic(server)]);
    [{ input }, { input: othersInput }] = await Promise.all(
      [clinic, other].map((each) => exampleOf(name, each, world)),
    );
    memberOfBoth = await buildUser(
      server,
      [clinic, other].map(({ id }) => ({ clientId: id, role: allowedRole })),
    );
  });

  test('refuses no token, the supplier, a member of another client and each role without the right', async () => {
    const options = { clientId: clinic.id };
    expect(await world.stranger.refusal(name, input, options)).toBe('unauthenticated');
    expect(await world.erp.refusal(name, input, options)).toBe('no_access');
    for (const outsider of [world.administrator, other[allowedRole]]) {
      expect(await outsider.refusal(name, input, options)).toBe('not_a_member');
    }
    for (const role of roles.filter((each) => !access.roles.includes(each))) {
      expect(await clinic[role].refusal(name, input)).toBe('no_access');
    }
  });

  if (access.modules) {
    test('refuses when its module is disabled', async () => {
      const enable = (enabled) =>
        server.db.updateTable('client').set({ modules: enabled }).where('id', '=', clinic.id).execute();
      await enable(modules.filter((module) => !access.modules.includes(module)));
      const refusal = await clinic[allowedRole].refusal(name, input);
      await enable(modules);
      expect(refusal).toBe('module_disabled');
    });
  }

  for (const { path } of fieldsOf(routes[name]).filter(isTenantId)) {
    test(`answers another client's ${path.join('.')} as it does an unknown one`, async () => {
      expect(valueAt(othersInput, path)).toBeDefined();
      for (const id of [valueAt(othersInput, path), randomUUID()]) {
        expect(await clinic[allowedRole].refusal(name, withValueAt(input, path, id))).toBe('not_found');
      }
      // Row security would let this user through, so it tests the route's own filter.
      expect(await memberOfBoth.refusal(name, withValueAt(input, path, valueAt(othersInput, path)))).toBe('not_found');
    });
  }

  test('accepts the same request from the right caller, and neither tells of nor changes their other client', async () => {
    const caller = clinic[allowedRole];
    await addMember(server, other, caller, allowedRole);
    const rowsOfOther = await rowsOf(other);

    const answer = JSON.stringify(await caller.call(name, input));
    expect(await rowsOf(other)).toEqual(rowsOfOther);
    if (acrossOwnClients.includes(name)) return;
    for (const id of [other.id, ...other.warehouseIds, other.surgeon.id]) expect(answer).not.toContain(id);
  });
});

/** A PDF's pages are in its streams. The rest holds the time at which it was drawn. */
const contentOf = (body) =>
  isPdf(body)
    ? body
        .toString('latin1')
        .match(/\bstream\n[^]*?endstream/g)
        .join()
    : textOf(body);

function withoutFilters(name, input) {
  const { shape } = routes[name].input;
  return Object.fromEntries(Object.entries(input).filter(([field]) => !shape[field]?.safeParse(undefined).success));
}

// These come last, when the tests above have left records of every kind in other clients.
describe('to a member of every client, whom row security hides nothing from,', () => {
  const reads = routesWhere((route) => route.access.roles && !isWrite(route));
  afterEach(() => jest.restoreAllMocks());

  test.each(reads.filter(([name]) => !acrossOwnClients.includes(name)))(
    '%s answers as to a member of one',
    async (name, { access }) => {
      const [clinic, other] = await Promise.all([buildClinic(server), buildClinic(server)]);
      const examples = await Promise.all([clinic, other].map((each) => exampleOf(name, each, world)));
      const [own, others] = examples.map(({ input }) => input);
      const inputs = [withoutFilters(name, own), others];
      const [role] = access.roles;
      jest.spyOn(server.clock, 'now').mockReturnValue(server.clock.now());
      const read = () =>
        Promise.all(inputs.map(async (input) => contentOf((await clinic[role].send(name, input)).body)));

      const asMemberOfOne = await read();
      await joinEveryClient(server, clinic[role], role);
      expect(await read()).toEqual(asMemberOfOne);
    },
  );
});
