import { browserForFile, scanByKeyboard, screenshot, tap } from '../support/browser';
import { buildAdministrator, buildClinic } from '../support/clinic';
import { newBox, newCartridge, ship } from '../support/shipments';

const { server, camera, open } = browserForFile();
let supplier, clinic;
beforeEach(async () => ([supplier, clinic] = await Promise.all([buildAdministrator(server), buildClinic(server)])));

test('a shipment is received by scanning, and only its differences reach the supplier', async () => {
  const [good, broken, short, stranger] = [1, 2, 3, 4].map(() => newBox(clinic));
  await ship(supplier, clinic, [good, broken, short, newCartridge(clinic, 12)]);
  const page = await open(clinic.manager);
  await expect(page).toShow('15 unidades por recibir');
  await screenshot(page, 'receiving-home');
  await tap(page, '1 envío en camino');
  await expect(page).toShow(good.serial);
  await screenshot(page, 'receiving-shipment');
  await tap(page, 'Recibir escaneando');
  await expect(page).toShow('0 de 15');

  await scanByKeyboard(page, broken);
  await page.getByRole('checkbox', { name: 'Ha llegado dañada' }).click();
  await camera.show(good);
  await expect(page).toShow('2 de 15');
  camera.showNothing();
  for (const code of [newCartridge(clinic), stranger, 'NHC-448812']) await scanByKeyboard(page, code);
  await tap(page, 'Entendido');
  await tap(page, 'Han llegado las 12');
  await expect(page).toShow('14 de 15');
  await screenshot(page, 'receiving-scan');
  await page.reload();
  await expect(page).toShow('La lista incluye lo que dejó sin enviar');
  await tap(page, 'Terminar recepción');
  await expect(page).toShow('¿Qué pasa con las que no ha escaneado?');
  await screenshot(page, 'receiving-finish');
  await tap(page, 'No han llegado');

  await expect(page).toShow('Recibidas en buen estado: 13 de 15');
  await screenshot(page, 'receiving-done');
  expect((await supplier.call('listReceivingDifferences', { clientId: clinic.id })).items).toMatchObject([
    { kind: 'unexpected', serial: stranger.serial },
    { kind: 'damaged', serial: broken.serial },
    { kind: 'missing', serial: short.serial },
  ]);
});

test('in Portuguese, one of two shipments is received whole from the inventory', async () => {
  const [first, second] = [await ship(supplier, clinic), await ship(supplier, clinic)];
  const page = await open(clinic.nurse, { path: '/inventory', locale: 'pt-PT', viewport: { width: 320, height: 640 } });
  await expect(page).toShow('2 envios a caminho');
  await screenshot(page, 'receiving-inventory');
  await tap(page, '2 envios a caminho');
  await expect(page).toShow(second.document);
  await screenshot(page, 'receiving-list');
  await tap(page, first.document);
  await tap(page, 'Receber tudo');
  await screenshot(page, 'receiving-whole');
  await tap(page, 'Confirmar receção');

  await expect(page).toShow('Recebidas em bom estado: 1 de 1');
  expect(await Promise.all([first.lines[0], second.lines[0]].map(clinic.statusOf))).toEqual(['in_stock', 'in_transit']);
});

test('a lens and an injector still in transit are received in theatre, and checked again', async () => {
  await clinic.schedule({ plan: clinic.lensProduct });
  const [lens, cartridge] = [newBox(clinic), newCartridge(clinic, 2)];
  const { lines } = await ship(supplier, clinic, [lens, cartridge]);
  const page = await open(clinic.nurse);
  await tap(page, 'Escanear lente');

  await camera.show(lens);
  await expect(page).toShowVerdict('red', 'Aún no se ha recibido');
  await screenshot(page, 'receiving-theatre');
  await tap(page, 'Recibir ahora');
  await expect(page).toShowVerdict('green', 'Lente correcta');
  await camera.show(cartridge);
  await tap(page, 'Recibir ahora');
  await tap(page, 'Confirmar implante');

  await expect(page).toShow(/DN-\d{4}/);
  expect(await clinic.statusOf(lines[0])).toBe('implanted');
});
