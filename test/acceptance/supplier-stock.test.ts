import { formatDay, plusDays } from '@iol/domain';
import { browserForFile, screenshot, tap } from '../support/browser';
import { buildAdministrator, buildClinic } from '../support/clinic';
import { stockMany } from '../support/shelf';

const { server, openBackOffice } = browserForFile();

test("the supplier sees what expires soon, finds a serial and corrects the unit's label", async () => {
  const [clinic, other] = [await buildClinic(server), await buildClinic(server)];
  const expiring = await other.stock(undefined, { expiry: plusDays(clinic.today(), 20) });
  const unit = await clinic.stock();
  await stockMany(server, clinic, clinic.injectorProduct, 12, () => ({ lot: 'K4410' }));
  const recall = { reference: 'R-1', productIds: [unit.product.id], lots: ['L2301'], openedAt: 'now' };
  await server.db.insertInto('recall').values(recall).execute();

  const page = await openBackOffice(await buildAdministrator(server));
  await page.getByRole('link', { name: '1 Unidades que caducan pronto' }).click();
  await expect(page).toShow(expiring.serial);
  await expect(page).not.toShow(unit.serial);
  await screenshot(page, 'admin-stock-expiring');
  await page.getByRole('link', { name: 'Existencias' }).click();
  await expect(page).toShow('Lote K4410');
  await screenshot(page, 'admin-stock');

  await page.getByLabel('Número de serie o lote').fill(unit.serial);
  await expect(page).not.toShow(expiring.serial);
  await page.getByRole('link', { name: unit.serial }).click();
  await expect(page).toShow('queda bloqueada');
  await tap(page, 'Corregir lote o caducidad');
  const [dialog, expiry] = [page.getByRole('dialog'), plusDays(unit.expiry, 31)];
  await dialog.getByLabel('Lote').fill('L2307');
  await dialog.getByLabel('Caducidad').fill(formatDay(expiry));
  await dialog.getByLabel('Motivo').fill('Foto de la caja');
  await screenshot(page, 'admin-unit-correct');
  await tap(page, 'Guardar');

  await expect(page).toShow(`Lote: — → L2307 · Caducidad: ${formatDay(unit.expiry)} → ${formatDay(expiry)}`);
  await expect(page).not.toShow('Retirada del mercado');
  await screenshot(page, 'admin-unit');
  await page.goBack();
  expect(await page.getByLabel('Número de serie o lote').inputValue()).toBe(unit.serial);
});
