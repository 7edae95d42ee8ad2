import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { scripts } from '../../package.json';
import { createRuntime } from '../../server/src/entry/create-server';
import { realPorts } from '../../server/src/entry/real-ports';
import { readSettings } from '../../server/src/settings';
import { eventually } from './eventually';
import { surround } from './server';

export function launchNode(nodeArguments, { environment, cwd } = {}) {
  const child = spawn(process.execPath, nodeArguments, { cwd, env: { ...process.env, ...environment } });
  const program = { output: '', errors: '' };
  child.stdout.on('data', (chunk) => (program.output += chunk));
  child.stderr.on('data', (chunk) => (program.errors += chunk));
  program.ended = once(child, 'close').then(([code]) => Object.assign(program, { code }));
  program.stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return program.ended;
  };
  return program;
}

/** Runs what `npm run <script>` runs, with no npm in between, which could not pass SIGKILL on. */
export const launch = (script, words = [], options = {}) =>
  launchNode([...scripts[script].replace(/^(exec )?node /, '').split(' '), ...words], options);

/**
 * The production build as real processes. `buildClinic` can fill their database, unless `template` is `template0`:
 * that one is empty and unmigrated until one of them runs.
 */
export function builtServerForFile({ template = process.env.TEST_TEMPLATE } = {}) {
  const server = {};
  const started = [];
  let clearUp;
  beforeAll(async () => {
    clearUp = await surround(server, template);
    const settings = readSettings({ ...server.environment, LOG_LEVEL: 'silent' });
    server.runtime = createRuntime(realPorts(settings), settings);
    Object.assign(server, { db: server.runtime.database.db, clock: server.runtime.ports.clock });
  });
  afterAll(async () => {
    await Promise.all(started.map((program) => program.stop('SIGKILL')));
    await server.runtime.database.close();
    await clearUp();
  });

  server.admin = (...words) => launch('admin', words, server).ended;

  /** Gives the process once it listens, or has ended. With another `PORT`, several can serve the one database. */
  server.start = async (settings) => {
    const environment = { ...server.environment, PORT: new URL(server.url).port, LOG_LEVEL: 'info', ...settings };
    const program = launch('start', [], { environment });
    started.push(program);
    await eventually(() => program.output.includes('Server listening') || 'code' in program);
    return program;
  };
  return server;
}
