import { browserForFile, screenshot, signIn, tap } from '../support/browser';
import { buildClinic, buildUser } from '../support/clinic';
import { eventually } from '../support/eventually';

const { server, open } = browserForFile();

const returnToApp = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

async function tilesOn(page) {
  await expect(page).toShow('Contacto');
  const tiles = await page.getByRole('list', { name: 'Menú' }).getByRole('listitem').allInnerTexts();
  return tiles.map((text) => text.trim().split('\n')[0]);
}

test('check 1: with Surgeries and Profile only, the menu is exactly Surgeries, Profile and Contact', async () => {
  const clinic = await buildClinic(server, { name: 'Clínica Demo Norte', modules: ['surgeries', 'profile'] });
  const page = await open(clinic.surgeon);

  expect(await tilesOn(page)).toEqual(['Cirugías', 'Perfil', 'Contacto']);
  await screenshot(page, 'home');

  await page.context().setOffline(true);
  await expect(page).toShow('Sin conexión, última actualización');
});

test('Contact opens the dialler and the mail app, and says so when the device cannot', async () => {
  const clinic = await buildClinic(server, { name: 'Hospital Universitario del Norte' });
  const page = await open(clinic.rep, { viewport: { width: 320, height: 800 } });
  await page.evaluate(() => {
    window.opened = [];
    window.open = (url) => window.opened.push(url);
    window.navigation.addEventListener('navigate', (event) => {
      if (event.destination.sameDocument) return;
      window.opened.push(event.destination.url);
      event.preventDefault();
    });
  });

  await tap(page, 'Llamar al especialista');
  await tap(page, 'Escribir al especialista');
  expect(await page.evaluate(() => window.opened)).toEqual(['tel:+34910000000', `mailto:${clinic.specialistEmail}`]);

  await page.evaluate(() => {
    window.open = () => {
      throw new Error('No app handles this link');
    };
  });
  await tap(page, 'Escribir al especialista');
  await expect(page).toShow('Este dispositivo no tiene aplicación de correo');
  await screenshot(page, 'home-narrow');
});

test('a direct route is refused by role and by module', async () => {
  const clinic = await buildClinic(server, { modules: ['profile'] });
  const page = await open(clinic.nurse, { path: '/profile/addresses/new' });
  await expect(page).toShow('Sin acceso');

  await page.goto('/surgeries');
  await expect(page).toShow('Módulo no habilitado');
  await screenshot(page, 'module-not-enabled');

  await tap(page, 'Volver');
  expect(await tilesOn(page)).toEqual(['Perfil', 'Contacto']);
});

test('a user switches client without signing out, and loses one on being removed from it', async () => {
  const north = await buildClinic(server);
  const south = await buildClinic(server, { modules: ['profile'] });
  const user = await buildUser(
    server,
    [north, south].map(({ id }) => ({ clientId: id, role: 'nurse' })),
  );
  const removeFrom = ({ id }) =>
    server.db.deleteFrom('membership').where('clientId', '=', id).where('userId', '=', user.id).execute();
  const page = await open(user);
  await tap(page, north.name);
  await tap(page, 'Ajustes');
  await expect(page).toShow('Tiene acceso a 2 centros');
  await screenshot(page, 'settings');
  await tap(page, 'Llaves de acceso');
  await page.getByRole('heading', { name: 'Llaves de acceso' }).waitFor();
  await tap(page, 'Volver');

  await tap(page, 'Cambiar de centro');
  await tap(page, south.name);
  expect(await tilesOn(page)).toEqual(['Perfil', 'Contacto']);
  await page.waitForURL('/');

  await removeFrom(south);
  await page.reload();
  await expect(page).toShow(north.name);
  expect(await tilesOn(page)).toEqual([
    'Cirugías',
    'Lentes implantadas',
    'Inventario',
    'Devoluciones',
    'Perfil',
    'Contacto',
  ]);

  await removeFrom(north);
  await page.reload();
  await signIn(page, server, user);
  await expect(page).toShow('Cuenta no habilitada, contacte con su especialista.');
});

test('an unknown user is told that the account is not enabled', async () => {
  const page = await open();

  await signIn(page, server, { email: 'nadie@clinica.example' });

  await expect(page).toShow('Cuenta no habilitada, contacte con su especialista.');
});

test('a session that the server has ended leads back to sign-in', async () => {
  const { manager } = await buildClinic(server);
  const page = await open(manager, { path: '/profile' });
  await expect(page).toShow('Predeterminada');

  await server.db.deleteFrom('session').where('userId', '=', manager.id).execute();
  await returnToApp(page);

  await expect(page).toShow('Su sesión ha terminado');
  await signIn(page, server, manager);
  await expect(page).toShow('Contacto');
});

test('a sign-out made offline ends the session on the server at the next visit', async () => {
  const { nurse } = await buildClinic(server);
  const page = await open(nurse, { path: '/settings' });
  const context = page.context();
  const refresh = () => context.request.post('/api/auth/refresh', { data: { cookie: 'app' } });
  await expect(page).toShow('Cerrar sesión');
  await context.setOffline(true);
  await expect(page).toShow('Sin conexión');

  await tap(page, 'Cerrar sesión');
  await expect(page).toShow('No podrá volver a entrar');
  await tap(page.getByRole('dialog'), 'Cerrar sesión');
  await expect(page).toShow('Enviar código');
  // Closing puts the page back online for its last moment, in which it could finish signing out.
  await page.evaluate(() => void (globalThis.fetch = () => new Promise(() => undefined)));
  await page.close();
  await context.setOffline(false);
  expect((await refresh()).status()).toBe(200);

  const nextVisit = await context.newPage();
  await Promise.all([nextVisit.waitForResponse('**/auth/sign-out-browser'), nextVisit.goto('/')]);
  expect((await refresh()).status()).toBe(401);

  await signIn(nextVisit, server, nurse);
  await tap(nextVisit, 'Ajustes');
  await tap(nextVisit, 'Cerrar sesión');
  await expect(nextVisit).toShow('Enviar código');
  expect((await refresh()).status()).toBe(401);
});

test('signing out warns of unsent work, which goes out at the next sign-in', async () => {
  const clinic = await buildClinic(server);
  const page = await open(clinic.nurse, { path: '/surgeries' });
  await tap(page, 'Nueva cirugía');
  await page.getByLabel('Código de paciente').fill('P-0730');
  await page.getByLabel('Quirófano').fill('Q3');
  await page.getByRole('radio', { name: 'Ojo izquierdo' }).click();
  await page.route('**/api/**', (route) => route.abort());
  await returnToApp(page);
  await tap(page, 'Guardar y enviar al conectar');
  await expect(page).toShow('En espera');

  await page.goto('/settings');
  await tap(page, 'Cerrar sesión');
  await expect(page).toShow('Tiene 1 registro sin enviar');
  await screenshot(page, 'sign-out');
  await tap(page.getByRole('dialog'), 'Cerrar sesión');
  await expect(page).toShow('Enviar código');

  await page.unrouteAll();
  await signIn(page, server, clinic.nurse);
  const today = { from: clinic.today(), to: clinic.today() };
  const sent = await eventually(async () => (await clinic.nurse.call('listSurgeries', today)).items[0]);
  expect(sent.patientRef).toBe('P-0730');
});
