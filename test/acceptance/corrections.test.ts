import { browserForFile, pick, scanByKeyboard, screenshot, tap } from '../support/browser';
import { buildAdministrator, buildClinic } from '../support/clinic';
import { confirmedImplant, reportedImplant, usagesOf } from '../support/implants';

const { server, open, openBackOffice } = browserForFile();

test('a client without Surgeries reaches a done surgery, wastes an injector and undoes it, in Portuguese', async () => {
  const clinic = await buildClinic(server, { modules: ['implants'] });
  const surgery = await clinic.schedule();
  const [lens, injector, opened] = await Promise.all(
    [clinic.lensProduct, clinic.injectorProduct, clinic.injectorProduct].map((product) => clinic.stock(product)),
  );
  await clinic.nurse.call('confirmImplant', {
    surgeryId: surgery.id,
    lensItemId: lens.id,
    injectorItemId: injector.id,
  });
  const page = await open(clinic.nurse, { locale: 'pt-PT', viewport: { width: 320, height: 700 } });

  await tap(page, 'Lentes implantadas');
  await tap(page, surgery.patientRef);
  await tap(page, 'Aberta e não implantada');
  await expect(page).toShow('que foi aberto');
  await scanByKeyboard(page, opened);
  await pick(page, 'Motivo', 'Defeito de fabrico');
  await screenshot(page, 'waste-pt');
  await tap(page, 'Registar como aberta');
  await expect(page).toShow(/^Anular$/);
  await screenshot(page, 'usages-pt');
  expect(await clinic.statusOf(opened)).toBe('wasted');

  await tap(page, 'Anular');
  await tap(page, 'Devolver ao stock');
  await expect(page).toShow('Anulado');
  expect(await clinic.statusOf(opened)).toBe('in_stock');
});

test('a broken injector is wasted with the lens kept, and the foreign one used instead is reported', async () => {
  const clinic = await buildClinic(server);
  const { surgery, lens, injector } = await clinic.prepareImplant();
  const page = await open(clinic.nurse);
  await tap(page, 'Escanear lente');
  await expect(page).toShow('Escribir serie');
  await screenshot(page, 'scan-start');
  await scanByKeyboard(page, lens);
  await expect(page).toShow('Ahora escanee el inyector');
  await scanByKeyboard(page, injector);
  await expect(page).toShowVerdict('green', 'Inyector compatible');

  await tap(page, 'Abierta y no implantada');
  await page.getByRole('radio', { name: 'Inyector' }).click();
  await pick(page, 'Motivo', 'Defecto de fábrica');
  await tap(page, 'Registrar como abierta');
  await expect(page).toShow('Ahora escanee el inyector');
  await scanByKeyboard(page, 'AJENO12345');
  await expect(page).toShowVerdict('red', 'No está en su stock');
  await screenshot(page, 'report-injector');
  await tap(page, 'Ya está implantada');
  await page.getByLabel('¿Qué ha pasado?').fill('No quedaba otro inyector');
  await tap(page, 'Notificar implante');

  await expect(page).toShow('Inyector: No está en su stock');
  expect(await usagesOf(clinic, surgery)).toMatchObject({
    implants: [{ lens: { stockItemId: lens.id } }],
    wastes: [{ serial: injector.serial }],
  });
});

test('a scan queued offline and refused later is reported with the time of the scan', async () => {
  const clinic = await buildClinic(server);
  const { lens } = await confirmedImplant(clinic);
  const surgery = await clinic.schedule({ plan: clinic.lensProduct });
  const page = await open(clinic.nurse);
  await tap(page, 'Escanear lente');
  await expect(page).toShow('Escribir serie');
  await page.context().setOffline(true);
  await scanByKeyboard(page, lens);
  await expect(page).toShow('Se necesita conexión');
  const reconnectedAt = Date.now();

  await page.context().setOffline(false);
  await tap(page, 'Ya está implantada');
  await page.getByLabel('¿Qué ha pasado?').fill('No había cobertura');
  await tap(page, 'Notificar implante');

  await expect(page).toShow('Lente: Ya implantada o devuelta');
  const [{ implantedAt }] = (await usagesOf(clinic, surgery)).implants;
  expect(Date.parse(implantedAt)).toBeLessThanOrEqual(reconnectedAt);
});

test('the supplier names the lens that a scan could not, and raises its note', async () => {
  const clinic = await buildClinic(server);
  const lens = await clinic.stock(clinic.lensProduct, { serial: 'ROTA4471' });
  await reportedImplant(clinic, 'ILEGIBLE');
  const page = await openBackOffice(await buildAdministrator(server), { path: '/reports' });

  await expect(page).toShow(clinic.name);
  await screenshot(page, 'office-reports');
  await tap(page.getByRole('row').filter({ hasText: clinic.name }), 'Resolver');
  await page.getByLabel('Busque por serie o lote').first().fill('rota');
  await page.getByLabel(lens.serial).check();
  await page.getByLabel('Con albarán de consumo').check();
  await screenshot(page, 'office-settle');
  await tap(page.getByRole('dialog'), 'Resolver');
  await page.getByText('Resueltos').click();

  await expect(page).toShow(/DN-\d{4}-\d+/);
  expect(await clinic.statusOf(lens)).toBe('implanted');
});
