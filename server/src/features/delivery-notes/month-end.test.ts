import { sql } from 'kysely';
import { buildAdministrator, buildClinic, buildUser } from '../../../../test/support/clinic';
import { implantedNote, invoiceOf, publish } from '../../../../test/support/invoices';
import { lostUnit } from '../../../../test/support/losses';
import { pdfText } from '../../../../test/support/pdf';
import { registerImplant, voidEntry } from '../../../../test/support/register';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();
let clinic, administrator;
beforeAll(async () => (administrator = await buildAdministrator(server)));
beforeEach(async () => (clinic = await buildClinic(server)));

const list = (filter) => clinic.manager.call('listDeliveryNotes', { month: clinic.today(), ...filter });
const idsOf = (notes) => notes.map(({ id }) => id);
const putOrder = (notes, purchaseOrder) =>
  clinic.manager.refusal('setPurchaseOrder', { noteIds: idsOf(notes), purchaseOrder });

async function voidNote() {
  const implant = await registerImplant(clinic);
  await voidEntry(clinic, implant);
  return implant.note;
}

test('the month lists invoiced, void and loss notes, and knows which still lack a purchase order', async () => {
  const [invoiced, voided] = [await implantedNote(clinic), await voidNote()];
  await publish(server, [invoiceOf(clinic, { notes: [invoiced] })]);
  await putOrder([invoiced], 'PC-1');
  await lostUnit(clinic);
  const lossIds = idsOf((await administrator.call('listLosses', { clientId: clinic.id })).items);
  const { deliveryNoteIds } = await administrator.call('settleLosses', { lossIds, settlement: 'billed' });

  expect(await list()).toMatchObject({
    items: [{ implantId: null }, { id: voided.id, voidedAt: expect.any(String) }, { isInvoiced: true }],
    idsWithoutOrder: deliveryNoteIds,
  });
  expect(idsOf((await list({ state: 'uninvoiced' })).items)).toEqual(deliveryNoteIds);
  expect(idsOf((await list({ state: 'invoiced' })).items)).toEqual([invoiced.id]);
});

test("a month is the clinic's, and one of several pages gets its number at once", async () => {
  const { id } = await implantedNote(clinic);
  await sql`
    insert into delivery_note (client_id, year, sequence, parties, created_at)
    select client_id, 2020, n, parties, '2020-01-31T23:30Z' from delivery_note, generate_series(1, 60) n where id = ${id}
  `.execute(server.db);
  const { next, idsWithoutOrder } = await list({ month: '2020-02-15' });
  await clinic.surgeon.call('setPurchaseOrder', { noteIds: idsWithoutOrder, purchaseOrder: 'PC-2' });

  expect((await list({ month: '2020-02-15', after: next })).items).toMatchObject(
    Array(10).fill({ purchaseOrder: 'PC-2' }),
  );
  expect((await list({ month: '2020-01-31' })).items).toEqual([]);
});

test('a purchase order goes on all the notes or none, reaches the supplier and can be removed', async () => {
  const notes = [await implantedNote(clinic), await implantedNote(clinic)];
  const seenBySupplier = async () =>
    (await administrator.call('listBillingNotes', { clientId: clinic.id, state: 'uninvoiced' })).items.map(
      (note) => note.purchaseOrder,
    );

  expect(await putOrder([...notes, await voidNote()], 'PC-3')).toBe('order_on_void_note');
  expect(await seenBySupplier()).toEqual([null, null]);

  await putOrder(notes, ' PC-3 ');
  await putOrder([notes[0]], null);
  expect(await seenBySupplier()).toEqual(['PC-3', null]);
  expect(String(await administrator.call('exportCsv', { kind: 'delivery-notes', clientId: clinic.id }))).toContain(
    ',PC-3,',
  );
});

test('a note leads to its invoice and credit note, but not for a nurse', async () => {
  const note = await implantedNote(clinic);
  const [invoice] = await publish(server, [invoiceOf(clinic, { notes: [note] })]);
  const [credit] = await publish(server, [invoiceOf(clinic, { notes: [note], type: 'credit' })]);

  expect(idsOf((await clinic.manager.call('getDeliveryNote', { id: note.id })).invoices)).toEqual([
    credit.id,
    invoice.id,
  ]);
  expect((await clinic.nurse.call('getDeliveryNote', { id: note.id })).invoices).toEqual([]);
});

test("the PDF is in the reader's language, keeps the old names, is marked void and holds no patient data", async () => {
  const implant = await registerImplant(clinic);
  await putOrder([implant.note], 'PC-4');
  await voidEntry(clinic, implant);
  await server.db.updateTable('client').set({ name: 'Otro nombre' }).where('id', '=', clinic.id).execute();
  const reader = await buildUser(server, [{ clientId: clinic.id, role: 'nurse' }], { locale: 'pt' });
  const text = await pdfText(await reader.call('getDeliveryNotePdf', { id: implant.note.id }));

  const { note, lens, injector, surgery } = implant;
  const shown = [
    `Registo de consumo ${note.number}`,
    'ANULADO',
    'PC-4',
    'Não é uma fatura nem um documento de transporte',
  ];
  for (const part of [...shown, clinic.name, clinic.address.line1, lens.serial, injector.serial])
    expect(text).toContain(part);
  for (const part of [surgery.patientRef, 'Olho', '€']) expect(text).not.toContain(part);
});
