import { createHash } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { createServer } from '../server/src/entry/create-server';
import { realPorts } from '../server/src/entry/real-ports';
import { readSettings } from '../server/src/settings';
import { createMigratedDatabase, dropDatabase } from './database/cluster';
import { keepDemoCurrent } from './demo/load-demo';
import type { RunningServer } from './seed/act-as';
import { servePages } from './serve-pages';
import { startMailCatcher, type MailCatcher } from './stand-ins/mail-catcher';
import { movableClock, type MovableClock } from './stand-ins/movable-clock';
import { serveWorkbenchState } from './workbench/serve-state';

export interface DemoServer extends RunningServer {
  inbox: MailCatcher;
  clock: MovableClock;
  stop(): Promise<void>;
}

const filesDirOf = (name: string): string => `.cache/${name}-files`;

// One database for each checkout, as its files are.
const databaseOf = (name: string): string =>
  `iol_${name}_${createHash('sha256').update(process.cwd()).digest('hex').slice(0, 8)}`;

export async function eraseDemo(name: string): Promise<void> {
  await Promise.all([dropDatabase(databaseOf(name)), rm(filesDirOf(name), { recursive: true, force: true })]);
}

/** The product and the workbench, from source, on demo data that is kept under that name. */
export async function serveDemo(name: string): Promise<DemoServer> {
  const DATABASE_URL = await createMigratedDatabase(databaseOf(name));
  const inbox = await startMailCatcher();
  const pages = await servePages();
  const settings = readSettings({
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL,
    FILES_DIR: filesDirOf(name),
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
  await keepDemoCurrent({ url: pages.url, runtime }, clock);

  async function stop(): Promise<void> {
    await pages.close();
    await http.close();
    await inbox.close();
  }
  return { url: pages.url, runtime, inbox, clock, stop };
}
