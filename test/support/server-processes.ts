import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { createRuntime } from '../../server/src/entry/create-server';
import { realPorts } from '../../server/src/entry/real-ports';
import { readSettings } from '../../server/src/settings';
import { builtServerForFile, launchNode } from './built-server';

/**
 * Real server processes on a migrated database, which `buildClinic` can fill. They run a build of this file's own,
 * since the browser tests may be writing theirs.
 */
export function serverProcessesForFile() {
  // As deep in the project as server/dist, so that it finds the migrations.
  const outDir = `.cache/server-${randomUUID()}`;
  afterAll(() => Promise.all([server.runtime.database.close(), rm(outDir, { recursive: true })]));

  const server = builtServerForFile({
    template: process.env.TEST_TEMPLATE,
    run: (script, words, options) => launchNode([resolve(outDir, `${script}.js`), ...words], options),
  });
  beforeAll(async () => {
    const settings = readSettings({ ...server.environment, LOG_LEVEL: 'silent' });
    server.runtime = createRuntime(realPorts(settings), settings);
    Object.assign(server, { db: server.runtime.database.db, clock: server.runtime.ports.clock });
    await promisify(exec)(`npx vite build server --outDir ../${outDir}`);
  });
  return server;
}
