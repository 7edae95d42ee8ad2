import { browserForFile, button, screenshot, tap } from '../support/browser';
import { buildClinic } from '../support/clinic';

const { server, open } = browserForFile();

test('check 2: deleting the only billing address is blocked', async () => {
  const clinic = await buildClinic(server);
  const page = await open(clinic.manager);
  await tap(page, 'Perfil');

  await tap(page, 'Facturación');
  await expect(page).toShow('Editar dirección');
  await screenshot(page, 'edit-address');
  await tap(page, 'Eliminar dirección');

  await expect(page).toShow('Se requiere al menos una dirección de facturación');
  await screenshot(page, 'last-billing-address');
  expect((await clinic.manager.call('listAddresses')).items).toHaveLength(2);
});

test('a surgeon edits the professional record, then adds, edits and deletes an address', async () => {
  const clinic = await buildClinic(server);
  const page = await open(clinic.surgeon, { path: '/profile', locale: 'pt-PT' });

  await tap(page, 'Editar a ficha profissional');
  await page.getByLabel('Nome completo').fill('Dra. Inês Carvalho');
  await page.getByLabel('N.º de cédula profissional').fill('52817');
  await screenshot(page, 'edit-profile');
  await tap(page, 'Guardar');
  for (const text of ['Dra. Inês Carvalho', '52817']) await expect(page).toShow(text);

  await tap(page, 'Adicionar morada');
  await page.getByLabel('Rua e número').fill('Rua do Farol 3');
  await page.getByLabel('Código postal').fill('4150309');
  await page.getByLabel('Localidade').fill('Porto');
  await tap(page, 'Guardar');
  await expect(page).toShow('Código postal inválido');
  await screenshot(page, 'new-address');
  await page.getByRole('radio', { name: 'Portugal' }).click();
  await expect(page).not.toShow('Código postal inválido');
  await tap(page, 'Guardar');

  await tap(page, '4150-309 Porto');
  await page.getByRole('checkbox', { name: 'Predefinida' }).click();
  await tap(page, 'Guardar');
  await expect(button(page, 'Rua do Farol 3')).toShow('Predefinida');
  await screenshot(page, 'profile');

  await tap(page, 'Rua do Farol 3');
  await tap(page, 'Eliminar morada');
  await tap(page, /^Eliminar$/);
  await expect(button(page, /Calle del Ejemplo 1.*Entrega/)).toShow('Predefinida');
  await expect(page).not.toShow('Rua do Farol 3');
});

test('a manager turns auto-restock on, and a nurse sees it and the addresses but cannot change them', async () => {
  const clinic = await buildClinic(server);
  const autoRestock = (page, state) => page.getByRole('checkbox', { name: 'Reposición automática', ...state });
  const managersPage = await open(clinic.manager, { path: '/settings' });
  await autoRestock(managersPage, { checked: false }).click();
  await autoRestock(managersPage, { checked: true }).waitFor();

  const page = await open(clinic.nurse, { path: '/settings' });
  expect(await autoRestock(page, { checked: true }).isDisabled()).toBe(true);
  await tap(page, 'Volver');
  await tap(page, 'Perfil');

  await expect(page).toShow(clinic.address.line1);
  expect(await button(page, /Añadir dirección|Calle del Ejemplo/).count()).toBe(0);
});
