import { randomInt, randomUUID } from 'node:crypto';
import { mkdtemp } from 'node:fs/promises';
import { createServer as createSocketServer } from 'node:net';
import { join } from 'node:path';
import { createDatabase, dropDatabase, inCluster } from '../../dev/database/cluster';
import { startMailCatcher } from '../../dev/stand-ins/mail-catcher';
import { movableClock } from '../../dev/stand-ins/movable-clock';
import { jsonLog } from '../../server/src/adapters/json-log';
import { createServer } from '../../server/src/entry/create-server';
import { realPorts } from '../../server/src/entry/real-ports';
import { readSettings } from '../../server/src/settings';

/** From this worker's own thousand, below the ports that the system hands out, so that nothing takes it meanwhile. */
export function freePort(port = 20_000 + process.env.JEST_WORKER_ID * 1000 + randomInt(1000)) {
  return new Promise((resolve, reject) => {
    const probe = createSocketServer().listen(port, '127.0.0.1', () => probe.close(() => resolve(port)));
    probe.on('error', (error) => (error.code === 'EADDRINUSE' ? resolve(freePort()) : reject(error)));
  });
}

// The same from file to file, so that Chromium keeps the scripts that it has compiled.
let lastPort;

/** Gives the server an address, a database, a mail server and a files folder. The function it returns clears up. */
export async function surround(server, template) {
  const databaseName = `${process.env.TEST_TEMPLATE}_${randomUUID().slice(0, 8)}`;
  lastPort = await freePort(lastPort);
  server.url = `http://localhost:${lastPort}`;
  server.inbox = await startMailCatcher();
  server.environment = {
    DATABASE_URL: await createDatabase(databaseName, template),
    PUBLIC_URL: server.url,
    TOKEN_SECRET: randomUUID(),
    SMTP_URL: server.inbox.url,
    MAIL_FROM: 'lentes@proveedor.example',
    FILES_DIR: await mkdtemp(join(process.env.TEST_FOLDER, 'files-')),
    SUPPLIER_NAME: 'Lentes de Prueba S.L.',
  };
  // No test cuts the power, so a commit need not wait for the disk.
  await inCluster(`alter database ${databaseName} set synchronous_commit = off`);
  return async () => {
    await server.inbox.close();
    await dropDatabase(databaseName);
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
    Object.assign(server, createServer({ ...realPorts(validSettings, log), clock: server.clock }, validSettings));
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
