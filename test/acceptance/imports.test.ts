import { browserForFile, screenshot, tap } from '../support/browser';
import { buildAdministrator, buildClinic } from '../support/clinic';

const { server, openBackOffice } = browserForFile();

const choose = (page, name, text) =>
  page.locator('input[type=file]').setInputFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });

test('a stock file is refused, corrected, previewed and imported', async () => {
  const { id, code, lensProduct } = await buildClinic(server);
  const fileWith = (secondUnit) =>
    `Cliente;Almacén;GTIN;Número de serie;Fecha de caducidad;Notas\n${code};Quirófano;${lensProduct.gtin};A1;31/05/2099\n${code};Quirófano;${secondUnit}`;
  const corrected = fileWith(`${lensProduct.gtin};A2;30/06/2099`);
  const units = () => server.db.selectFrom('stockItem').select('id').where('clientId', '=', id).execute();
  const page = await openBackOffice(await buildAdministrator(server));
  await page.getByRole('link', { name: 'Importar' }).click();
  await page.getByRole('tab', { name: 'Existencias' }).click();

  const [template] = await Promise.all([page.waitForEvent('download'), tap(page, 'Plantilla XLSX')]);
  expect(template.suggestedFilename()).toBe('existencias.xlsx');

  await choose(page, 'existencias.csv', fileWith('8,43E+12;A2;06/30/2099'));
  await expect(page).toShow(/notación científica/);
  await screenshot(page, 'admin-import-errors');

  await choose(page, 'existencias.csv', corrected);
  await expect(page).toShow('30/06/2099');
  await screenshot(page, 'admin-import-preview');
  expect(await units()).toEqual([]);

  await server.runtime.database.transact(async (db) => {
    await db.selectFrom('client').select('id').where('id', '=', id).forUpdate().execute();
    await tap(page, 'Confirmar la importación');
    await expect(page).toShow('Guardando…');
    await screenshot(page, 'admin-import-progress');
  });
  await expect(page).toShow('Importación terminada');
  expect(await units()).toHaveLength(2);

  await choose(page, 'existencias.csv', corrected);
  await expect(page).toShow('Este archivo no cambia nada');
  await page.getByText('PT', { exact: true }).click();
  await expect(page).toShow('Este ficheiro não altera nada');
  await screenshot(page, 'admin-import-unchanged-pt');
});
