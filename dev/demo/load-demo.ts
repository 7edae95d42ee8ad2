import type { Db } from '../../server/src/db/database';
import type { RunningServer } from '../seed/act-as';
import { insertClient, insertUser } from '../seed/records';
import type { MovableClock } from '../stand-ins/movable-clock';
import { demoAccounts, demoClients, emailOf } from './cast';
import { insertCatalogue } from './catalogue';
import { openDemo, present, type Demo } from './demo';
import { openingStock } from './stories/opening-stock';
import { pastImplants, todaysList } from './stories/operating-lists';
import { repVisit } from './stories/rep-visit';
import { returnStory } from './stories/returns';
import { invoiceStory } from './stories/invoices';
import { shippingStory } from './stories/shipping';
import { lossStory } from './stories/losses';
import { mishapStory } from './stories/mishaps';
import { reportStory } from './stories/reports';
import { recallStory } from './stories/recalls';
import { countStory } from './stories/counts';
import { targetStory } from './stories/targets';

// Played in this order.
const stories: ((demo: Demo) => Promise<void>)[] = [
  openingStock,
  pastImplants,
  repVisit,
  returnStory,
  invoiceStory,
  shippingStory,
  lossStory,
  mishapStory,
  reportStory,
  recallStory,
  countStory,
  targetStory,
  todaysList,
];

async function insertCast(db: Db): Promise<void> {
  const clientIds = new Map<string, string>();
  for (const client of Object.values(demoClients)) clientIds.set(client.code, (await insertClient(db, client)).id);

  for (const [name, account] of Object.entries(demoAccounts)) {
    const { fullName, locale, role, clients } = account;
    const record = 'licenceNo' in account && { licenceNo: account.licenceNo, specialty: account.specialty };
    const memberships = clients.map((code) => ({ clientId: present(clientIds.get(code)), role: present(role) }));
    await insertUser(db, { email: emailOf(name), fullName, locale, isAdministrator: !role, ...record }, memberships);
  }
  await insertCatalogue(db);
}

/** Fills a new database, up to today's list. */
export async function loadDemo(server: RunningServer, clock: MovableClock): Promise<Demo> {
  await server.runtime.database.transact(insertCast);
  const demo = await openDemo(server, clock);
  for (const story of stories) await story(demo);
  return demo;
}
