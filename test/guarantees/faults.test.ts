import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';
import { startRelay } from '../stand-ins/relay';
import { findingsOf } from '../support/audit';
import { builtServerForFile } from '../support/built-server';
import { buildClinic } from '../support/clinic';
import { eventually } from '../support/eventually';
import { usagesOf } from '../support/implants';
import { countWaiting, whileLocked } from '../support/locks';
import { takeMail } from '../support/mail';
import { orderLens } from '../support/shipments';

const ROUNDS = Number(process.env.FAULT_ROUNDS ?? 1);
const server = builtServerForFile();
const run = (statement) => statement.execute(server.db);
const health = async () => (await fetch(`${server.url}/api/health`)).status;
let database, mail, throughRelays, program, clinic;

beforeAll(async () => {
  const { host, port, user, password, database: name } = new pg.Client(server.environment.DATABASE_URL);
  database = await startRelay(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
  mail = await startRelay({ host: '127.0.0.1', port: new URL(server.inbox.url).port });
  const account = new URLSearchParams({ user, password: password ?? '', application_name: 'victim' });
  throughRelays = { DATABASE_URL: `postgres://${database.host}/${name}?${account}`, SMTP_URL: `smtp://${mail.host}` };
  program = await server.start(throughRelays);
});
afterAll(() => [database, mail].forEach((relay) => relay.close()));
afterEach(() => [database, mail].forEach((relay) => relay.mend()));
beforeEach(async () => (clinic = await buildClinic(server)));

const kill = () => program.stop('SIGKILL');
const restart = async () => (program = await server.start(throughRelays));
const endSessions = () =>
  run(sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'victim'`);

async function reconnect() {
  database.mend();
  await eventually(async () => (await health()) === 200);
}

async function traceOf({ surgery, lens, injector }) {
  const { status } = await clinic.nurse.call('getSurgery', { id: surgery.id });
  const notes = (await usagesOf(clinic, surgery)).implants.map(({ note }) => note?.id);
  return [status, await clinic.statusOf(lens), await clinic.statusOf(injector), ...notes];
}
const untouched = ['scheduled', 'in_stock', 'in_stock'];
const whole = (noteId) => ['done', 'implanted', 'implanted', noteId];

describe.each([
  ['the server is killed', kill, restart],
  ['the network to the database is cut', () => database.cut(), reconnect],
  ['the database ends its connections', endSessions, reconnect],
])('when %s amid confirmations', (_, strike, recover) => {
  test.each([...Array(ROUNDS).keys()])('each is whole or absent, and a repeat books it once (%i)', async (round) => {
    const prepare = async (restock) => ({
      ...(await clinic.prepareImplant({ plan: undefined })),
      restock,
      idempotencyKey: randomUUID(),
    });
    const [halfWay, ...running] = await Promise.all([true, false, false, false, false, false].map(prepare));
    const confirm = ({ confirmation, restock, idempotencyKey }) =>
      clinic.nurse.send('confirmImplant', { ...confirmation, restock }, { idempotencyKey });
    const attempt = async (implant) => (implant.reply = await confirm(implant).catch(() => null));

    // One has written its implant and waits to order the restock. The strike finds the others wherever they are.
    await whileLocked(server, sql`lock table lens_order in share mode`, async () => {
      const stuck = attempt(halfWay);
      await eventually(() => countWaiting(server));
      let toAnswer = 1 + (round % (running.length - 1));
      await Promise.all([stuck, ...running.map((each) => attempt(each).then(() => --toAnswer === 0 && strike()))]);
    });
    await recover();

    expect(await traceOf(halfWay)).toEqual(untouched);
    expect(await findingsOf(server)).toEqual([]);
    for (const { reply, ...implant } of [halfWay, ...running]) {
      const left = await traceOf(implant);
      const { body } = await confirm(implant);
      const booked = whole(body.deliveryNoteId);
      expect([undefined, 200, 503]).toContain(reply?.status);
      if (reply?.status === 200) expect([reply.body, left]).toEqual([body, booked]);
      else expect([untouched, booked]).toContainEqual(left);
      expect(await traceOf(implant)).toEqual(booked);
    }
    expect(await findingsOf(server)).toEqual([]);
  });
});

describe('the job queue', () => {
  const queued = async () => (await run(sql`select * from graphile_worker.jobs`)).rows;
  const drained = () => eventually(async () => (await queued()).length === 0);
  const minutesPass = () =>
    run(sql`update graphile_worker._private_jobs
      set locked_at = locked_at - interval '3 minutes', run_at = run_at - interval '3 minutes'`);
  const whileMailing = (strike) => Promise.all([mail.nextConnection().then(strike), orderLens(clinic)]);
  beforeEach(() => run(sql`delete from graphile_worker._private_jobs`));

  test('sends what was written while the mail server was away', async () => {
    mail.cut();
    await orderLens(clinic);
    await eventually(async () => (await queued()).some(({ lastError }) => lastError));
    mail.mend();
    await minutesPass();

    expect((await takeMail(server, clinic.specialistEmail)).text).toContain(clinic.lensProduct.model);
    await drained();
  });

  test('works again after losing the database in the middle of a mail', async () => {
    await whileMailing(() => database.cut());
    await takeMail(server, clinic.specialistEmail);
    const written = program.output.length;
    await eventually(() => program.output.includes('the job queue cannot start', written) || 'code' in program);
    expect(await health()).toBe(503);
    await reconnect();

    const other = await buildClinic(server);
    await orderLens(other);
    expect((await takeMail(server, other.specialistEmail)).text).toContain(other.lensProduct.model);
  });

  test('takes up the mail that a killed server was sending, and the daily audit that it missed', async () => {
    await whileMailing(kill);
    expect(await queued()).toMatchObject([{ lockedBy: expect.any(String) }]);
    await minutesPass();
    await run(sql`update graphile_worker._private_known_crontabs
      set known_since = now() - interval '2 days', last_execution = null`);
    await restart();

    expect((await takeMail(server, clinic.specialistEmail, /Modelo/)).text).toContain(clinic.lensProduct.model);
    await eventually(() => program.output.includes('the audit found nothing'));
  });
});
