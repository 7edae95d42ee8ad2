import { plusDays } from '@iol/domain';
import readExcelFile from 'read-excel-file/node';
import { browserForFile, button, download, screenshot, tap } from '../support/browser';
import { buildClinic } from '../support/clinic';
import { invoiceOf, publish } from '../support/invoices';
import { pdfText } from '../support/pdf';
import { explantEntry, registerImplant, reportUnknownLens, voidEntry } from '../support/register';

const { server, open } = browserForFile();

test('a nurse finds a patient in the register, exports the match and prints its record', async () => {
  const clinic = await buildClinic(server);
  const { lens } = await registerImplant(clinic, { patientRef: 'HC-0418', lens: { lot: 'L2301' } });
  await voidEntry(clinic, await registerImplant(clinic));
  await explantEntry(clinic, await registerImplant(clinic, { eye: 'OS' }));
  await reportUnknownLens(clinic, 'REF9-7788');
  const page = await open(clinic.nurse);
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));

  await tap(page, 'Lentes implantadas');
  await expect(page).toShow('Paso 1 de 2');
  await screenshot(page, 'register-from-scan');
  await tap(page, 'Registro de implantes');
  for (const state of ['Notificada', 'Explantada', 'Anulada']) await expect(page).toShow(state);
  await screenshot(page, 'register');
  await tap(page, 'Todas las fechas');
  await screenshot(page, 'register-dates');
  await Promise.all([page.waitForResponse('**/register/search'), tap(page, 'Ver implantes')]);
  await expect(page).toShow('Anulada');
  await page.getByLabel('Paciente, serie o lote').fill('HC-04');
  await expect(page).not.toShow('Anulada');
  await expect(page).toShow('HC-0418');

  await tap(page, 'Exportar el registro');
  await screenshot(page, 'register-export');
  const [{ data }] = await readExcelFile(await download(page, 'Excel'));
  expect(data.slice(1)).toEqual([expect.arrayContaining(['HC-0418', lens.serial])]);
  await tap(page, 'Cerrar');

  await tap(page, 'HC-0418');
  await expect(page).toShow(`(10)L2301(21)${lens.serial}`);
  await screenshot(page, 'register-entry');
  expect(await pdfText(await download(page, 'Ficha de implante (PDF)'))).toContain('HC-0418');
  expect([...urls, page.url()].join()).not.toContain('HC-04');
});

test('at month end a manager numbers the notes, and goes from one to its invoice and back', async () => {
  const clinic = await buildClinic(server);
  const [{ note }, left] = [
    await registerImplant(clinic),
    await registerImplant(clinic),
    await registerImplant(clinic),
  ];
  await voidEntry(clinic, await registerImplant(clinic));
  await publish(server, [invoiceOf(clinic, { number: 'FT 7', notes: [note] })]);
  const page = await open(clinic.manager, { locale: 'pt-PT' });

  await tap(page, 'Lentes implantadas');
  await button(page, 'Registo de implantes').waitFor();
  await screenshot(page, 'notes-from-choice');
  await tap(page, 'Registo de implantes');
  await tap(page, 'Registos de consumo');
  await expect(page).toShow('Anulado');
  await screenshot(page, 'notes');
  await tap(page, 'Atribuir nota de encomenda');
  await tap(page, 'Marcar os que não têm nota (3)');
  await page.getByRole('checkbox', { name: left.note.number }).click();
  await screenshot(page, 'notes-choosing');
  await tap(page, 'Atribuir a 2 registos');
  await page.getByLabel('Número da nota de encomenda').fill('NE-4500123');
  await screenshot(page, 'notes-order');
  await tap(page, 'Guardar');
  await expect(button(page, note.number)).toShow('NE-4500123');
  await expect(button(page, left.note.number)).toShow('Sem nota de encomenda');

  await tap(page, note.number);
  await tap(page, 'Fatura FT 7');
  await tap(page, `Registo ${note.number}`);
  expect(await pdfText(await download(page, 'Registo de consumo (PDF)'))).toContain('NE-4500123');
  await screenshot(page, 'notes-one');
  await tap(page, note.surgery.patientRef);
  await page.waitForURL(`**/surgeries/${note.surgery.id}`);
});

test("the calendar prints the day's pick list, and the inventory saves the clinic's stock", async () => {
  const clinic = await buildClinic(server);
  await registerImplant(clinic);
  const lens = await clinic.stock();
  const expired = await clinic.stock(clinic.lensProduct, { expiry: plusDays(clinic.today(), -1) });
  await clinic.nurse.call('takeFromShelf', { surgeryId: (await clinic.schedule()).id, productId: lens.productId });
  const page = await open(clinic.nurse);

  await tap(page, /^Cirugías/);
  expect(await pdfText(await download(page, 'Lista de preparación'))).toContain(lens.serial);
  await screenshot(page, 'pick-list');

  await page.goto('/inventory');
  const [{ data }] = await readExcelFile(await download(page, 'Descargar el inventario'));
  expect(data.slice(1)).toEqual([
    expect.arrayContaining([expired.serial, 'Producto caducado']),
    expect.arrayContaining(['Almacén de quirófano', lens.serial, 'Asignada']),
  ]);
  await page.context().setOffline(true);
  await tap(page, 'Descargar el inventario');
  await expect(page.getByRole('dialog')).toShow(/conexión/);
  await screenshot(page, 'inventory-download-offline');
});
