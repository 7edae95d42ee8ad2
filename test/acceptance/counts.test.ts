import { plusDays } from '@iol/domain';
import { PNG } from 'pngjs';
import { drawLabel } from '../../dev/stand-ins/draw-label';
import { browserForFile, pick, scanByKeyboard, screenshot, tap } from '../support/browser';
import { buildClinic, buildProduct } from '../support/clinic';
import { startCount, summaryOf } from '../support/counts';
import { stockMany } from '../support/shelf';

const { server, camera, open } = browserForFile();

const serialsUpTo = (count) => Array.from({ length: count }, (_, index) => `K${index}`);

async function stockSerials(clinic, serials, product = clinic.lensProduct) {
  await stockMany(server, clinic, product, serials.length, (index) => ({ serial: serials[index] }));
}

const noCamera = { permissions: [] };

test('600 units by keyboard, offline and reloaded midway while a lens is implanted, give the planted differences', async () => {
  const clinic = await buildClinic(server, { warehouses: ['Almacén de quirófano', 'Almacén central'] });
  const { rep, stock, lensProduct, injectorProduct } = clinic;
  const serials = serialsUpTo(589);
  const [absent, alsoAbsent, inTheatre, ...present] = serials;
  await stockSerials(clinic, serials);
  await stockMany(server, clinic, injectorProduct, 9, () => ({ lot: 'C9' }));
  const cartridge = await stock(injectorProduct, { serial: null, lot: 'C9' });
  const expired = await stock(lensProduct, { expiry: plusDays(clinic.today(), -3) });
  const misplaced = await stock(lensProduct, { warehouseId: clinic.warehouseIds[1] });
  const lost = await stock();
  await rep.call('adjustStock', { lines: [{ stockItemId: lost.id }], finding: 'missing', comment: 'No está' });

  const page = await open(rep, { ...noCamera, serviceWorkers: 'allow', path: `/rep-stock/${clinic.id}` });
  for (const name of ['Recuentos', 'Nuevo recuento']) await tap(page, name);
  await pick(page, 'Almacén', 'Almacén de quirófano');
  await screenshot(page, 'count-new');
  await tap(page, 'Empezar a contar');
  await expect(page).toShow('0 de 600');
  await scanByKeyboard(page, ...present.slice(0, 50));
  await tap(page, 'Revisar diferencias');
  await expect(page).toShow('No localizadas (550)');
  await tap(page, 'Volver');
  await expect(page).not.toShow('sin enviar');

  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await scanByKeyboard(page, ...present.slice(40, 412));
  await expect(page).toShow('412 de 600');
  const { id: surgeryId } = await clinic.schedule();
  const implant = { surgeryId, lensSerial: inTheatre, injectorItemId: cartridge.id, restock: false };
  expect(await clinic.nurse.call('confirmImplant', implant)).toMatchObject({ ok: true });

  await page.reload();
  await expect(page).toShow('412 de 600');
  await scanByKeyboard(page, ...present.slice(412), expired, misplaced, lost, cartridge);
  await tap(page, 'Cantidad: 1');
  await page.getByRole('textbox', { name: 'Cantidad' }).fill('9');
  await tap(page, 'Guardar');
  await expect(page).toShow('596 de 600');
  await screenshot(page, 'count-scanning');

  await page.context().setOffline(false);
  await tap(page, 'Revisar diferencias');
  await expect(page).toShow('Unidades contadas: 596 de 598');
  await tap(page, lost.serial);
  await page.getByLabel('Comentario propio').fill('Estaba detrás del cajón');
  await screenshot(page, 'count-decision');
  await tap(page, 'Hecho');
  await screenshot(page, 'count-review');
  for (const name of ['Cerrar recuento', 'Confirmar cierre']) await tap(page, name);
  await expect(page).toShow('Este dato es obligatorio');
  await page.getByLabel('Comentario para 3 ajustes').fill('Recuento trimestral');
  await screenshot(page, 'count-closing');
  await tap(page, 'Confirmar cierre');
  await expect(page).toShow('Ajustada: Recuento trimestral');
  await screenshot(page, 'count-report');

  const [{ id }] = (await clinic.manager.call('listCounts')).items;
  const { differences } = await clinic.manager.call('getCountReport', { id });
  expect(differences.map(({ kind, serial, comment }) => [kind, serial, comment]).sort()).toEqual([
    ['elsewhere', misplaced.serial, 'Recuento trimestral'],
    ['expired', expired.serial, null],
    ['found', lost.serial, 'Estaba detrás del cajón'],
    ['missing', absent, 'Recuento trimestral'],
    ['missing', alsoAbsent, 'Recuento trimestral'],
  ]);
});

test('the camera, with several labels in one frame, and the keyboard give the same count', async () => {
  const clinic = await buildClinic(server);
  const { stock, lensProduct, injectorProduct } = clinic;
  const [lens, absent] = [await stock(lensProduct, { lot: 'L21' }), await stock()];
  const boxes = [lens, await stock(injectorProduct, { serial: null, lot: 'C9' }), { ...lens, serial: 'AJENA1' }];
  const frame = new PNG({ width: 780, height: 260 });
  frame.data.fill(255);
  for (const [index, box] of boxes.entries()) {
    const label = PNG.sync.read(await drawLabel(box));
    PNG.bitblt(label, frame, 0, 0, label.width, label.height, index * 260, 0);
  }

  const page = await open(clinic.rep, { path: `/rep-stock/${clinic.id}/counts` });
  async function countAndAbandon(scanAll) {
    for (const name of ['Nuevo recuento', 'Empezar a contar']) await tap(page, name);
    await expect(page).toShow('0 de 3');
    await scanAll();
    for (const text of ['2 de 3', '1 no prevista']) await expect(page).toShow(text);
    await tap(page, 'Revisar diferencias');
    await expect(page).toShow('Sin registro en este centro (1)');
    const [{ id }] = (await clinic.rep.call('listCounts')).items;
    const review = await clinic.rep.call('getCountReview', { id });
    for (const name of ['Volver', 'Abandonar recuento']) await tap(page, name);
    await tap(page.getByRole('dialog'), 'Abandonar recuento');
    await expect(page).toShow('Abandonado');
    return review;
  }

  const byKeyboard = await countAndAbandon(() => scanByKeyboard(page, ...boxes));
  expect(summaryOf(byKeyboard)).toEqual([`missing ${absent.serial}`, 'unknown AJENA1']);
  expect(await countAndAbandon(() => camera.showPicture(PNG.sync.write(frame)))).toEqual(byKeyboard);
});

test('among 4,000 units no scan is dropped, one is picked and one undone, and the clinic reads the report', async () => {
  const clinic = await buildClinic(server);
  const serials = serialsUpTo(3998);
  await stockSerials(clinic, serials);
  const toric = await buildProduct(server, { model: 'Aura Tórica', cylinder: '1.50' });
  const [picked, undone] = [await clinic.stock(toric), await clinic.stock(toric)];
  const count = await startCount(clinic);
  for (let start = 100; start < serials.length; start += 500) {
    const batch = serials.slice(start, start + 500);
    await count.scan(...batch.map((serial) => ({ ...picked, gtin: clinic.lensProduct.gtin, serial })));
  }

  const page = await open(clinic.rep, {
    ...noCamera,
    locale: 'pt-PT',
    path: `/rep-stock/${clinic.id}/counts/${count.id}`,
  });
  await expect(page).toShow('3898 de 4000');
  await scanByKeyboard(page, toric.gtin, ...serials.slice(0, 100), toric.gtin, undone.serial);
  await expect(page).toShow('3999 de 4000');
  await expect(page).toShow('1 caixa por escolher');
  await screenshot(page, 'count-pick');
  await tap(page, picked.serial);
  await expect(page).toShow('4000 de 4000');
  await screenshot(page, 'count-complete');
  await tap(page, `Desfazer: Série ${undone.serial}`);
  for (const name of ['Rever diferenças', undone.serial]) await tap(page, name);
  await page.getByRole('checkbox', { name: 'Acertar ao fechar' }).click();
  for (const name of ['Concluir', 'Fechar contagem', 'Confirmar fecho']) await tap(page, name);
  await expect(page).toShow('Relatório de contagem');
  expect(await clinic.statusOf(undone)).toBe('in_stock');

  const manager = await open(clinic.manager, { locale: 'pt-PT', path: '/inventory' });
  await tap(manager, 'Contagens');
  await expect(manager).toShow('Fechada');
  await screenshot(manager, 'count-list');
  await tap(manager, 'Fechada');
  for (const text of ['3999 de 4000', 'Em falta (1)', 'Sem acerto']) await expect(manager).toShow(text);
  const [pdf] = await Promise.all([manager.waitForResponse(/\/pdf$/), tap(manager, 'Abrir PDF')]);
  expect(pdf.headers()['content-type']).toBe('application/pdf');
});
