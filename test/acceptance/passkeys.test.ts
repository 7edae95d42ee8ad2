import { fill, follow, submit } from '../support/back-office';
import { browserForFile, screenshot, signIn, tap } from '../support/browser';
import { buildAdministrator, buildClinic } from '../support/clinic';
import { takeMail } from '../support/mail';

const { server, open, openBackOffice } = browserForFile();

let devTools;
afterEach(() => devTools.detach());

/** Gives the page a fingerprint reader of Chromium's own making, until the test ends. */
async function plugInAuthenticator(page) {
  devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  const abilities = { hasResidentKey: true, hasUserVerification: true, isUserVerified: true };
  const { authenticatorId } = await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', ...abilities },
  });
  return {
    knowsFinger: (isUserVerified) => devTools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified }),
  };
}

async function signOut(page) {
  await page.goto('/settings');
  await tap(page, 'Cerrar sesión');
}

test('a passkey is added, signs its owner in, and is refused once removed', async () => {
  const clinic = await buildClinic(server);
  const page = await open(clinic.nurse, { path: '/settings' });
  await plugInAuthenticator(page);
  await tap(page, 'Llaves de acceso');
  await expect(page).toShow('Aún no tiene llaves de acceso');
  await screenshot(page, 'passkeys-empty');

  await tap(page, 'Añadir llave de acceso');
  await page.getByLabel('Nombre').fill('Mi móvil');
  await screenshot(page, 'passkeys-add');
  await tap(page, 'Crear llave');
  await expect(page).toShow('Aún sin usar');
  await screenshot(page, 'passkeys-added');
  const [link] = /http\S+/.exec((await takeMail(server, clinic.nurse.email, /llave de acceso/)).text);

  await signOut(page);
  await tap(page, 'Entrar con llave de acceso');
  await expect(page).not.toShow('Entrar con llave de acceso');

  await page.goto(link);
  await expect(page).toShow('Último uso');
  await tap(page, 'Eliminar «Mi móvil»');
  await screenshot(page, 'passkeys-remove');
  await tap(page, 'Eliminar llave');
  await expect(page).toShow('Aún no tiene llaves de acceso');

  await signOut(page);
  await tap(page, 'Entrar con llave de acceso');
  await expect(page).toShow('No se ha aceptado la llave de acceso');
  await screenshot(page, 'passkeys-refused');
});

test('a device that gives no passkey is explained, in Portuguese, and nothing typed is lost', async () => {
  const { surgeon } = await buildClinic(server);
  const page = await open(null, { path: '/settings/passkeys', locale: 'pt-PT', viewport: { width: 360, height: 640 } });
  const device = await plugInAuthenticator(page);

  await tap(page, 'Entrar com chave de acesso');
  await expect(page).toShow('Entre com um código e adicione-a nas Definições');
  await screenshot(page, 'passkeys-pt-none');
  await signIn(page, server, surgeon);

  await tap(page, 'Adicionar chave de acesso');
  await page.getByLabel('Nome').fill('Portátil do consultório de oftalmologia');
  await device.knowsFinger(false);
  await tap(page, 'Criar chave');
  await expect(page).toShow('A chave não foi criada');
  await device.knowsFinger(true);
  await tap(page, 'Criar chave');
  await expect(page).toShow('Portátil do consultório de oftalmologia');
  await screenshot(page, 'passkeys-pt-added');

  await tap(page, 'Adicionar chave de acesso');
  await page.getByLabel('Nome').fill('O mesmo portátil');
  await tap(page, 'Criar chave');
  await expect(page).toShow('Este dispositivo já tem uma chave de acesso');
  await screenshot(page, 'passkeys-pt-held');
});

test('an expired token is renewed unseen, and a session that has ended leads back to sign-in', async () => {
  const { nurse } = await buildClinic(server);
  const page = await open(nurse, { path: '/settings/passkeys' });
  await plugInAuthenticator(page);
  await tap(page, 'Añadir llave de acceso');
  await page.getByLabel('Nombre').fill('Mi móvil');

  server.clock.advance(11);
  await tap(page, 'Crear llave');
  await tap(page, 'Eliminar «Mi móvil»');

  await server.db.updateTable('appUser').set({ disabledAt: 'now' }).where('id', '=', nurse.id).execute();
  await tap(page, 'Eliminar llave');
  await expect(page).toShow('Su sesión ha terminado');
  await tap(page, 'Entrar con llave de acceso');
  await expect(page).toShow('Cuenta no habilitada, contacte con su especialista.');
});

test('an administrator gets past a page that cannot be drawn, then adds, uses and removes a passkey', async () => {
  const administrator = await buildAdministrator(server);
  const page = await openBackOffice(administrator);
  await plugInAuthenticator(page);
  await page.route('**/api/**/passkeys', (route) => route.fulfill({ json: { items: null } }));
  await follow(page, 'Llaves de acceso');
  await expect(page).toShow('No se ha podido mostrar esta página');
  await screenshot(page, 'admin-crashed');
  await page.unroute('**/api/**/passkeys');
  await tap(page, 'Reintentar');

  await tap(page, 'Añadir llave de acceso');
  await fill(page, { Nombre: 'Portátil' });
  await screenshot(page, 'admin-passkeys-add');
  await submit(page, 'Crear llave');
  expect((await takeMail(server, administrator.email, /llave de acceso/)).text).toContain('/admin/passkeys');

  await tap(page, 'Cerrar sesión');
  await expect(page).toShow('Entrar con llave de acceso');
  await screenshot(page, 'admin-passkeys-sign-in');
  await tap(page, 'Entrar con llave de acceso');
  await expect(page).toShow('Portátil');
  await screenshot(page, 'admin-passkeys');
  await tap(page, 'Eliminar llave');
  await submit(page, 'Eliminar llave');
  await expect(page).toShow('Aún no tiene llaves de acceso');
});
