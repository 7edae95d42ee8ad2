import { routes } from '@iol/contract';
import { callerWith } from '../support/caller';
import { buildAdministrator } from '../support/clinic';
import { serverForFile } from '../support/server';

/** What the examples need besides a clinic: a server, an administrator and an ERP's token. */
export function worldForFile(options) {
  const server = serverForFile(options);
  const world = { server };

  beforeAll(async () => {
    world.stranger = callerWith(server);
    world.administrator = await buildAdministrator(server);
    world.erp = callerWith(server, (await world.administrator.call('createToken', { name: 'ERP' })).token);
  });

  world.rightCaller = (name, clinic) => {
    const { access } = routes[name];
    if (access.roles) return clinic[access.roles[0]];
    return { public: world.stranger, user: clinic.rep, supplier: world.erp, administrator: world.administrator }[
      access
    ];
  };
  return world;
}

export const routesWhere = (matches) => Object.entries(routes).filter(([, route]) => matches(route));
