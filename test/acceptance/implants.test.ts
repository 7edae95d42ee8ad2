import { drawBarcode } from '../../dev/stand-ins/draw-label';
import { browserForFile, button, scanByKeyboard, screenshot, tap } from '../support/browser';
import { buildClinic, buildProduct } from '../support/clinic';

const { server, camera, open } = browserForFile();

async function startScan(clinic, options) {
  const page = await open(clinic.nurse, options);
  await tap(page, 'Escanear lente');
  await expect(page).toShow('Escribir serie');
  return page;
}

async function scanBoth(page, { lens, injector }) {
  await camera.show(lens);
  await expect(page).toShowVerdict('green', 'Lente correcta');
  await screenshot(page, 'scan-lens');
  await camera.show(injector);
  await expect(page).toShowVerdict('green', 'Inyector compatible');
}

test('check 5: a lens and its injector are implanted, with a delivery note, and the surgery is done', async () => {
  const clinic = await buildClinic(server);
  const { surgery, lens, injector } = await clinic.prepareImplant();
  const page = await startScan(clinic);

  await scanBoth(page, { lens, injector });
  await screenshot(page, 'scan-injector');
  await tap(page, 'Confirmar implante');

  await expect(page).toShow(/DN-\d{4}-\d+/);
  expect([await clinic.statusOf(lens), await clinic.statusOf(injector)]).toEqual(['implanted', 'implanted']);
  expect((await clinic.nurse.call('getSurgery', { id: surgery.id })).status).toBe('done');
});

test('check 6: a lens scanned again on another surgery is red', async () => {
  const clinic = await buildClinic(server);
  const { lens, confirmation } = await clinic.prepareImplant();
  await clinic.nurse.call('confirmImplant', confirmation);
  await clinic.schedule({ plan: clinic.lensProduct });
  const page = await startScan(clinic);

  await camera.show(lens);

  await expect(page).toShowVerdict('red', 'Ya implantada o devuelta');
});

test('check 7: an incompatible injector is red, and confirm is disabled', async () => {
  const clinic = await buildClinic(server);
  const { lens } = await clinic.prepareImplant();
  const wrongInjector = await clinic.stock(await buildProduct(server, { kind: 'injector' }), {
    serial: null,
    lot: 'FAB7',
  });
  const page = await startScan(clinic);

  await camera.show(lens);
  await expect(page).toShow('Ahora escanee el inyector');
  await camera.show(wrongInjector);

  await expect(page).toShowVerdict('red', 'Inyector no compatible');
  await screenshot(page, 'scan-wrong-injector');
  expect(await button(page, 'Confirmar implante').isDisabled()).toBe(true);
});

test('check 8: with auto-restock on, confirming orders one more', async () => {
  const clinic = await buildClinic(server, { autoRestock: true });
  const units = await clinic.prepareImplant();
  const page = await startScan(clinic);

  await scanBoth(page, units);
  await tap(page, 'Confirmar implante');

  await expect(page).toShow('Entrega prevista');
  await screenshot(page, 'delivery-note');
  expect((await clinic.orders()).filter(({ origin }) => origin === 'restock')).toMatchObject([
    { qty: 1, product: clinic.lensProduct },
  ]);
});

test('a wrong lens shown after the right one takes the green away, and needs a typed reason', async () => {
  const clinic = await buildClinic(server);
  const { lens } = await clinic.prepareImplant();
  const wrong = await clinic.stock(
    await buildProduct(server, { model: clinic.lensProduct.model, dioptre: '12.00', preloaded: true }),
  );
  const page = await startScan(clinic);
  await camera.show(lens);
  await expect(page).toShow('Lente correcta');

  await camera.show(wrong);
  await expect(page).toShowVerdict('red', 'El tipo de lente difiere del pedido');
  await expect(page).not.toShow('Lente correcta');
  await screenshot(page, 'scan-wrong-lens');
  await tap(page, 'Usar esta lente e indicar el motivo');
  await page.getByLabel('Motivo', { exact: true }).fill('Nueva biometría');
  await tap(page, /^Usar esta lente$/);
  await tap(page, 'Confirmar implante');

  await expect(page).toShow('Motivo indicado');
  await expect(page).toShow('Nueva biometría');
});

test('a keyboard scanner needs no tap, and "Try again" after a lost reply shows the one note', async () => {
  const clinic = await buildClinic(server);
  const { lens } = await clinic.prepareImplant();
  const injector = await clinic.stock(clinic.injectorProduct, { lot: 'L21' });
  const page = await startScan(clinic);
  await page.route('**/implants/confirm', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await scanByKeyboard(page, lens);
  await scanByKeyboard(page, injector);
  await expect(page).toShowVerdict('green', 'Inyector compatible');
  await tap(page, 'Confirmar implante');
  await tap(page, 'Reintentar');

  const { number } = await server.db
    .selectFrom('deliveryNote')
    .select('number')
    .where('clientId', '=', clinic.id)
    .executeTakeFirst();
  await expect(page).toShow(number);
});

test("a maker's own barcode offers its lens, which is then amber", async () => {
  const clinic = await buildClinic(server);
  await clinic.schedule({ plan: clinic.lensProduct });
  await clinic.stock(clinic.lensProduct, { serial: '7001234567' });
  const page = await startScan(clinic);

  camera.showPicture(await drawBarcode('AUR000021070012345670529'));
  await tap(page, 'Serie 7001234567');

  await expect(page).toShowVerdict('amber', 'Compare los datos con la caja');
});

test('with the camera denied, the app says why it asks and takes a typed serial', async () => {
  const clinic = await buildClinic(server);
  const { lens } = await clinic.prepareImplant();
  const page = await startScan(clinic, { permissions: [] });
  await expect(page).toShow('La necesitamos solo para leer el código');
  await screenshot(page, 'camera-denied');

  await tap(page, 'Escribir serie');
  await page.getByLabel('Número de serie').fill(lens.serial.toLowerCase());
  await tap(page, 'Comprobar');

  await expect(page).toShowVerdict('amber', 'Compare los datos con la caja');
});
