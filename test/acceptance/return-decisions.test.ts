import { rowOf, submit } from '../support/back-office';
import { browserForFile, screenshot, tap } from '../support/browser';
import { buildAdministrator, buildClinic } from '../support/clinic';
import { adjust, lostUnit, moveInLedger } from '../support/losses';

const { server, open, openBackOffice } = browserForFile();

test('the supplier rejects one line and accepts the rest, and the clinic sees why', async () => {
  const clinic = await buildClinic(server);
  const units = [await clinic.stock(), await clinic.stock(), await clinic.stock()];
  const reasons = ['wrong_power', 'damaged_pack', 'not_needed'];
  await clinic.nurse.call('requestReturn', {
    lines: units.map(({ id }, index) => ({ stockItemId: id, reason: reasons[index] })),
  });

  const page = await openBackOffice(await buildAdministrator(server));
  await page.getByRole('link', { name: '1 Devoluciones por decidir' }).click();
  await expect(page).toShow('Envase dañado');
  await screenshot(page, 'admin-returns');
  await page.getByRole('link', { name: 'Devolución n.º' }).click();
  await tap(rowOf(page, units[0].serial), 'Rechazar');
  await page.getByLabel('Comentario').fill('Es una potencia habitual: consérvenla.');
  await submit(page, 'Rechazar');
  await expect(page).toShow('Rechazada');
  await screenshot(page, 'admin-return');
  await tap(page, 'Aceptar lo pendiente');
  await expect(page).toShow('1 unidad sale del depósito, sin opción de reenvío');
  await screenshot(page, 'admin-return-accept');
  await submit(page, 'Aceptar');

  expect(await Promise.all(units.map(clinic.statusOf))).toEqual(['in_stock', 'returned', 'returned']);
  const phone = await open(clinic.manager);
  await tap(phone, 'Devoluciones');
  await expect(phone).toShow('Comentario del proveedor: Es una potencia habitual: consérvenla.');
  await expect(phone).toShow('Aceptada en parte');
  await screenshot(phone, 'returns-decided');
});

test('losses are billed, written off and collected, in Portuguese', async () => {
  const clinic = await buildClinic(server);
  const [missing, damaged] = [await lostUnit(clinic), await lostUnit(clinic, 'damaged')];
  const foundMeanwhile = await lostUnit(clinic);
  const neverCame = await clinic.stock(undefined, { status: 'in_transit' });
  await moveInLedger(server, neverCame, 'received', 'missing');

  const page = await openBackOffice(await buildAdministrator(server), { locale: 'pt-PT' });
  await page.getByRole('link', { name: '4 Perdas por resolver' }).click();
  await expect(rowOf(page, neverCame.serial)).toShow('No transporte');
  await screenshot(page, 'admin-losses');
  await tap(rowOf(page, neverCame.serial), 'Abater');
  await submit(page, 'Abater');
  await expect(page).not.toShow(neverCame.serial);
  await tap(rowOf(page, foundMeanwhile.serial), 'Faturar');
  await adjust(clinic, foundMeanwhile, 'found');
  await tap(page.getByRole('dialog'), 'Faturar');
  await expect(page).not.toShow(foundMeanwhile.serial);
  await expect(page).toShow('a unidade apareceu');
  await submit(page, 'Voltar');
  await page.getByLabel('Escolher as visíveis').check();
  await tap(page, 'Faturar');
  await expect(page).toShow('São emitidos 2 registos de consumo');
  await screenshot(page, 'admin-losses-bill');
  await submit(page, 'Faturar');
  await expect(page).toShow('Não há perdas por resolver');

  await adjust(clinic, missing, 'found');
  await page.getByText('Recuperadas').click();
  await expect(rowOf(page, missing.serial)).toShow(/DN-\d{4}-00001, anulado/);
  await screenshot(page, 'admin-losses-recovered');

  await page.getByText('Por levantar').click();
  await expect(page).toShow(damaged.serial);
  await screenshot(page, 'admin-losses-collect');
  await tap(page, 'Registar levantamento');
  await submit(page, 'Registar levantamento');
  expect(await clinic.statusOf(damaged)).toBe('returned');
});
