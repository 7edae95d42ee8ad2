import { randomUUID } from 'node:crypto';
import { numberWithYear, plusDays, plusMonths } from '@iol/domain';
import { buildClinic } from '../../../../test/support/clinic';
import { implantedNote, invoiceOf, lineOf, publish, tryToPublish } from '../../../../test/support/invoices';
import { serverForFile } from '../../../../test/support/server';
import { asSupplier } from '../../jobs/as-supplier';
import { raiseDeliveryNote } from '../delivery-notes';

const server = serverForFile();
let clinic, note;
beforeEach(async () => {
  clinic = await buildClinic(server);
  note = await implantedNote(clinic);
});

const billing = (fields) => invoiceOf(clinic, { notes: [note], ...fields });
const changes = async (...invoices) => (await publish(server, invoices)).map(({ change }) => change);
const reasons = async (...invoices) => (await tryToPublish(server, invoices)).refusals?.map(({ reason }) => reason);

const billedUnits = () =>
  server.db
    .selectFrom('billedUnit')
    .innerJoin('invoice', 'invoice.id', 'invoiceId')
    .select(['number', 'position'])
    .where('invoice.clientId', '=', clinic.id)
    .orderBy('position')
    .execute();
const liveInvoices = async () => [...new Set((await billedUnits()).map(({ number }) => number))];

async function voidAndRaiseAgain() {
  await server.db.updateTable('deliveryNote').set({ voidedAt: 'now' }).where('id', '=', note.id).execute();
  await server.db.updateTable('deliveryNoteLine').set({ live: false }).where('deliveryNoteId', '=', note.id).execute();
  const again = { clientId: clinic.id, implantId: null, units: [{ id: note.lines[0].stockItemId }] };
  const id = await asSupplier(server.runtime, (scope) => raiseDeliveryNote(scope, again));
  return clinic.nurse.call('getDeliveryNote', { id });
}

test('says created, unchanged or updated, however the decimals are written', async () => {
  const invoice = billing();

  expect(await changes(invoice)).toEqual(['created']);
  expect(await changes({ ...invoice, total: '110' }, invoiceOf(clinic))).toEqual(['unchanged', 'created']);
  expect(await changes({ ...invoice, status: 'paid' })).toEqual(['updated']);
  expect(await liveInvoices()).toEqual([invoice.number]);
});

test('a payment and a PDF survive the same file, and a change that states no status', async () => {
  const invoice = invoiceOf(clinic, { status: 'open' });
  const [{ id }] = await publish(server, [invoice]);
  await server.db.updateTable('invoice').set({ status: 'paid', pdfKey: 'key' }).where('id', '=', id).execute();

  await publish(server, [invoice]);
  await publish(server, [{ ...invoice, status: null, dueAt: clinic.today() }]);

  expect(await clinic.manager.call('getInvoice', { id })).toMatchObject({ status: 'paid', hasOriginalPdf: true });
});

test('a credit note is negative, whichever way it was written', async () => {
  const figures = (sign) => ({
    type: 'credit',
    number: 'R-1',
    total: `${sign}110`,
    taxes: [{ name: 'IVA', rate: '10', base: `${sign}100`, amount: `${sign}10` }],
    lines: [lineOf({ qty: `${sign}1`, amount: `${sign}100` })],
  });
  const [{ id }] = await publish(server, [invoiceOf(clinic, figures(''))]);

  expect(await clinic.manager.call('getInvoice', { id })).toMatchObject({ ...figures('-'), total: '-110.00' });
  expect(await changes(invoiceOf(clinic, figures('-')))).toEqual(['unchanged']);
});

test('each refusal names its invoice and line, and nothing is stored', async () => {
  const foreign = await implantedNote(await buildClinic(server));
  const good = invoiceOf(clinic);
  const { refusals } = await tryToPublish(server, [
    good,
    billing({ notes: [note, foreign] }),
    good,
    invoiceOf(clinic, { clientId: randomUUID() }),
  ]);

  expect(refusals).toMatchObject([
    { index: 1, line: 1, message: `Este cliente no tiene el albarán ${foreign.number}` },
    { index: 2, reason: 'repeated_number' },
    { index: 3, reason: 'unknown_client' },
  ]);
  expect((await clinic.manager.call('listInvoices')).items).toEqual([]);
});

test('a number used again in a new year is another invoice, and a credit takes the latest before it', async () => {
  const dated = (months, fields) => ({ number: '17', issuedAt: plusMonths(clinic.today(), months), ...fields });
  const [old, recent] = [billing(dated(-12)), invoiceOf(clinic, dated(0))];
  const credit = (months, total) =>
    invoiceOf(clinic, dated(months, { number: `R${months}`, type: 'credit', corrects: '17', total }));
  const [first, second] = await publish(server, [old, recent]);
  await publish(server, [credit(-1, '10'), credit(0, '110')]);

  expect(await changes(recent, old, credit(-1, '10'))).toEqual(Array(3).fill('unchanged'));
  expect(await clinic.manager.call('getInvoice', { id: first.id })).toMatchObject({
    number: '17',
    related: [{ number: 'R-1' }],
  });
  expect(await clinic.manager.call('getInvoice', { id: second.id })).toMatchObject({
    number: '17',
    related: [{ number: 'R0' }],
  });
  expect(await liveInvoices()).toEqual(['17']);
  await publish(server, [invoiceOf(clinic, { type: 'credit', corrects: numberWithYear(old) })]);
  expect(await liveInvoices()).toEqual([]);
});

test("a credit that arrives ahead of its invoice leaves last year's namesake once that comes", async () => {
  const credit = invoiceOf(clinic, { type: 'credit', corrects: '17' });
  await publish(server, [billing({ number: '17', issuedAt: plusMonths(clinic.today(), -12) })]);
  await publish(server, [credit]);

  const [{ id }] = await publish(server, [invoiceOf(clinic, { number: '17' })]);

  expect(await clinic.manager.call('getInvoice', { id })).toMatchObject({ related: [{ number: credit.number }] });
  expect(await reasons(billing())).toEqual(['note_already_billed']);
  expect(await changes(credit)).toEqual(['unchanged']);
});

test('a credit of an invoice never published does not cancel a later one with that number', async () => {
  await publish(server, [
    invoiceOf(clinic, { type: 'credit', corrects: '17', issuedAt: plusMonths(clinic.today(), -6) }),
  ]);
  await publish(server, [billing({ number: '17' })]);

  expect(await reasons(billing())).toEqual(['note_already_billed']);
});

test('a version that names no note keeps the links, and one that names others replaces them', async () => {
  const [invoice] = await publish(server, [billing()]);

  await publish(server, [invoiceOf(clinic, { number: invoice.number, status: 'paid' })]);
  expect(await reasons(billing())).toEqual(['note_already_billed']);
  await publish(server, [billing({ number: invoice.number, notes: [await implantedNote(clinic)] })]);
  expect(await reasons(billing())).toBeUndefined();
});

test('a number used again for a credit note overwrites nothing', async () => {
  const [invoice] = await publish(server, [invoiceOf(clinic)]);

  expect(await reasons({ ...invoice, type: 'credit' })).toEqual(['number_taken']);
});

test('lens and injector may have a line each, and a discount, but no third charge', async () => {
  const line = (unitPrice) => lineOf({ unitPrice, deliveryNotes: [note.number] });

  expect(await reasons(billing({ lines: ['100', '20', '100'].map(line) }))).toEqual(['more_lines_than_units']);
  await publish(server, [billing({ lines: ['100', '-5', '20'].map(line) })]);
  expect(await billedUnits()).toMatchObject([{ position: 0 }, { position: 2 }]);
});

test('a note is billed once: in one file, in two, or at the same moment', async () => {
  expect(await reasons(billing(), billing())).toEqual(['note_already_billed']);

  const outcomes = await Promise.all([1, 2, 3, 4].map(() => reasons(billing())));
  expect(outcomes.filter(Boolean)).toEqual(Array(3).fill(['note_already_billed']));
});

test.each([
  ['a credit that names the note', () => billing({ type: 'credit' })],
  ['a credit of the whole invoice', ({ number }) => invoiceOf(clinic, { type: 'credit', corrects: number })],
  ['a replacing invoice without the note', ({ number }) => invoiceOf(clinic, { replaces: number })],
])('%s frees it, for good', async (_, undo) => {
  const [first, second] = [billing(), billing()];
  const undoing = undo(first);
  for (const invoice of [first, undoing]) await publish(server, [invoice]);
  expect(await liveInvoices()).toEqual([]);

  await publish(server, [second]);
  await publish(
    server,
    [first, undoing].map((invoice) => ({ ...invoice, status: 'paid' })),
  );

  expect(await liveInvoices()).toEqual([second.number]);
  expect(await reasons(billing())).toEqual(['note_already_billed']);
  const notes = [await implantedNote(clinic)];
  expect(await reasons(invoiceOf(clinic, { number: undoing.number, type: undoing.type, notes }))).toEqual([
    'revives_charge',
  ]);
});

test('a part credit that names no note, or a credit older than the invoice, frees nothing', async () => {
  const invoice = billing();
  const part = invoiceOf(clinic, { type: 'credit', total: '10', corrects: invoice.number });
  await publish(server, [invoice, part, billing({ type: 'credit', issuedAt: plusDays(clinic.today(), -1) })]);

  expect(await liveInvoices()).toEqual([invoice.number]);
});

test.each([[[0, 1, 2]], [[2, 1, 0]], [[1, 0, 2]]])(
  'only the last replacement counts, arriving as %j',
  async (order) => {
    const chain = [
      billing({ number: 'A' }),
      billing({ number: 'B', replaces: 'A' }),
      billing({ number: 'C', replaces: 'B', total: '99' }),
    ];
    for (const index of order) await publish(server, [chain[index]]);

    expect(await liveInvoices()).toEqual(['C']);
    expect((await clinic.manager.call('listInvoices')).sums).toEqual([{ currency: 'EUR', total: '99.00' }]);
    expect(await reasons({ ...chain[0], replaces: 'C' })).toEqual(['replaces_itself']);
  },
);

test('a unit whose invoiced note was voided is not billed again until it is credited', async () => {
  const [first] = await publish(server, [billing()]);
  const second = billing({ notes: [await voidAndRaiseAgain()] });

  expect(await reasons(second)).toEqual(['unit_already_billed']);
  expect(await changes({ ...first, status: 'paid' })).toEqual(['updated']);
  await publish(server, [second, billing({ type: 'credit' })]);
  expect(await liveInvoices()).toEqual([second.number]);
});

test('a void note cannot be billed', async () => {
  await voidAndRaiseAgain();

  expect(await reasons(billing())).toEqual(['note_void']);
});

test('the database itself refuses a second live line for a unit', async () => {
  await publish(server, [billing()]);
  const { id } = await voidAndRaiseAgain();
  const line = await server.db
    .selectFrom('deliveryNoteLine')
    .selectAll()
    .where('deliveryNoteId', '=', id)
    .executeTakeFirst();
  const billed = await server.db
    .selectFrom('billedUnit')
    .selectAll()
    .where('stockItemId', '=', line.stockItemId)
    .executeTakeFirst();
  const insert = (row) => server.db.insertInto('billedUnit').values(row).execute();

  await expect(insert(billed)).rejects.toThrow('one_live_invoice_line_a_note_line');
  await expect(insert({ ...billed, noteLineId: line.id })).rejects.toThrow('one_live_invoice_line_a_unit');
});

test('stores more values at once than a statement takes parameters', async () => {
  const invoice = invoiceOf(clinic);
  await publish(
    server,
    Array.from({ length: 5000 }, (_, index) => ({ ...invoice, number: `M-${index}` })),
  );

  expect(await clinic.manager.call('listInvoices')).toMatchObject({ count: 5000, sums: [{ total: '550000.00' }] });
});
