import type { FastifyInstance } from 'fastify';
import { openDatabase } from '../db/database';
import { serveAppAssociations } from '../features/passkeys';
import { createHttp } from '../http/create-http';
import { runJobs } from '../jobs/run-jobs';
import type { Ports } from '../ports';
import type { Runtime } from '../scope';
import type { Settings } from '../settings';
import { createTokenIssuer } from '../tokens';
import { handlers, scheduledJobs } from './features';

export function createRuntime(ports: Ports, settings: Settings): Runtime {
  const database = openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, ports.log);
  return { database, ports, settings, tokens: createTokenIssuer(settings.TOKEN_SECRET, ports.clock) };
}

/** Builds the server on a migrated database. `http.listen` starts it, and `http.close` ends it cleanly. */
export function createServer(ports: Ports, settings: Settings): { http: FastifyInstance; runtime: Runtime } {
  const runtime = createRuntime(ports, settings);
  const http = createHttp(runtime, handlers);
  serveAppAssociations(http, settings);

  let stopJobs: (() => Promise<void>) | undefined;
  http.addHook('onReady', (done) => {
    stopJobs = runJobs(runtime, scheduledJobs);
    done();
  });
  http.addHook('onClose', async () => {
    await stopJobs?.();
    await runtime.database.close();
  });
  return { http, runtime };
}
