import { buildAdministrator, buildClinic, buildUser } from '../../../../test/support/clinic';
import { implantedNote, invoiceOf, lineOf, publish } from '../../../../test/support/invoices';
import { pdfText } from '../../../../test/support/pdf';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();
let clinic;
beforeEach(async () => (clinic = await buildClinic(server)));

test("keeps the issuer's figures, even where they do not add up, and links notes and corrections", async () => {
  const note = await implantedNote(clinic);
  const taxes = [{ name: 'IGIC', rate: '3', base: '83.33', amount: '2.51' }];
  const figures = { netTotal: '83.33', taxes, total: '90.00', payable: '40.00' };
  const line = lineOf({ qty: '2.5', unitPrice: '33.333333', amount: '83.33' });
  const [{ id }, credit] = await publish(server, [
    invoiceOf(clinic, { ...figures, number: 'B', replaces: 'A', lines: [{ ...line, deliveryNotes: [note.number] }] }),
    invoiceOf(clinic, { type: 'credit', corrects: 'B' }),
  ]);

  expect(await clinic.manager.call('getInvoice', { id })).toMatchObject({
    ...figures,
    lines: [{ ...line, deliveryNotes: [{ id: note.id, number: note.number }] }],
    related: [
      { relation: 'corrected_by', id: credit.id },
      { relation: 'replaces', number: 'A', id: null },
    ],
  });
});

test('an attached PDF is served as it was stored', async () => {
  const [{ id }] = await publish(server, [invoiceOf(clinic, { number: 'FT 2027/"1"' })]);
  const original = Buffer.from('%PDF-1.7 original');
  const pdfKey = await server.runtime.ports.files.save(original);
  await server.db.updateTable('invoice').set({ pdfKey }).where('id', '=', id).execute();

  const { body, headers } = await clinic.manager.send('getInvoicePdf', { id });

  expect(body).toEqual(original);
  expect(headers.get('Content-Disposition')).toBe('attachment; filename="FT-2027-1-.pdf"');
});

test("with none attached, a copy is drawn in the reader's language", async () => {
  const [{ id, number }] = await publish(server, [invoiceOf(clinic, { type: 'credit' })]);
  const reader = await buildUser(server, [{ clientId: clinic.id, role: 'manager' }], { locale: 'pt' });

  const text = await pdfText(await reader.call('getInvoicePdf', { id }));

  for (const part of ['CÓPIA', `Nota de crédito ${number}`, clinic.name, '−110,00 €']) expect(text).toContain(part);
});

test("a loss and a unit's history give a number that was reused as it is printed", async () => {
  const [clinic, supplier] = [await buildClinic(server), await buildAdministrator(server)];
  const { id } = await clinic.stock();
  const losses = async (status) => (await supplier.call('listLosses', { clientId: clinic.id, status })).items;
  await clinic.rep.call('adjustStock', { lines: [{ stockItemId: id }], finding: 'missing', comment: 'No está' });
  await supplier.call('settleLosses', { lossIds: [(await losses('waiting'))[0].id], settlement: 'billed' });
  const notes = [{ number: (await losses('billed'))[0].deliveryNoteNumber }];

  await publish(server, [
    invoiceOf(clinic, { number: '17', issuedAt: '2020-03-01' }),
    invoiceOf(clinic, { number: '17', notes }),
  ]);

  expect(await losses('billed')).toMatchObject([{ invoiceNumber: '17' }]);
  expect((await supplier.call('traceUnit', { id })).deliveryNotes).toMatchObject([{ invoiceNumber: '17' }]);
});
