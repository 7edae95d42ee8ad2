import { runInThisContext } from 'node:vm';
import { writeElementString } from '@iol/domain';
import { readSheet } from 'read-excel-file/node';
import { openPool } from '../../server/src/db/pool';
import { buildAdministrator, buildClinic } from '../support/clinic';
import { implantedNote, invoiceOf, publish } from '../support/invoices';
import { serverForFile } from '../support/server';

const server = serverForFile();

// Jest hands each test a copy of the environment, and only the real one moves the process's zone.
const { env } = runInThisContext('process');
const ownZone = env.TZ ?? Intl.DateTimeFormat().resolvedOptions().timeZone;

beforeAll(async () => {
  env.TZ = 'America/Santiago';
  const { DATABASE_URL } = server.environment;
  const pool = openPool(DATABASE_URL, {});
  const { name } = (await pool.query('select quote_ident(current_database()) as name')).rows[0];
  await pool.query(`alter database ${name} set timezone = 'Pacific/Kiritimati'`);
  await pool.query(`alter database ${name} set datestyle = 'SQL, DMY'`);
  await pool.end();
});
afterAll(() => (env.TZ = ownZone));

const minutesFrom = (instant, minutes) => new Date(Date.parse(instant) + minutes * 60_000).toISOString();

test('the server runs far from its clinics', () => {
  expect(new Date('2027-01-01T12:00Z').getHours()).toBe(9);
});

// The last column is the instant at which the first day ends there.
describe.each([
  ['Europe/Madrid', 'New Year', '2030-12-31', '2031-01-01', '2030-12-31T23:00Z'],
  ['Atlantic/Canary', 'New Year', '2030-12-31', '2031-01-01', '2031-01-01T00:00Z'],
  ['Atlantic/Azores', 'New Year', '2030-12-31', '2031-01-01', '2031-01-01T01:00Z'],
  ['Europe/Madrid', 'the end of a day of 23 hours', '2030-03-31', '2030-04-01', '2030-03-31T22:00Z'],
  ['Atlantic/Canary', 'the end of a day of 23 hours', '2030-03-31', '2030-04-01', '2030-03-31T23:00Z'],
  ['Atlantic/Azores', 'a skipped midnight', '2030-03-30', '2030-03-31', '2030-03-31T01:00Z'],
  ['Europe/Madrid', 'the end of a day of 25 hours', '2030-10-27', '2030-10-28', '2030-10-27T23:00Z'],
  ['Atlantic/Canary', 'the end of a day of 25 hours', '2030-10-27', '2030-10-28', '2030-10-28T00:00Z'],
  ['Atlantic/Azores', 'a repeated midnight', '2030-10-26', '2030-10-27', '2030-10-27T00:00Z'],
])('in %s, at %s', (timeZone, _, day, nextDay, midnight) => {
  const [before, after] = [minutesFrom(midnight, -5), minutesFrom(midnight, 0)];
  const days = [day, nextDay];
  let clinic;

  beforeEach(async () => {
    server.clock.set(before);
    clinic = await buildClinic(server, { timeZone });
  });

  async function onBothSides(act) {
    const first = await act();
    server.clock.set(after);
    return [first, await act()];
  }

  async function idsByDay(name) {
    const lists = await Promise.all(days.map((each) => clinic.nurse.call(name, { from: each, to: each })));
    return lists.map(({ items }) => items.map(({ id }) => id));
  }

  test('a lens serves to the end of its expiry day', async () => {
    const code = writeElementString(await clinic.stock(clinic.lensProduct, { expiry: day }));
    const { id: surgeryId } = await clinic.schedule();
    const checks = await onBothSides(() => clinic.nurse.call('checkScan', { code, surgeryId }));
    expect(checks).toMatchObject([{ reason: null, item: { expiry: day } }, { reason: 'expired' }]);
  });

  test('a surgery and its order fall on the local day', async () => {
    const late = await clinic.schedule({ startsAt: before, plan: clinic.lensProduct });
    const early = await clinic.schedule({ startsAt: after, plan: clinic.lensProduct });

    expect(await idsByDay('listSurgeries')).toEqual([[late.id], [early.id]]);
    expect(await clinic.nurse.call('getSurgery', { id: early.id })).toMatchObject({ startsAt: after });
    expect((await clinic.orders()).map(({ deliveryDate }) => deliveryDate)).toEqual(days);
  });

  test('an implant enters the register, and its export, on the local day', async () => {
    const notes = await onBothSides(() => implantedNote(clinic));
    expect(await idsByDay('searchRegister')).toEqual(notes.map(({ implantId }) => [implantId]));

    // A workbook's times have no zone, and are read back as UTC.
    const [, ...rows] = await readSheet(await clinic.nurse.call('exportRegisterXlsx'));
    expect(rows.map(([at]) => at.toISOString().slice(0, 10)).sort()).toEqual(days);
  });

  test('an invoice is overdue once its due day ends, for the clinic and the supplier alike', async () => {
    const administrator = await buildAdministrator(server);
    const [{ id }] = await publish(server, [invoiceOf(clinic, { dueAt: day })]);
    const read = () =>
      Promise.all([clinic.manager.call('getInvoice', { id }), administrator.call('getIssuedInvoice', { id })]);
    const statuses = (await onBothSides(read)).flat().map(({ status }) => status);
    expect(statuses).toEqual(['open', 'open', 'overdue', 'overdue']);
  });
});

test("note numbers start again at the supplier's New Year, while the Azores are still in December", async () => {
  server.clock.set('2040-12-31T22:55Z');
  const clinic = await buildClinic(server, { timeZone: 'Atlantic/Azores' });
  await implantedNote(clinic);
  server.clock.set('2040-12-31T23:00Z');
  await implantedNote(clinic);

  const { items } = await clinic.manager.call('listDeliveryNotes', { month: '2040-12-01' });
  expect(items.map(({ number }) => number)).toEqual(['DN-2041-00001', 'DN-2040-00001']);
});
