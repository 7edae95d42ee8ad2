import { browserForFile, button, download, screenshot, tap } from '../support/browser';
import { buildAdministrator, buildClinic } from '../support/clinic';
import { pdfOf, ubl } from '../support/invoice-files';
import { implantedNote, invoiceOf, publish } from '../support/invoices';

const { server, openBackOffice } = browserForFile();

async function fillAll(dialog, values) {
  await dialog.waitFor();
  for (const [label, value] of Object.entries(values)) {
    for (const field of await dialog.getByLabel(label).all()) await field.fill(value);
  }
}

test('the supplier invoices waiting notes, attaches the PDF and marks it paid', async () => {
  const clinic = await buildClinic(server);
  const [note, forgotten] = [await implantedNote(clinic), await implantedNote(clinic)];
  const page = await openBackOffice(await buildAdministrator(server));
  const dialog = page.getByRole('dialog');

  await page.getByRole('link', { name: 'Albaranes sin facturar' }).click();
  await page.getByLabel(note.number).check();
  await expect(page).not.toShow(note.surgery.patientRef);
  await screenshot(page, 'admin-notes');
  await tap(page, 'Publicar su factura (1)');
  await fillAll(dialog, { Número: 'F-77', Precio: '74,50', 'Impuesto %': '10', 'Total con impuestos': '163,90' });
  await screenshot(page, 'admin-invoice-form');
  await tap(dialog, 'Publicar factura');
  await expect(page).toShow('Factura F-77');

  await button(page, 'Vincular albaranes').first().click();
  await dialog.getByLabel(forgotten.number).check();
  await screenshot(page, 'admin-invoice-link');
  await tap(dialog, 'Guardar');
  await expect(page).toShow(`Albarán ${forgotten.number}`);

  await tap(page, 'Adjuntar PDF');
  await dialog
    .locator('input[type=file]')
    .setInputFiles({ name: 'f.pdf', mimeType: 'application/pdf', buffer: pdfOf() });
  await tap(dialog, 'Guardar');
  await expect(page).toShow('Sustituir PDF');
  await tap(page, 'Marcar pagada');
  await expect(page).toShow('Deshacer pago');
  await screenshot(page, 'admin-invoice');

  expect(await download(page, 'Descargar PDF')).toEqual(pdfOf());
  expect((await clinic.manager.call('listInvoices')).items).toMatchObject([{ total: '163.90', status: 'paid' }]);
});

test('in Portuguese, a void note gets its credit, and an invoice published by mistake gives way to its file', async () => {
  const clinic = await buildClinic(server, { taxId: '500000000' });
  const note = await implantedNote(clinic);
  const [, mistake] = await publish(server, [invoiceOf(clinic, { notes: [note] }), invoiceOf(clinic)]);
  await server.db.updateTable('deliveryNote').set({ voidedAt: 'now' }).where('id', '=', note.id).execute();
  const administrator = await buildAdministrator(server);
  const page = await openBackOffice(administrator, { locale: 'pt-PT' });
  const dialog = page.getByRole('dialog');

  await page.getByRole('link', { name: 'Registos anulados por creditar' }).click();
  await page.getByLabel(note.number).check();
  await screenshot(page, 'admin-notes-pt');
  await tap(page, 'Publicar a nota de crédito');
  await fillAll(dialog, { Número: 'NC 1', Preço: '25', 'IVA %': '6', 'Total com IVA': '53' });
  await tap(dialog, 'Publicar nota de crédito');
  await expect(page).toShow('Nota de crédito NC 1');
  expect(await administrator.call('countNotesToBill')).toMatchObject({ awaitingCredit: 0 });

  await page.getByRole('link', { name: 'Faturas' }).click();
  await expect(page).toShow(mistake.number);
  await screenshot(page, 'admin-invoices-pt');
  await page.getByRole('link', { name: mistake.number }).click();
  await tap(page, 'Retirar publicação');
  await tap(dialog, 'Retirar publicação');
  await expect(page).toShow('Importar ficheiro do ERP');
  await expect(page).not.toShow(mistake.number);

  const AccountingCustomerParty = { Party: { PartyTaxScheme: { CompanyID: `PT${clinic.taxId}` } } };
  const buffer = Buffer.from(ubl('Invoice', 'FT 9', { AccountingCustomerParty }));
  await page.getByRole('link', { name: 'Importar ficheiro do ERP' }).click();
  await page.locator('input[type=file]').setInputFiles({ name: 'ft9.xml', mimeType: 'text/xml', buffer });
  await tap(page, 'Confirmar a importação');
  await expect(page).toShow('Importação concluída');
  await page.getByRole('link', { name: 'Faturas' }).click();
  await expect(page).toShow('FT 9');
});
