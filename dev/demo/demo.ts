import { randomInt } from 'node:crypto';
import { dayIn, instantAt, plusDays, type Day, type Product } from '@iol/domain';
import { asSupplier } from '../../server/src/jobs/as-supplier';
import { createUnits, type NewUnit } from '../../server/src/ledger';
import { accessTokenOf, actAs, type Actor, type RunningServer } from '../seed/act-as';
import type { MovableClock } from '../stand-ins/movable-clock';
import { demoClients, emailOf, type DemoClient, type DemoUser } from './cast';

/** What a story has to work with. */
export interface Demo extends RunningServer {
  as(user: DemoUser, client?: DemoClient): Promise<Actor>;
  clientId(client: DemoClient): string;
  warehouseId(client: DemoClient, index?: number): string;
  product(model: string, dioptre?: string, cylinder?: string): Product;
  today(client: DemoClient): Day;
  at(client: DemoClient, daysAhead: number, time: string): string;
  /** A unit with a serial of its own, good for two years. */
  newUnit(client: DemoClient, product: Product): NewUnit;
  stock(units: NewUnit[]): Promise<string[]>;
  /** Plays part of a story with the server's clock set back. */
  daysAgo<Result>(days: number, play: () => Promise<Result>): Promise<Result>;
}

export function present<Value>(value: Value | null | undefined): Value {
  if (!value) throw new Error('The demo data is not as expected. Start over with: npm run dev -- --reset');
  return value;
}

export async function openDemo(server: RunningServer, clock: MovableClock): Promise<Demo> {
  const { db } = server.runtime.database;
  const users = await db.selectFrom('appUser').selectAll().execute();
  const clients = await db.selectFrom('client').selectAll().execute();
  const warehouses = await db.selectFrom('warehouse').selectAll().orderBy('name', 'desc').execute();
  const products = await db.selectFrom('product').selectAll().execute();

  const demo: Demo = {
    ...server,
    async as(user, client) {
      const { id } = present(users.find(({ email }) => email === emailOf(user)));
      return actAs(server.url, await accessTokenOf(server.runtime, id), client && demo.clientId(client));
    },
    clientId: (client) => present(clients.find(({ code }) => code === client)).id,
    warehouseId: (client, index = 0) =>
      present(warehouses.filter(({ clientId }) => clientId === demo.clientId(client))[index]).id,
    product: (model, dioptre, cylinder) =>
      present(
        products.find(
          (each) => each.model === model && each.dioptre === (dioptre ?? null) && each.cylinder === (cylinder ?? null),
        ),
      ),
    today: (client) => dayIn(clock.now(), demoClients[client].timeZone),
    at: (client, daysAhead, time) =>
      instantAt(plusDays(demo.today(client), daysAhead), time, demoClients[client].timeZone).toISOString(),
    newUnit: (client, product) => ({
      clientId: demo.clientId(client),
      warehouseId: demo.warehouseId(client),
      productId: product.id,
      serial: String(randomInt(2e9, 9e9)),
      lot: null,
      expiry: plusDays(demo.today(client), 730),
    }),
    stock: (units) => asSupplier(server.runtime, (scope) => createUnits(scope, units, 'in_stock')),
    daysAgo(days, play) {
      clock.advance(-days * 24 * 60);
      return play().finally(() => clock.advance(days * 24 * 60));
    },
  };
  return demo;
}
