import { instantAt, plusDays } from '@iol/domain';
import { buildClinic } from '../../../../test/support/clinic';
import { invoiceOf, publish } from '../../../../test/support/invoices';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();
let clinic;
beforeEach(async () => (clinic = await buildClinic(server, { timeZone: 'Atlantic/Azores' })));

const given = (...invoices) =>
  publish(
    server,
    invoices.map((fields) => invoiceOf(clinic, fields)),
  );
const list = (filter) => clinic.manager.call('listInvoices', filter);
const numbers = async (filter) => (await list(filter)).items.map(({ number }) => number);

test.each([
  [{ from: '2024-01-01', to: '2026-07-01' }, 'El periodo no puede superar los 24 meses'],
  [{ from: '2026-01-02', to: '2026-01-01' }, 'La fecha inicial no puede ser posterior a la final'],
  [{ from: '2026-01-02' }, 'Indique las dos fechas'],
  [{ from: '2026-02-30', to: '2026-03-01' }, 'Este valor no es válido'],
])('refuses the range %j', async (range, message) => {
  expect((await clinic.manager.send('listInvoices', range)).body).toMatchObject({ status: 400, errors: [{ message }] });
});

test('filters by date, status, type and part of the number', async () => {
  const old = plusDays(clinic.today(), -91);
  await given({ number: 'A_1', status: 'paid' }, { number: 'AB1', type: 'credit' }, { number: 'C', issuedAt: old });

  expect((await numbers()).sort()).toEqual(['AB1', 'A_1']);
  expect(await numbers({ from: old, to: old })).toEqual(['C']);
  expect(await numbers({ status: 'paid' })).toEqual(['A_1']);
  expect(await numbers({ type: 'credit' })).toEqual(['AB1']);
  expect(await numbers({ number: 'a_' })).toEqual(['A_1']);
});

test('pages hold each invoice once, and the sums cover them all, per currency', async () => {
  await given(...Array(60).fill({ total: '0.10' }), { type: 'credit', total: '1.01' }, { currency: 'NOK' });
  const first = await list();
  const second = await list({ after: first.next });

  expect(first.sums).toEqual([
    { currency: 'EUR', total: '4.99' },
    { currency: 'NOK', total: '110.00' },
  ]);
  expect(second).toMatchObject({ next: null, count: 62, sums: first.sums });
  expect(second.items).toHaveLength(12);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(62);
});

test("an open invoice falls overdue at the client's midnight; a paid, replaced or credit one never does", async () => {
  const dueAt = plusDays(clinic.today(), 1);
  await given(
    { number: 'due', dueAt },
    { number: 'stated', status: 'overdue' },
    { number: 'replaced', dueAt },
    { dueAt, status: 'paid', replaces: 'replaced' },
    { dueAt, type: 'credit' },
  );

  server.clock.advance((instantAt(dueAt, '23:30', clinic.timeZone) - server.clock.now()) / 60_000);
  expect(await clinic.manager.call('countUnpaidInvoices')).toEqual({ open: 1, overdue: 1 });
  server.clock.advance(60);
  expect(await numbers({ status: 'overdue' })).toEqual(['stated', 'due']);
});

test('dates left empty in the address mean the recent invoices', async () => {
  await given({ number: 'F1' });
  const headers = { Authorization: `Bearer ${clinic.manager.accessToken}`, 'X-Client-Id': clinic.id };

  const response = await fetch(`${server.url}/api/invoices?from=&to=`, { headers });

  expect(await response.json()).toMatchObject({ count: 1 });
});

test('an invoice that was credited in full does not fall overdue', async () => {
  const late = { issuedAt: plusDays(clinic.today(), -9), dueAt: plusDays(clinic.today(), -2), total: '100' };
  await given({ ...late, number: 'WHOLE' }, { ...late, number: 'PART' });
  await given({ type: 'credit', corrects: 'WHOLE', total: '100' }, { type: 'credit', corrects: 'PART', total: '40' });

  expect(await numbers({ status: 'overdue' })).toEqual(['PART']);
});
