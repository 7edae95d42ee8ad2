import { randomUUID } from 'node:crypto';
import { isForSupplier, isWrite, routes } from '@iol/contract';
import { roles } from '@iol/domain';
import { sql } from 'kysely';
import { scheduledJobs } from '../../server/src/entry/features';
import { bugsnagForFile } from '../stand-ins/bugsnag-receiver';
import { buildClinic, buildProduct } from '../support/clinic';
import { joinEveryClient, rowsSeenBy } from '../support/database-roles';
import { eventually } from '../support/eventually';
import { exampleOf } from './examples';
import { MARKER, marked, planting } from './privacy-marker';
import { fieldsOf } from './input-fields';
import { routesWhere, worldForFile } from './world';

const settings = { BUGSNAG_SERVER_KEY: 'a'.repeat(32) };
const bugsnag = bugsnagForFile(settings);

const urls = [];
const answers = [];
const world = worldForFile({
  settings,
  beforeListening: (http) => http.server.on('request', ({ url }) => urls.push(url)),
});
const { server } = world;

const patientTables = ['reported_scan', 'return_reason_text', 'surgery_patient', 'typed_reason'];

async function markedClinic() {
  const clinic = await buildClinic(server, { autoRestock: true });
  for (const role of roles) clinic[role] = planting(clinic[role], role, answers);
  return clinic;
}

async function run(name, clinic) {
  const { input, file } = await exampleOf(name, clinic, world);
  await world.rightCaller(name, clinic).call(name, input, { file, idempotencyKey: randomUUID() });
  if (!isWrite(routes[name]) && routes[name].access.roles?.includes('rep')) await clinic.rep.call(name, input);
}

async function overridePlan(clinic) {
  const { lens, confirmation } = await clinic.prepareImplant({
    plan: await buildProduct(server, { dioptre: '25.00' }),
  });
  const { overridable } = await clinic.nurse.call('checkScan', {
    code: lens.serial,
    surgeryId: confirmation.surgeryId,
  });
  await clinic.nurse.call('confirmImplant', { ...confirmation, overrides: overridable });
}

/** The history of every unit that the clinic has used, as its rep and the supplier read it. */
async function traceUnits({ id, rep }) {
  const units = server.db.selectFrom('stockItem').select('id').where('clientId', '=', id);
  for (const unit of await units.execute()) {
    await rep.send('getUnit', unit);
    await world.administrator.call('traceUnit', unit);
  }
}

/** Every list and export of the supplier's across all clients, in each of its views. */
async function readEverything() {
  for (const [name, route] of routesWhere((route) => isForSupplier(route.access) && !isWrite(route))) {
    const views = fieldsOf(route).flatMap((field) => field.enum?.map((value) => ({ [field.name]: value })) ?? []);
    for (const input of [{}, ...views].filter((each) => route.input.safeParse(each).success)) {
      await world.administrator.call(name, input);
    }
  }
}

/** With a unit about to expire and a fault in the ledger, so that the jobs have something to mail. */
async function runScheduledJobs() {
  const clinic = await markedClinic();
  const { injector } = await clinic.prepareImplant({ lens: { expiry: clinic.today() } });
  await server.db.updateTable('stockItem').set({ status: 'missing' }).where('id', '=', injector.id).execute();
  for (const job of Object.values(scheduledJobs)) await job.run(server.runtime);
}

beforeAll(async () => {
  for (const who of ['administrator', 'erp']) world[who] = planting(world[who], who, answers);
  for (const [name, route] of routesWhere(({ access }) => access !== 'public')) {
    const clinic = await markedClinic();
    await run(name, clinic);
    if (name === 'confirmImplant') await overridePlan(clinic);
    if (route.access.roles && isWrite(route)) await traceUnits(clinic);
  }
  await readEverything();
  await runScheduledJobs();
});

const leaksIn = (things) => things.map((each) => JSON.stringify(each)).filter((text) => marked.test(text));

test('the marker is planted in every kind of typed reason, and staff read it in answers and files', async () => {
  const { rows: kindsLeftOut } = await sql`
    select unnest(enum_range(null::typed_reason_kind))
    except select kind from typed_reason where text ~ ${MARKER}`.execute(server.db);
  const showing = answers.filter(({ text }) => marked.test(text)).map(({ name }) => name);

  expect(kindsLeftOut).toEqual([]);
  expect(showing).toEqual(expect.arrayContaining(['getSurgery', 'getReturn', 'getImplantRecordPdf', 'getPickListPdf']));
});

test('no answer, PDF or export shows it to a rep, an administrator or an API token', () => {
  const outside = answers.filter(({ who }) => ['rep', 'administrator', 'erp'].includes(who));
  expect(outside.filter(({ text }) => marked.test(text)).map(({ who, name }) => `${name} to ${who}`)).toEqual([]);
});

test('it is in no URL, header, file name or log line', () => {
  expect(leaksIn([...urls, ...answers.map(({ headers }) => headers), ...server.logs])).toEqual([]);
});

test('it is stored in the patient tables alone: in no queued job, change log or kept answer, and in no mail', async () => {
  const { rows } = await sql`
    select tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
      and query_to_xml(format('table %I.%I', schemaname, tablename), false, true, '')::text ~* ${MARKER}
    order by tablename`.execute(server.db);
  expect(rows.map(({ name }) => name)).toEqual(patientTables);

  // A mail that had left the queue by then is in the inbox.
  expect(server.inbox.mails).not.toEqual([]);
  expect(leaksIn(server.inbox.mails)).toEqual([]);
});

test.each(patientTables)("%s is closed to the supplier's role and to a rep of every client", async (table) => {
  const { rep } = await buildClinic(server);
  await joinEveryClient(server, rep, 'rep');
  const readAs = (role) => rowsSeenBy(server, role, rep, sql`select from ${sql.table(table)}`);

  expect(await readAs('iol_member')).toEqual([]);
  await expect(readAs('iol_supplier')).rejects.toThrow('permission denied');
});

test("a failure that quotes the patient's row reaches the log and Bugsnag without it", async () => {
  const clinic = await markedClinic();
  await sql`create function planted_fault() returns trigger language plpgsql
    as 'begin raise exception ''planted_fault'' using detail = new::text; end'`.execute(server.db);
  await sql`create trigger fail before insert on surgery_patient for each row execute function planted_fault()`.execute(
    server.db,
  );
  await expect(clinic.schedule()).rejects.toThrow('internal_error');
  await sql`drop function planted_fault cascade`.execute(server.db);

  await eventually(() => bugsnag.reports.length > 0);
  expect(JSON.stringify(server.logs)).toContain('planted_fault');
  expect(leaksIn([...bugsnag.reports, ...server.logs])).toEqual([]);
});
