import { browserForFile, firstVisitTo, screenshot, tap } from '../support/browser';
import { callerWith } from '../support/caller';
import { buildAdministrator, buildClinic } from '../support/clinic';

const { server, openBackOffice } = browserForFile({ enter: firstVisitTo });

test('a token made in the back office works until it is revoked', async () => {
  const page = await openBackOffice(await buildAdministrator(server));
  await page.getByRole('link', { name: 'Claves de API' }).click();
  await tap(page, 'Nueva clave');
  await page.getByLabel('Nombre').fill('ERP central');
  await tap(page, 'Guardar');
  const erp = callerWith(server, await page.getByRole('alert').locator('pre').innerText());
  await screenshot(page, 'admin-tokens');
  expect(await erp.refusal('listClients')).toBeUndefined();

  await page.reload();
  await tap(page, 'Revocar');
  await tap(page.getByRole('dialog'), 'Revocar');

  await expect(page).toShow('Revocada');
  expect(await erp.refusal('listClients')).toBe('unauthenticated');
});

test("a clinic's manager who signs in to the back office has no access", async () => {
  const page = await openBackOffice((await buildClinic(server)).manager);

  await expect(page).toShow('Sin acceso');
  await expect(page).not.toShow('Claves de API');
});
