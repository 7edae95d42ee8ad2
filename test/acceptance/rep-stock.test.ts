import { browserForFile, button, pick, scanByKeyboard, screenshot, tap } from '../support/browser';
import { buildClinic, buildUser } from '../support/clinic';
import { startCount } from '../support/counts';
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

test('a scanned transfer whose reply was lost is there after a restart, and moves its boxes once', async () => {
  const { x, y, rep } = await repOfTwo();
  await stockMany(server, y, y.injectorProduct, 5, () => ({ lot: 'FAB45' }));
  const page = await open(rep, { path: `/rep-stock/${y.id}/transfer`, permissions: [] });
  async function send() {
    await pick(page, 'Destino', 'Clínica X · Almacén de quirófano');
    await tap(page, 'Traspasar 2 unidades');
  }
  await tap(page, 'Clínica X');
  await expect(page).toShow('La cámara no tiene permiso');
  await scanByKeyboard(page, `01${y.injectorProduct.gtin}10FAB45`);
  await tap(page, 'Cantidad: Más');
  await page.route('**/api/rep-stock/transfers', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await send();
  await expect(page).toShow('Sin conexión');

  await page.goto(`/rep-stock/${y.id}`);
  await expect(page).toShow('1 escaneo sin enviar');
  await screenshot(page, 'rep-resume');
  await tap(page, 'Continuar el traspaso');
  await page.getByLabel('Comentario (opcional)').fill('Urgente');
  await send();
  await expect(page).toShow('ya se registró');
  await page.getByLabel('Comentario (opcional)').fill('');
  for (const step of ['Más', 'Menos']) await tap(page, `Cantidad: ${step}`);
  await tap(page, 'Traspasar 2 unidades');

  await expect(page).toShow('2 unidades traspasadas');
  expect(await x.manager.call('getInventory')).toMatchObject({ count: 2 });
});

test('a rep opens the PDF of a count made at a client other than the chosen one', async () => {
  const { y, rep } = await repOfTwo();
  const { id } = await startCount(y);
  await y.rep.call('closeCount', { id, adjustments: [] });
  const page = await open(rep, { path: `/rep-stock/${y.id}/counts/${id}` });
  await tap(page, 'Clínica X');

  const [pdf] = await Promise.all([page.waitForResponse(/\/pdf$/), tap(page, 'Abrir PDF')]);

  expect(pdf.headers()['content-type']).toBe('application/pdf');
});
