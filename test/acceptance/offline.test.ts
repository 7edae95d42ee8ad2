import { plusMonths } from '@iol/domain';
import { browserForFile, pick, screenshot, tap } from '../support/browser';
import { buildClinic, buildUser } from '../support/clinic';

const { server, open } = browserForFile();

/** Stays on the home screen until the app has its files and what it fetches ahead, then cuts the connection. */
async function openThenDisconnect(user, device) {
  const page = await open(user, { serviceWorkers: 'allow', ...device });
  await page.waitForFunction(() => {
    const fetched = performance.getEntriesByType('resource').map(({ name }) => name);
    const ahead = new Set(fetched.filter((url) => /api\/(surgeries|surgeons|products|addresses)/.test(url)));
    return navigator.serviceWorker.controller && ahead.size >= 5;
  });
  await page.context().setOffline(true);
  return page;
}

const reconnect = (page) => page.context().setOffline(false);

async function surgeriesOf(clinic) {
  return (await clinic.manager.call('listSurgeries', { from: clinic.today(), to: clinic.today() })).items;
}

async function fillSurgery(page, patientRef) {
  await tap(page, 'Nueva cirugía');
  await page.getByLabel('Quirófano').fill('Quirófano 2');
  await page.getByLabel('Código de paciente').fill(patientRef);
  await page.getByRole('radio', { name: 'Ojo derecho' }).click();
}

async function draftOrder(page, clinic, patientRef) {
  await tap(page, patientRef);
  await tap(page, 'Solicitar lente');
  await pick(page, 'Modelo', clinic.lensProduct.model);
  await pick(page, 'Dioptría', '+21,00 D');
  await tap(page, 'Guardar y enviar al conectar');
  await expect(page).toShow('Se enviará después de su cirugía');
}

test('a surgery and its order go through offline, a reload and reconnecting, to exactly one of each', async () => {
  const clinic = await buildClinic(server);
  const page = await openThenDisconnect(clinic.surgeon);
  await tap(page, 'Cirugías');
  await fillSurgery(page, 'HC-1');
  await tap(page, 'Guardar y enviar al conectar');
  await expect(page).toShow('En espera');
  await screenshot(page, 'offline-calendar');
  await draftOrder(page, clinic, 'HC-1');

  await page.reload();
  await expect(page).toShow(clinic.lensProduct.model);
  await screenshot(page, 'offline-surgery');
  await page.goto('/');
  await tap(page, '2 sin enviar');
  expect(await surgeriesOf(clinic)).toEqual([]);
  await reconnect(page);

  await page.getByText('Enviado', { exact: true }).nth(1).waitFor();
  await screenshot(page, 'outbox-sent');
  expect(await surgeriesOf(clinic)).toMatchObject([{ patientRef: 'HC-1', readiness: 'on_its_way' }]);
  expect(await clinic.orders()).toMatchObject([{ surgery: { patientRef: 'HC-1' }, deliveryDate: clinic.today() }]);
});

test('a refused draft gives its reason, holds back only its own order, and goes once it is corrected', async () => {
  const clinic = await buildClinic(server);
  const leaver = await buildUser(server, [{ clientId: clinic.id, role: 'surgeon' }]);
  const page = await openThenDisconnect(clinic.nurse);
  await tap(page, 'Cirugías');
  await fillSurgery(page, 'HC-1');
  await pick(page, 'Cirujano/a', leaver.fullName);
  await tap(page, 'Guardar y enviar al conectar');
  await draftOrder(page, clinic, 'HC-1');
  await tap(page, 'Volver');
  await fillSurgery(page, 'HC-2');
  await tap(page, 'Guardar y enviar al conectar');
  await tap(page, '3 sin enviar');
  await server.db.updateTable('membership').set({ role: 'manager' }).where('userId', '=', leaver.id).execute();

  await reconnect(page);

  for (const text of ['Rechazado', 'ya no figura como cirujano/a', /^Enviado$/]) await expect(page).toShow(text);
  await screenshot(page, 'outbox-refused');
  expect(await surgeriesOf(clinic)).toMatchObject([{ patientRef: 'HC-2' }]);
  await page.getByRole('button', { name: 'Editar' }).first().click();
  await pick(page, 'Cirujano/a', clinic.surgeon.fullName);
  await tap(page, 'Guardar');
  await expect(page).toShow('En camino');
  expect(await clinic.orders()).toMatchObject([{ surgery: { patientRef: 'HC-1' } }]);
});

test('a save whose reply was lost is not doubled, even if it is edited before it goes again', async () => {
  const clinic = await buildClinic(server);
  const page = await open(clinic.surgeon, { path: '/surgeries' });
  await expect(page).toShow('No hay cirugías este día');
  await fillSurgery(page, 'HC-1');
  await page.route('**/api/**', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await tap(page, /^Guardar$/);
  await tap(page, '1 sin enviar');
  expect(await surgeriesOf(clinic)).toMatchObject([{ eye: 'OD' }]);
  await tap(page, 'Editar');
  await page.getByRole('radio', { name: 'Ojo izquierdo' }).click();
  await tap(page, 'Guardar y enviar al conectar');
  await page.unrouteAll({ behavior: 'wait' });
  await page.evaluate(() => dispatchEvent(new Event('online')));

  await expect(page).toShow('Programada');
  expect(await surgeriesOf(clinic)).toMatchObject([{ eye: 'OS' }]);
});

test("next month's surgery opens offline, and an edit is blocked with its input kept", async () => {
  const clinic = await buildClinic(server);
  const { id, patientRef } = await clinic.schedule({ startsAt: `${plusMonths(clinic.today(), 1)}T09:00:00Z` });
  const page = await openThenDisconnect(clinic.nurse, { locale: 'pt-PT' });

  await page.goto(`/surgeries/${id}`);
  for (const text of [patientRef, 'Sem ligação, última atualização']) await expect(page).toShow(text);
  await tap(page, 'Editar cirurgia');
  await page.getByLabel('Notas').fill('Pupila estreita');
  await tap(page, 'Guardar');

  await expect(page).toShow('Sem ligação. Tente novamente');
  await screenshot(page, 'offline-edit-pt');
  expect(await page.getByLabel('Notas').inputValue()).toBe('Pupila estreita');

  await reconnect(page);
  for (const path of ['/api/health', '/admin', '/.well-known/assetlinks.json']) {
    const [response] = await Promise.all([page.waitForResponse(`**${path}`), page.goto(path).catch(() => null)]);
    expect(response.fromServiceWorker()).toBe(false);
  }
});
