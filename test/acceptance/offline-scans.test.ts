import { plusDays } from '@iol/domain';
import { browserForFile, button, scanByKeyboard, screenshot, tap } from '../support/browser';
import { buildClinic, buildProduct } from '../support/clinic';

const { server, camera, open } = browserForFile();

// The page itself still loads, as on a phone, where the app is installed.
const cutOff = (page) => page.route('**/api/**', (route) => route.abort());
async function reconnect(page) {
  await page.unroute('**/api/**');
  await page.evaluate(() => dispatchEvent(new Event('online')));
}

async function startScanOffline(clinic, device) {
  const page = await open(clinic.nurse, device);
  await button(page, /Escanear lente|Ler a lente/).waitFor();
  await Promise.all([
    page.waitForEvent('requestfinished', (request) => request.url().endsWith('/products')),
    tap(page, /Escanear lente|Ler a lente/),
  ]);
  await expect(page).toShow(/Escribir serie|Escrever série/);
  await cutOff(page);
  return page;
}

const implantsOf = (clinic) => server.db.selectFrom('implant').selectAll().where('clientId', '=', clinic.id).execute();

test('a scan made offline survives a restart, and is confirmed later with the time it was made', async () => {
  const clinic = await buildClinic(server);
  const { lens, injector } = await clinic.prepareImplant();
  const page = await startScanOffline(clinic);

  await camera.show(lens);
  await expect(page).toShow('Se necesita conexión para validar');
  await screenshot(page, 'offline-lens');
  await camera.show(injector);
  await expect(page).toShow(injector.serial);
  await expect(page).not.toShow('Lente correcta');
  const afterScanning = Date.now();
  await tap(page, 'Validar más tarde');
  await expect(page).toShow('1 escaneo sin confirmar');
  await page.reload();
  await expect(page).toShow('1 escaneo sin confirmar. Se necesita conexión');
  await screenshot(page, 'offline-home');

  await reconnect(page);
  await tap(page, lens.serial);
  await expect(page).toShowVerdict('green', 'Lente correcta');
  await screenshot(page, 'offline-reconnected');
  expect(await implantsOf(clinic)).toEqual([]);
  await tap(page, 'Confirmar implante');

  await expect(page).toShow(/DN-\d{4}-\d+/);
  const implants = await implantsOf(clinic);
  expect(implants).toMatchObject([{ lensItemId: lens.id, injectorItemId: injector.id }]);
  expect(Date.parse(implants[0].implantedAt)).toBeLessThan(afterScanning);
});

test('offline, a wrong power and an expired box are red, and are discarded only after a question', async () => {
  const clinic = await buildClinic(server);
  await clinic.prepareImplant();
  const wrong = await clinic.stock(await buildProduct(server, { model: clinic.lensProduct.model, dioptre: '12.00' }));
  const expired = await clinic.stock(clinic.lensProduct, { expiry: plusDays(clinic.today(), -3) });
  const page = await startScanOffline(clinic, { locale: 'pt-PT' });

  await scanByKeyboard(page, wrong);
  await expect(page).toShowVerdict('red', /difere/);
  await screenshot(page, 'offline-wrong-power');
  await scanByKeyboard(page, expired);
  await expect(page).toShowVerdict('red', /validade/);

  await tap(page, 'Descartar esta leitura');
  await expect(page).toShow('apenas se esta lente não foi implantada');
  await screenshot(page, 'offline-discard');
  await tap(page, /^Descartar$/);

  await expect(page).not.toShow(expired.serial);
  await expect(page).toShow(wrong.serial);
});

test('a queued lens that a colleague has booked meanwhile reads as already recorded', async () => {
  const clinic = await buildClinic(server);
  const { lens, confirmation } = await clinic.prepareImplant();
  const page = await startScanOffline(clinic);
  await scanByKeyboard(page, lens);
  await expect(page).toShow('Se necesita conexión para validar');

  await clinic.surgeon.call('confirmImplant', confirmation);
  await reconnect(page);

  await expect(page).toShow('Ya registrada en esta cirugía');
  await expect(page).toShow(clinic.surgeon.fullName);
  await screenshot(page, 'offline-already-recorded');
  await tap(page, 'Hecho');
  await expect(page).toShow('Contacto');
  await expect(page).not.toShow('sin confirmar');
  expect(await implantsOf(clinic)).toHaveLength(1);
});
