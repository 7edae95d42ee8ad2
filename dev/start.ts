import { createHash } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { createServer } from '../server/src/entry/create-server';
import { realPorts } from '../server/src/entry/real-ports';
import { runProgram, stopOnSignal } from '../server/src/entry/run-program';
import { readSettings } from '../server/src/settings';
import { createMigratedDatabase, dropDatabase } from './database/cluster';
import { keepDemoCurrent } from './demo/load-demo';
import { servePages } from './serve-pages';
import { startMailCatcher } from './stand-ins/mail-catcher';
import { movableClock } from './stand-ins/movable-clock';
import { serveWorkbenchState } from './workbench/serve-state';

const FILES_DIR = '.cache/dev-files';

await runProgram(async () => {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  // One database for each checkout, as its files are.
  const databaseName = `iol_dev_${createHash('sha256').update(process.cwd()).digest('hex').slice(0, 8)}`;
  // npm keeps the flag for itself when it comes without `--` before it.
  if (values.reset || process.env.npm_config_reset)
    await Promise.all([dropDatabase(databaseName), rm(FILES_DIR, { recursive: true, force: true })]);
  const DATABASE_URL = await createMigratedDatabase(databaseName);

  const inbox = await startMailCatcher();
  const pages = await servePages();
  const settings = readSettings({
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL,
    FILES_DIR,
    PUBLIC_URL: pages.url,
    TOKEN_SECRET: 'a secret for demo data and nothing else',
    SMTP_URL: inbox.url,
    MAIL_FROM: 'lentes@demo.example',
    SUPPLIER_NAME: 'Lentes Demo Ibérica S.L.',
  });

  const clock = movableClock();
  const { http, runtime } = createServer({ ...realPorts(settings), clock }, settings);
  serveWorkbenchState(http, runtime, inbox);
  await http.ready();
  pages.passApiTo(http.routing);
  stopOnSignal(() =>
    pages
      .close()
      .then(() => http.close())
      .then(inbox.close),
  );

  await keepDemoCurrent({ url: pages.url, runtime }, clock);
  console.log(`\nOpen ${pages.url}\n`);
});
