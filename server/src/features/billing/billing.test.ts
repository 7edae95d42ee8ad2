import { plusDays } from '@iol/domain';
import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { pdfOf } from '../../../../test/support/invoice-files';
import { implantedNote, invoiceOf, publish } from '../../../../test/support/invoices';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();
let supplier, clinic, note;
beforeEach(async () => {
  [supplier, clinic] = [await buildAdministrator(server), await buildClinic(server)];
  note = await implantedNote(clinic);
});

const issue = (fields) => supplier.call('publishInvoice', invoiceOf(clinic, fields));
const linking = ({ id }, { number } = note) => ({ id, line: 0, deliveryNotes: [number.toLowerCase()] });
const notesIn = async (state) => (await supplier.call('listBillingNotes', { clientId: clinic.id, state })).items;

test('a note goes from waiting to invoiced, and once void waits for its credit', async () => {
  const before = await supplier.call('countNotesToBill');
  expect(await notesIn('uninvoiced')).toMatchObject([{ id: note.id, invoice: null, lines: { length: 2 } }]);

  const invoice = await issue({ notes: [note] });
  expect(await notesIn('invoiced')).toMatchObject([{ invoice }]);

  await server.db.updateTable('deliveryNote').set({ voidedAt: 'now' }).where('id', '=', note.id).execute();
  expect(await notesIn()).toMatchObject([{ state: 'awaiting_credit', invoice }]);
  expect(await supplier.call('countNotesToBill')).toEqual({ uninvoiced: before.uninvoiced - 1, awaitingCredit: 1 });

  await supplier.call('linkNotes', linking(await issue({ type: 'credit' })));
  expect(await notesIn()).toMatchObject([{ state: 'void', invoice: null }]);
});

test('a note is found by its number, whole or cut short, and by part of its purchase order', async () => {
  await clinic.manager.call('setPurchaseOrder', { noteIds: [note.id], purchaseOrder: 'Quirófano/77_A' });
  const finds = async (search) =>
    (await supplier.call('listBillingNotes', { clientId: clinic.id, search })).items.length;
  const [, year, sequence] = note.number.split('-');

  for (const search of [
    note.number.toLowerCase(),
    `DN-${year}`,
    `${year}-${sequence}`,
    `${Number(sequence)}`,
    'ofano/77_',
  ])
    expect([search, await finds(search)]).toEqual([search, 1]);
  for (const search of ['DN-1999', '99999', '7_7', '%', '\\'])
    expect([search, await finds(search)]).toEqual([search, 0]);
});

test('of simultaneous links one wins, and unlinking frees the note', async () => {
  const invoices = [await issue(), await issue(), await issue()];

  const refusals = await Promise.all(invoices.map((invoice) => supplier.refusal('linkNotes', linking(invoice))));
  expect(refusals.filter(Boolean)).toEqual(['invoice_refused', 'invoice_refused']);

  await supplier.call('unlinkNote', { ...invoices[refusals.indexOf(undefined)], number: note.number });
  expect(await notesIn('uninvoiced')).toHaveLength(1);
});

test("neither another client's note nor a missing line can be linked", async () => {
  const [invoice, foreign] = [await issue(), await implantedNote(await buildClinic(server))];

  expect(await supplier.refusal('linkNotes', linking(invoice, foreign))).toBe('invoice_refused');
  expect(await supplier.refusal('linkNotes', { ...linking(invoice), line: 1 })).toBe('not_found');
});

test("a link made by hand survives the ERP's next version", async () => {
  await supplier.call('linkNotes', linking(await issue({ number: 'F-1' })));

  await publish(server, [invoiceOf(clinic, { number: 'F-1', notes: [await implantedNote(clinic)] })]);

  expect(await notesIn('invoiced')).toHaveLength(2);
});

test('a number in use is refused, and its invoice stays', async () => {
  const invoice = await issue({ number: 'F-1' });

  expect(await supplier.refusal('publishInvoice', invoiceOf(clinic, { number: 'F-1', total: '5' }))).toBe(
    'invoice_exists',
  );
  expect(await supplier.call('getIssuedInvoice', invoice)).toMatchObject({ total: '110.00', clientName: clinic.name });
});

test('withdrawing frees the notes, unless one would then be billed twice', async () => {
  await issue({ number: 'F-1', notes: [note] });
  const credit = await issue({ type: 'credit', corrects: 'F-1' });
  const again = await issue({ notes: [note] });

  expect(await supplier.refusal('withdrawInvoice', credit)).toBe('invoice_refused');
  await supplier.call('withdrawInvoice', again);

  expect(await clinic.manager.refusal('getInvoice', again)).toBe('not_found');
  expect(await notesIn('uninvoiced')).toHaveLength(1);
});

test('a payment undone leaves the invoice overdue by its date', async () => {
  const invoice = await issue({ dueAt: plusDays(clinic.today(), -1) });
  const listed = async (status) => (await supplier.call('listIssuedInvoices', { clientId: clinic.id, status })).items;

  await supplier.call('markInvoicePaid', invoice);
  expect([await listed('paid'), await listed('overdue')]).toMatchObject([[invoice], []]);
  await supplier.call('markInvoiceUnpaid', invoice);
  expect(await listed('overdue')).toMatchObject([invoice]);
});

test('only a whole PDF is attached, and the clinic gets those bytes', async () => {
  const invoice = await issue();

  for (const file of [Buffer.from('<html>%PDF-1.4 %%EOF'), pdfOf().subarray(0, 12)]) {
    expect(await supplier.refusal('attachInvoicePdf', invoice, { file })).toBe('not_a_pdf');
  }
  await supplier.call('attachInvoicePdf', invoice, { file: pdfOf() });

  expect(await clinic.manager.call('getInvoicePdf', invoice)).toEqual(pdfOf());
});

test('pages miss no invoice when clients share a number and a date', async () => {
  const clinics = [clinic, await buildClinic(server), await buildClinic(server)];
  const numbers = Array.from({ length: 20 }, (_, index) => `PAGE-${index}`);
  await publish(
    server,
    clinics.flatMap((each) => numbers.map((number) => invoiceOf(each, { number }))),
  );

  const first = await supplier.call('listIssuedInvoices', { number: 'page' });
  const second = await supplier.call('listIssuedInvoices', { number: 'page', after: first.next });

  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(60);
  expect(second).toMatchObject({ items: { length: 10 }, next: null });
});
