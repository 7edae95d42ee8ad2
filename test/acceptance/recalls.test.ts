import { browserForFile, button, scanByKeyboard, screenshot, tap } from '../support/browser';
import { buildAdministrator, buildClinic, buildUser } from '../support/clinic';
import { eventually } from '../support/eventually';

const { server, open, openBackOffice } = browserForFile();
let admin, clinic;
beforeEach(async () => ([admin, clinic] = [await buildAdministrator(server), await buildClinic(server)]));

test('a lens recalled between the scan and the confirmation is refused, and not left green', async () => {
  const { lens, injector } = await clinic.prepareImplant();
  const page = await open(clinic.nurse);
  await tap(page, 'Escanear lente');
  await expect(page).toShow('Escribir serie');
  await scanByKeyboard(page, lens);
  await expect(page).toShowVerdict('green', 'Lente correcta');
  await scanByKeyboard(page, injector);
  await expect(page).toShowVerdict('green', 'Inyector compatible');

  // Held on its way, so that the screen cannot learn of the recall from anything but this answer.
  await page.route('**/implants/confirm', async (route) => {
    await admin.call('openRecall', { reference: 'FSCA-1', gtins: [lens.gtin] });
    await route.continue();
  });
  await tap(page, 'Confirmar implante');

  await expect(page).toShowVerdict('red', /^Retirada del mercado/);
  await expect(page).not.toShow('Lente correcta');
  await screenshot(page, 'recall-scan');
  expect(await clinic.statusOf(lens)).toBe('in_stock');
});

test('a clinic goes from the banner to its patients, and returns its units in one step', async () => {
  const { surgery, confirmation } = await clinic.prepareImplant();
  await clinic.nurse.call('confirmImplant', confirmation);
  const [unit] = [await clinic.stock(undefined, { lot: 'L26' }), await clinic.stock()];
  const instruction = 'Não é necessário explantar: mantenha as consultas habituais.';
  await admin.call('openRecall', { reference: 'FSCA-2', gtins: [unit.gtin], lots: ['L26'], instruction });

  const page = await open(clinic.manager, { locale: 'pt-PT' });
  await expect(page).toShow('No armazém: 2 · Usadas em cirurgia: 1');
  await screenshot(page, 'recall-banner');
  await tap(page, 'Recolha FSCA-2');
  await expect(page).toShow(unit.serial);
  await screenshot(page, 'recall-units');
  await page.getByRole('radio', { name: 'Cirurgias' }).click();
  await expect(page).toShow(surgery.patientRef);
  await screenshot(page, 'recall-surgeries');

  await tap(page, 'Devolver 2 unidades');
  await tap(page, 'Enviar devolução');
  await expect(page).toShow('Devolução enviada');
  await screenshot(page, 'recall-returned');
  expect(await clinic.statusOf(unit)).toBe('pending_return');
});

test("the link in a recall's mail leads to the clinic that it is about, not to the one last chosen", async () => {
  const [other, unit] = [await buildClinic(server), await clinic.stock()];
  const surgeon = await buildUser(
    server,
    [other, clinic].map(({ id }) => ({ clientId: id, role: 'surgeon' })),
  );
  const page = await open(surgeon);
  await tap(page, other.name);
  await expect(page).toShow('Inventario');
  await admin.call('openRecall', { reference: 'FSCA-MAIL', gtins: [unit.gtin] });
  const itsMail = () => server.inbox.mails.find(({ to, subject }) => to === surgeon.email && subject.includes('FSCA'));
  await eventually(itsMail);

  await page.goto(itsMail().text.match(/http\S+/)[0]);
  await expect(page).toShow(`otro de sus centros: ${clinic.name}`);
  await screenshot(page, 'recall-other-clinic');
  await tap(page, 'Cambiar de centro y abrir');

  await expect(page).toShow(unit.serial);
  await tap(page, /^Volver/);
  await expect(page).toShow('Inventario');
  await expect(page).toShow(clinic.name);
});

test('the supplier sees the reach, opens a recall, amends it and lifts it', async () => {
  const [unknown, , later] = await Promise.all([null, 'L1', 'L2'].map((lot) => clinic.stock(undefined, { lot })));
  const page = await openBackOffice(admin, { path: '/recalls' });
  const dialog = page.getByRole('dialog');

  await tap(page, 'Nueva retirada');
  await dialog.getByLabel('Modelos completos').fill(clinic.lensProduct.model);
  await page.getByRole('option', { name: clinic.lensProduct.model, exact: true }).click();
  await dialog.getByLabel('Referencia').fill('FSCA-3');
  await tap(page, 'Ver alcance');
  await expect(dialog).toShow('Alcanza a 3 unidades de 1 cliente');
  await dialog.getByLabel('Lotes').fill('l1');
  await tap(page, 'Ver alcance');
  await expect(dialog).toShow('Alcanza a 2 unidades de 1 cliente');
  await screenshot(page, 'admin-recall-form');
  await tap(page, 'Abrir retirada');

  expect(await page.getByRole('link', { name: 'Indicar el lote' }).getAttribute('href')).toContain(unknown.id);
  await tap(page, 'Modificar');
  await dialog.getByLabel('Lotes').fill('l1\nl2');
  await tap(page, 'Ver alcance');
  await tap(page, 'Guardar');
  await expect(page).toShow(later.serial);
  await screenshot(page, 'admin-recall');

  await tap(page, 'Levantar retirada');
  await button(dialog, 'Levantar retirada').click();
  await expect(page).toShow('Levantada ·');
  await page.getByRole('link', { name: 'Retiradas' }).click();
  await expect(page.getByRole('row', { name: 'FSCA-3' })).toShow('Levantada');
  await screenshot(page, 'admin-recalls');
});
