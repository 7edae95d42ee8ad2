import type { FastifyInstance } from 'fastify';
import type { Runtime } from '../../server/src/scope';
import { demoAccounts, emailOf } from '../demo/cast';
import type { MailCatcher } from '../stand-ins/mail-catcher';
import { STATE_PATH, type WorkbenchState } from './state';
import { trayOf } from './tray';

export function serveWorkbenchState(http: FastifyInstance, runtime: Runtime, inbox: MailCatcher): void {
  http.get(STATE_PATH, async (): Promise<WorkbenchState> => {
    const clients = await runtime.database.db
      .selectFrom('client')
      .selectAll()
      .where('code', 'in', ['NORTE', 'TEJO'])
      .orderBy('code')
      .execute();
    return {
      accounts: Object.entries(demoAccounts).map(([name, { description }]) => ({ email: emailOf(name), description })),
      mails: inbox.mails.slice(-3).reverse(),
      trays: await Promise.all(
        clients.map(async (client) => ({ clientName: client.name, labels: await trayOf(runtime, client) })),
      ),
    };
  });
}
