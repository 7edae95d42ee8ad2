import { randomUUID } from 'node:crypto';
import { isWrite, routes } from '@iol/contract';
import { modules, roles } from '@iol/domain';
import * as z from 'zod';
import { callerWith } from '../support/caller';
import { buildAdministrator, buildClinic, buildUser } from '../support/clinic';
import { serverForFile } from '../support/server';
import { exampleOf } from './examples';

const server = serverForFile();
const world = { server };

beforeAll(async () => {
  world.administrator = await buildAdministrator(server);
  const token = await server.db
    .insertInto('apiToken')
    .values({ name: 'ERP', createdAt: 'now' })
    .returning('id')
    .executeTakeFirst();
  world.erp = callerWith(server, server.runtime.tokens.sign({ use: 'api', sub: token.id }));
});

/** The paths, in an input, of the ids that belong to one client. */
function tenantIdPaths(schema, path = []) {
  if (schema['x-entity']) return /product|recall/.test(schema['x-entity']) ? [] : [path];
  return [
    ...(schema.anyOf ?? schema.oneOf ?? []).flatMap((option) => tenantIdPaths(option, path)),
    ...(schema.items ? tenantIdPaths(schema.items, [...path, 0]) : []),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, field]) => tenantIdPaths(field, [...path, name])),
  ];
}

const valueAt = (input, path) => path.reduce((value, step) => value?.[step], input);

function withValueAt(input, path, value) {
  const copy = structuredClone(input);
  valueAt(copy, path.slice(0, -1))[path.at(-1)] = value;
  return copy;
}

const routesWhere = (matches) => Object.entries(routes).filter(([, { access }]) => matches(access));

test('only sign-in, the health check, the monitor settings and the API description are public', () => {
  const publicPaths = routesWhere((access) => access === 'public').map(([, { path }]) => path);
  expect(publicPaths.filter((path) => !path.startsWith('/auth/'))).toEqual(['/health', '/monitoring', '/openapi.json']);
});

test.each(routesWhere((access) => access === 'user'))('%s is for signed-in people', async (name) => {
  const clinic = await buildClinic(server);
  const { input } = await exampleOf(name, clinic, world);

  expect(await callerWith(server).refusal(name, input)).toBe('unauthenticated');
  expect(await world.erp.refusal(name, input)).toBe('no_access');
  await clinic.rep.call(name, input);
});

for (const [name, { access }] of routesWhere((access) => ['supplier', 'administrator'].includes(access))) {
  test(`${name} is for the supplier, and logged if it writes`, async () => {
    const clinic = await buildClinic(server);
    const { input, file } = await exampleOf(name, clinic, world);
    const refused = [...roles.map((role) => clinic[role]), ...(access === 'administrator' ? [world.erp] : [])];

    expect(await callerWith(server).refusal(name, input, { file })).toBe('unauthenticated');
    for (const caller of refused) expect(await caller.refusal(name, input, { file })).toBe('no_access');
    await (access === 'supplier' ? world.erp : world.administrator).call(name, input, { file });

    const [change] = (await world.administrator.call('listChanges', { action: name })).items;
    // An entry that names nothing needs its table in `subjectKinds`, or a field in `loggedFields`.
    if (isWrite(routes[name])) expect([...change.subjects, ...change.details]).not.toEqual([]);
    else expect(change).toBeUndefined();
  });
}

describe.each(routesWhere((access) => typeof access === 'object'))('%s', (name, { access, input: shape }) => {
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
    expect(await callerWith(server).refusal(name, input, options)).toBe('unauthenticated');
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

  for (const path of tenantIdPaths(z.toJSONSchema(shape, { io: 'input' }))) {
    test(`answers another client's ${path.join('.')} as it does an unknown one`, async () => {
      expect(valueAt(othersInput, path)).toBeDefined();
      for (const id of [valueAt(othersInput, path), randomUUID()]) {
        expect(await clinic[allowedRole].refusal(name, withValueAt(input, path, id))).toBe('not_found');
      }
      // Row security would let this user through, so it tests the route's own filter.
      expect(await memberOfBoth.refusal(name, withValueAt(input, path, valueAt(othersInput, path)))).toBe('not_found');
    });
  }

  test('accepts the same request from the right caller, and tells nothing of the other client', async () => {
    const answer = JSON.stringify(await clinic[allowedRole].call(name, input));
    for (const id of [other.id, ...other.warehouseIds, other.surgeon.id]) expect(answer).not.toContain(id);
  });
});
