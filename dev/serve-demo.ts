import { createServer } from '../server/src/entry/create-server';
import { realPorts } from '../server/src/entry/real-ports';
import { readSettings } from '../server/src/settings';
import { createMigratedDatabase } from './database/cluster';
import { openDemo } from './demo/demo';
import { keepCurrent } from './demo/keep-current';
import { loadDemo } from './demo/load-demo';
import type { DemoStore } from './demo/store';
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

// Taken before `.env` is read. That file may hold production's address and keys, and the demo must use neither.
const fromShell = { ...process.env };

/** The product and the workbench, from source, on the demo data in that store. */
export async function serveDemo(store: DemoStore): Promise<DemoServer> {
  const isFilled = await store.isFilled();
  if (!isFilled) await store.erase();
  const DATABASE_URL = await createMigratedDatabase(store.database);
  const inbox = await startMailCatcher();
  const pages = await servePages(fromShell.HOST ?? '127.0.0.1', Number(fromShell.PORT ?? 5173));
  const settings = readSettings({
    LOG_LEVEL: 'warn',
    ...fromShell,
    DATABASE_URL,
    FILES_DIR: store.filesDir,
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
  await keepCurrent(await (isFilled ? openDemo : loadDemo)({ url: pages.url, runtime }, clock));
  await store.markFilled();

  async function stop(): Promise<void> {
    await pages.close();
    await http.close();
    await inbox.close();
  }
  return { url: pages.url, runtime, inbox, clock, stop };
}
