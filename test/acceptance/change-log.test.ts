import readExcelFile from 'read-excel-file/node';
import { follow } from '../support/back-office';
import { browserForFile, download, screenshot, tap } from '../support/browser';
import { buildAdministrator, buildClinic } from '../support/clinic';

const { server, openBackOffice } = browserForFile();

async function filterByClient(page, { name }) {
  await page.getByPlaceholder('Cliente').click();
  await page.getByRole('option', { name }).click();
}

test("in Portuguese, one client's changes are found and its stock is exported", async () => {
  const [clinic, other] = [await buildClinic(server), await buildClinic(server)];
  const [unit] = [await clinic.stock(), await other.stock()];
  const administrator = await buildAdministrator(server);
  const client = await administrator.call('getClient', { clientId: clinic.id });
  await administrator.call('editClient', { ...client, clientId: clinic.id, sector: 'public', modules: ['surgeries'] });
  await administrator.call('correctUnit', { id: unit.id, expiry: '2090-05-31', reason: 'Erro de digitação' });
  const file = `client,warehouse,gtin,serial,expiry\n${other.code},Central,${unit.gtin},A1,2090-01-31`;
  await administrator.call('importFile', { kind: 'stock' }, { file });

  const page = await openBackOffice(administrator, { path: '/changes', locale: 'pt-PT' });
  await expect(page.getByRole('row', { name: 'Importou um ficheiro' })).toShow('Novos: 1');
  await screenshot(page, 'admin-changes-pt');
  await filterByClient(page, clinic);
  await expect(page.getByRole('table')).not.toShow('Importou um ficheiro');
  await expect(page.getByRole('row', { name: 'Editou um cliente' })).toShow('Setor: Privado → Público');
  await tap(page, 'Até');
  for (let months = 0; months < 2; months++) await tap(page, 'Anterior');
  await tap(page, /^15 /);
  await expect(page).toShow('Não há alterações');

  await follow(page, 'Exportar');
  await page.getByRole('heading', { name: 'Exportar' }).waitFor();
  await filterByClient(page, clinic);
  const workbook = await download(page, 'Descarregar Stock em Excel');
  await tap(page, 'Desde');
  await screenshot(page, 'admin-exports-pt');

  const [{ data }] = await readExcelFile(workbook);
  expect(data).toEqual([
    expect.arrayContaining(['Armazém']),
    expect.arrayContaining([unit.gtin, unit.serial, 'Em stock']),
  ]);
});
