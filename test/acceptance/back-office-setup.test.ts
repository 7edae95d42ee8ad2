import { choose, dialogOf, fill, follow, rowOf, submit } from '../support/back-office';
import { browserForFile, screenshot, tap } from '../support/browser';
import { buildAdministrator, buildClinic } from '../support/clinic';
import { takeMail } from '../support/mail';
import { clientRowOf, injectorRowOf, lensRowOf } from '../support/set-up';

const { server, open, openBackOffice } = browserForFile();

test('the only administrator stays until there is another', async () => {
  await server.db.updateTable('appUser').set({ isAdministrator: false }).execute();
  const page = await openBackOffice(await buildAdministrator(server), { path: '/administrators' });
  await tap(page, 'Quitar acceso');
  await tap(dialogOf(page), 'Quitar acceso');
  await expect(page).toShow('Debe quedar al menos un administrador');
  await screenshot(page, 'admin-administrators');
  await tap(page, 'Volver');

  await tap(page, 'Invitar administrador');
  await fill(page, { 'Correo electrónico': 'berta@proveedor.example', 'Nombre y apellidos': 'Berta Llorens' });
  await submit(page, 'Invitar');
  await expect(rowOf(page, 'Berta Llorens')).toShow('Invitado');
});

test('a new client is set up, and its invited nurse signs in to its modules', async () => {
  const page = await openBackOffice(await buildAdministrator(server));
  await follow(page, 'Cree su primer cliente');
  await tap(page, 'Nuevo cliente');
  await fill(page, {
    Nombre: 'Clínica Roque Nublo',
    Código: 'NUBLO',
    NIF: 'B35000000',
    Dirección: 'Calle del Drago 4',
    'Código postal': '3500',
    Localidad: 'Las Palmas',
    'Teléfono del especialista': '+34 928 000 000',
    'Correo del especialista': 'canarias@proveedor.example',
  });
  await dialogOf(page).getByLabel('Devoluciones').uncheck();
  await tap(page, 'Guardar');
  await expect(page).toShow('Código postal no válido');
  await screenshot(page, 'admin-client-form');
  await fill(page, { 'Código postal': '35001' });
  await submit(page);
  await expect(page).toShow(/^Canarias$/);

  await tap(page, 'Cambiar nombre');
  await fill(page, { Nombre: 'Farmacia' });
  await submit(page);
  await tap(rowOf(page, 'Entrega'), 'Editar');
  await fill(page, { Dirección: 'Muelle de carga 2' });
  await submit(page);
  await tap(page, 'Editar cliente');
  await choose(page, 'Sector', 'Público');
  await submit(page);
  for (const text of ['Farmacia', 'Muelle de carga 2', 'Público']) await expect(page).toShow(text);
  await screenshot(page, 'admin-client');

  const email = 'yaiza@nublo.example';
  await follow(page, 'Usuarios del cliente');
  await tap(page, 'Invitar usuario');
  await fill(page, { 'Correo electrónico': email, 'Nombre y apellidos': 'Yaiza Déniz' });
  await choose(page, 'Rol', 'Enfermero/a');
  await screenshot(page, 'admin-invitation');
  await submit(page, 'Invitar');
  await takeMail(server, email, /le invita/);

  const app = await open({ email });
  await expect(app).toShow('Inventario');
  await expect(app).not.toShow('Devoluciones');
});

test('in Portuguese, a rep moves to another client and is then disabled', async () => {
  const [clinic, other] = [await buildClinic(server), await buildClinic(server, { name: 'Hospital São Brás' })];
  const administrator = await buildAdministrator(server);
  for (let n = 10; n < 60; n++) await administrator.call('createClient', clientRowOf({ name: `Zénite ${n}` }));
  const page = await openBackOffice(administrator, { path: '/clients', locale: 'pt-PT' });
  await expect(page).toShow(clinic.name);
  await expect(page).not.toShow('Zénite 59');
  await tap(page, 'Mostrar mais');
  await expect(page).toShow('Zénite 59');
  await screenshot(page, 'admin-clients-pt');
  await page.getByRole('searchbox').fill('sao bras');
  await expect(page).not.toShow(clinic.name);
  await expect(page).toShow(other.name);

  await follow(page, 'Utilizadores');
  await expect(page).toShow(clinic.rep.email);
  await screenshot(page, 'admin-users-pt');
  await follow(page, clinic.rep.fullName);
  await tap(page, 'Adicionar cliente');
  await fill(page, { Cliente: 'sao bras' });
  await page.getByRole('option', { name: other.name }).click();
  await choose(page, 'Função', 'Delegado/a comercial');
  await submit(page);
  await tap(rowOf(page, clinic.name), 'Retirar acesso');
  await submit(page, 'Retirar acesso');
  expect((await clinic.rep.call('getMe')).memberships).toMatchObject([{ clientId: other.id }]);
  await screenshot(page, 'admin-user-pt');

  await tap(page, 'Desativar');
  await submit(page, 'Desativar');
  await expect(page).toShow('Desativado');
  expect(await clinic.rep.refusal('getMe')).toBe('unauthenticated');
});

test('a lens enters the catalogue with its injector, gains a power, and is retired and restored', async () => {
  const clinic = await buildClinic(server);
  const page = await openBackOffice(await buildAdministrator(server), { path: '/products' });
  await tap(page, 'Nuevo producto');
  await choose(page, 'Tipo', 'Inyector');
  await fill(page, { GTIN: injectorRowOf().gtin, Modelo: 'Dardo 2.2' });
  await submit(page);

  await tap(page, 'Nuevo producto');
  await fill(page, { GTIN: lensRowOf().gtin, Modelo: 'Nítida Plus', Dioptría: '21,5' });
  await tap(page, 'Guardar');
  await expect(page).toShow('necesita al menos un inyector');
  await choose(page, 'Inyectores compatibles', 'Dardo 2.2');
  await page.keyboard.press('Tab');
  await screenshot(page, 'admin-product-form');
  await submit(page);

  await tap(rowOf(page, '+21,50'), 'Otra potencia');
  await fill(page, { GTIN: lensRowOf().gtin, Dioptría: '23' });
  await submit(page);
  await tap(rowOf(page, '+23,00'), 'Editar');
  await fill(page, { Dioptría: '22' });
  await submit(page);
  await expect(rowOf(page, '+22,00')).toShow('Dardo 2.2');

  await tap(rowOf(page, '+21,50'), 'Descatalogar');
  await submit(page, 'Descatalogar');
  await expect(page).toShow('Descatalogado');
  await screenshot(page, 'admin-products');
  const { items } = await clinic.nurse.call('listCatalogue');
  expect(items.filter(({ model }) => model === 'Nítida Plus')).toMatchObject([{ dioptre: '22.00' }]);
  await tap(page, 'Recuperar');
  await expect(page).not.toShow('Descatalogado');
});
