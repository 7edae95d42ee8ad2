import { plusDays } from '@iol/domain';
import { browserForFile, button, scanByKeyboard, screenshot, scrollTo, tap } from '../support/browser';
import { buildClinic, buildProduct } from '../support/clinic';
import { recallSerials, stockMany } from '../support/shelf';

const { server, open, camera } = browserForFile();

test('the tree counts and marks the shelf, a search or a scan leads to the history, and offline it all stays', async () => {
  const clinic = await buildClinic(server, { warehouses: ['Almacén de quirófano', 'Consulta'] });
  const mono = await buildProduct(server, { model: 'Aura Mono', dioptre: '21.50' });
  const inDays = (days) => plusDays(clinic.today(), days);
  await clinic.stock(mono, { serial: 'SN7K2' });
  await clinic.nurse.call('takeFromShelf', { surgeryId: (await clinic.schedule()).id, productId: mono.id });
  await clinic.stock(mono, { serial: 'SN8D1', expiry: inDays(20) });
  await clinic.stock(mono, { serial: 'SN9C4', expiry: inDays(-1) });
  const toric = await clinic.stock(await buildProduct(server, { model: 'Aura Tórica', cylinder: '2.25' }), {
    serial: 'T55',
  });
  await recallSerials(server, toric.product, ['T55']);
  await stockMany(server, clinic, await buildProduct(server, { kind: 'injector', model: 'AuraJet' }), 12, () => ({
    lot: 'FAB45',
  }));
  const page = await open(clinic.nurse);

  await expect(button(page, 'Inventario')).toShow('14 unidades 1 retirada');
  await tap(page, 'Inventario');
  await expect(button(page, 'Almacén de quirófano')).toShow('14');
  await expect(page).toShow('Almacén vacío');
  await screenshot(page, 'inventory');
  await tap(page, 'AuraJet');
  await expect(button(page, 'Lote FAB45')).toShow('12 unidades');
  await tap(page, 'Aura Tórica');
  await expect(button(page, '+21,00 D cil. +2,25 D, 1 retirada, 0 unidades utilizables')).toShow('1 retirada');
  await tap(page, 'Aura Mono');
  await tap(page, '+21,50 D, 1 caducada, 1 caduca pronto, 2 unidades utilizables');
  await expect(button(page, 'SN9C4')).toShow('Caducada');
  await screenshot(page, 'inventory-open');

  await page.getByLabel('Buscar por serie o lote').fill('sn7');
  await expect(page).toShow('Aura Mono +21,50 D');
  await screenshot(page, 'inventory-search');
  await tap(page, 'SN7K2');
  for (const event of ['Recepción', 'Asignación a una cirugía']) await expect(page).toShow(event);
  await screenshot(page, 'inventory-unit');
  await tap(page, /^Volver/);
  await tap(page, 'Borrar la búsqueda');

  await tap(page, 'Escanear un código');
  await expect(page).toShow('Escribir serie');
  await scanByKeyboard(page, 'DESCONOCIDA');
  await expect(page).toShow('No está en su stock');
  await screenshot(page, 'inventory-scan');
  await camera.show(toric);
  await expect(page).toShow('Retirada del mercado');

  await page.context().setOffline(true);
  await tap(page, /^Volver/);
  await expect(page).toShow('Sin conexión, última actualización');
  await expect(button(page, 'SN8D1')).toShow('Caduca pronto');
  await screenshot(page, 'inventory-offline');
});

test('a power with many pages scrolls to its last unit, with no row over another, and keeps its place', async () => {
  const clinic = await buildClinic(server);
  await stockMany(server, clinic, clinic.lensProduct, 160, (n) => ({ serial: `Z${1000 + n}` }));
  const page = await open(clinic.manager, {
    path: '/inventory',
    locale: 'pt-PT',
    viewport: { width: 320, height: 800 },
  });
  await tap(page, clinic.lensProduct.model);
  await tap(page, '+21,00 D');
  await button(page, 'Z1000').hover();

  await scrollTo(button(page, 'Z1159'));

  await page.waitForFunction(() => {
    const rows = [...document.querySelectorAll('[role=button]')].filter((row) => /^Z\d/.test(row.textContent));
    const boxes = rows.map((row) => row.getBoundingClientRect()).filter(({ top }) => top > 0);
    boxes.sort((one, other) => one.top - other.top);
    return boxes.length > 3 && boxes.slice(1).every(({ top }, index) => Math.abs(top - boxes[index].bottom) <= 2);
  });
  await screenshot(page, 'inventory-long-pt');

  await tap(page, 'Z1159');
  await expect(page).toShow('Receção');
  await tap(page, 'Voltar');
  await expect(page).toShow('Z1158');
});
