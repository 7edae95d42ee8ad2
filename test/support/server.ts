import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer as createSocketServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, dropDatabase } from '../../dev/database/cluster';
import { startMailCatcher } from '../../dev/stand-ins/mail-catcher';
import { movableClock } from '../../dev/stand-ins/movable-clock';
import { jsonLog } from '../../server/src/adapters/json-log';
import { createServer } from '../../server/src/entry/create-server';
import { realPorts } from '../../server/src/entry/real-ports';
import { readSettings } from '../../server/src/settings';

export function freePort() {
  return new Promise((resolve) => {
    const probe = createSocketServer().listen(0, '127.0.0.1', () => {
      const { port } = probe.address();
      probe.close(() => resolve(port));
    });
  });
}

/** Gives the server an address, a database, a mail server and a files folder. The function it returns removes them. */
export async function surround(server, template) {
  const databaseName = `${process.env.TEST_TEMPLATE}_${randomUUID().slice(0, 8)}`;
  server.url = `http://localhost:${await freePort()}`;
  server.inbox = await startMailCatcher();
  server.environment = {
    DATABASE_URL: await createDatabase(databaseName, template),
    PUBLIC_URL: server.url,
    TOKEN_SECRET: randomUUID(),
    SMTP_URL: server.inbox.url,
    MAIL_FROM: 'lentes@proveedor.example',
    FILES_DIR: await mkdtemp(join(tmpdir(), 'iol-files-')),
    SUPPLIER_NAME: 'Lentes de Prueba S.L.',
  };
  return async () => {
    await server.inbox.close();
    await dropDatabase(databaseName);
    await rm(server.environment.FILES_DIR, { recursive: true });
  };
}

/** A real server for this test file, in the test's own process. */
export function serverForFile({ settings = {}, beforeListening } = {}) {
  const server = { clock: movableClock(), logs: [] };
  let clearUp;

  beforeAll(async () => {
    clearUp = await surround(server, process.env.TEST_TEMPLATE);
    Object.assign(server.environment, settings);
    const validSettings = readSettings(server.environment);
    const log = jsonLog('info', { write: (line) => server.logs.push(JSON.parse(line)) });
    Object.assign(server, createServer({ ...realPorts(validSettings), clock: server.clock, log }, validSettings));
    server.db = server.runtime.database.db;
    beforeListening?.(server.http);
    await server.http.listen({ host: '127.0.0.1', port: Number(new URL(server.url).port) });
  });

  afterEach(() => server.clock.reset());

  afterAll(async () => {
    server.http.server.closeAllConnections();
    await server.http.close();
    await clearUp();
  });

  return server;
}
