import { browserForFile, button, pick, screenshot, tap } from '../support/browser';
import { buildClinic, buildUser } from '../support/clinic';
import { stockMany } from '../support/shelf';

const { server, open } = browserForFile();

async function repOfTwo() {
  const clinics = [];
  for (const letter of 'XYZW') clinics.push(await buildClinic(server, { name: `Clínica ${letter}` }));
  const rep = await buildUser(
    server,
    ['rep', 'rep', 'manager'].map((role, index) => ({ clientId: clinics[index].id, role })),
  );
  return { x: clinics[0], y: clinics[1], rep };
}

test('check 12: a rep of X and Y picks only those, and cannot mark a unit missing without a comment', async () => {
  const { y, rep } = await repOfTwo();
  const lens = await y.stock();
  const page = await open(rep);
  await tap(page, 'Clínica X');
  await tap(page, 'Stock del delegado');

  await expect(page).toShow('Clínica Y');
  expect((await button(page, 'Clínica').allInnerTexts()).map((text) => text.split('\n')[0])).toEqual([
    'Clínica X',
    'Clínica Y',
  ]);
  await screenshot(page, 'rep-clients');
  for (const row of ['Clínica Y', lens.product.model, '+21,00 D', lens.serial, 'Ajustar']) await tap(page, row);
  await page.getByRole('radio', { name: 'No localizada', exact: true }).click();
  await tap(page, 'Guardar ajuste');
  await expect(page).toShow('Este dato es obligatorio');
  await screenshot(page, 'rep-adjust');
  expect(await y.statusOf(lens)).toBe('in_stock');

  await page.getByLabel('Comentario').fill('No está en el estante');
  await tap(page, 'Guardar ajuste');
  await expect(page).toShow(rep.fullName);
  await screenshot(page, 'rep-unit');
  expect(await y.statusOf(lens)).toBe('missing');
  await tap(page, 'Volver');
  await expect(page).toShow('Almacén vacío');
  await page.getByRole('radio', { name: 'No localizadas y dañadas' }).click();
  await expect(button(page, lens.serial)).toShow('No localizada');
  await screenshot(page, 'rep-missing');
});

test('a rep transfers part of a lot to another assigned client', async () => {
  const { x, y, rep } = await repOfTwo();
  await stockMany(server, x, x.injectorProduct, 5, () => ({ lot: 'FAB45' }));
  const page = await open(rep, { locale: 'pt-PT' });
  for (const row of [
    'Clínica X',
    'Stock do delegado',
    'Clínica X',
    x.injectorProduct.model,
    'Lote FAB45',
    'Transferir',
  ]) {
    await tap(page, row);
  }

  await pick(page, 'Destino', 'Clínica Y · Almacén de quirófano');
  await tap(page, 'Quantidade: Mais');
  await screenshot(page, 'rep-transfer-pt');
  await tap(page, 'Confirmar transferência');
  await expect(page).toShow('2 unidades transferidas para Clínica Y');
  await tap(page, 'Continuar');

  await expect(button(page, 'Lote FAB45')).toShow('3 unidades');
  await screenshot(page, 'rep-tree-pt');
  expect(await y.manager.call('getInventory')).toMatchObject({ count: 2 });
});
