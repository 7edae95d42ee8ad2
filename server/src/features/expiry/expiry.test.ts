import { plusDays } from '@iol/domain';
import { sql } from 'kysely';
import { buildClinic } from '../../../../test/support/clinic';
import { eventually } from '../../../../test/support/eventually';
import { serverForFile } from '../../../../test/support/server';
import { addMember, stockMany } from '../../../../test/support/shelf';
import { mailExpiring } from './mail-expiring';

const server = serverForFile();

const expiringIn = (clinic, days) => clinic.stock(clinic.lensProduct, { expiry: plusDays(clinic.today(), days) });

test('each window ends on its last day, and lists what it counts', async () => {
  const clinic = await buildClinic(server);
  for (const days of [-1, 0, 30, 31, 90, 91, 180, 181]) await expiringIn(clinic, days);
  const counts = await clinic.nurse.call('countExpiring');

  for (const [window, units] of Object.entries({ expired: 1, within30: 2, within90: 4, within180: 6 })) {
    expect(counts[window]).toEqual({ units, returnable: units });
    expect((await clinic.nurse.call('listExpiring', { window })).items).toHaveLength(units);
  }
});

test("returning a window leaves a surgery's lens, and refuses a number that the user did not see", async () => {
  const clinic = await buildClinic(server);
  const held = await expiringIn(clinic, 5);
  await clinic.nurse.call('takeFromShelf', { surgeryId: (await clinic.schedule()).id, productId: held.productId });
  const others = [await expiringIn(clinic, 20), await expiringIn(clinic, 40), await expiringIn(clinic, -1)];

  expect((await clinic.rep.call('countExpiring')).within30).toEqual({ units: 2, returnable: 1 });
  expect(await clinic.rep.refusal('returnExpiring', { window: 'within30', units: 2 })).toBe('expiry_list_changed');
  await clinic.rep.call('returnExpiring', { window: 'within30', units: 1 });

  const statuses = await Promise.all([held, ...others].map(clinic.statusOf));
  expect(statuses).toEqual(['reserved', 'pending_return', 'in_stock', 'in_stock']);
});

test('two people who return 1,200 expired units at once make one return', async () => {
  const clinic = await buildClinic(server);
  await stockMany(server, clinic, clinic.lensProduct, 1200, (n) => ({ serial: `E${n}`, expiry: '2020-01-31' }));

  const input = { window: 'expired', units: 1200 };
  const refusals = await Promise.all([clinic.nurse, clinic.rep].map((each) => each.refusal('returnExpiring', input)));

  expect(refusals.sort()).toEqual(['expiry_list_changed', undefined]);
  const { items } = await clinic.nurse.call('listReturns');
  expect(items.map(({ lines }) => lines.filter(({ reason }) => reason === 'expired').length)).toEqual([1200]);
});

test('the weekly mail goes once to each manager and rep who wants it and has something to read', async () => {
  const [north, south, quiet, closed] = await Promise.all(
    [{}, {}, {}, { modules: ['returns'] }].map((fields) => buildClinic(server, fields)),
  );
  await Promise.all([expiringIn(north, -3), expiringIn(south, 100), expiringIn(quiet, 300), expiringIn(closed, -3)]);
  for (const clinic of [south, quiet, closed]) await addMember(server, clinic, north.rep, 'rep');
  await south.manager.call('updateMe', { expiryMail: false });
  await south.rep.call('updateMe', { locale: 'pt' });

  await mailExpiring.run(server.runtime);
  await eventually(async () => (await sql`select from graphile_worker.jobs`.execute(server.db)).rows.length === 0);

  const mailsTo = ({ email }) => server.inbox.mails.filter(({ to }) => to === email).map(({ text }) => text);
  const [text, ...more] = mailsTo(north.rep);
  expect(more).toEqual([]);
  expect(text).toContain(`${north.name}\n- Caducadas: 1 unidad`);
  expect(text.match(/Clínica \d+/g).sort()).toEqual([north.name, south.name]);
  expect(mailsTo(north.manager)[0]).not.toContain(south.name);
  expect(mailsTo(south.rep)[0]).toContain('Expiram em 180 dias: 1 unidade');
  expect([north.nurse, north.surgeon, south.manager, quiet.manager, closed.manager].flatMap(mailsTo)).toEqual([]);
});
