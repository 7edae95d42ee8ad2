import { browserForFile, button, pick, scanByKeyboard, screenshot, tap } from '../support/browser';
import { buildClinic } from '../support/clinic';

const { server, camera, open } = browserForFile();

const returnsOf = async (clinic) => (await clinic.nurse.call('listReturns')).items;

async function pickFirstReason(page, reason) {
  await button(page, 'Motivo:').first().click();
  await tap(page.getByRole('dialog'), reason);
}

test('check 9: two lenses, one scanned twice, give one notice and a return of two pending lines', async () => {
  const clinic = await buildClinic(server);
  const [first, second] = [await clinic.stock(), await clinic.stock()];
  const page = await open(clinic.surgeon);
  await tap(page, 'Devoluciones');
  await expect(page).toShow('Aún no hay devoluciones');
  await screenshot(page, 'returns-empty');
  await tap(page, 'Nueva devolución');
  await expect(page).toShow('Escanee el código de la caja');

  await scanByKeyboard(page, first);
  await camera.show(second);
  await expect(page).toShow('2 unidades');
  await camera.show(first);
  await expect(page).toShow(`La serie ${first.serial} ya está en la lista`);
  expect(await page.getByText('ya está en la lista').count()).toBe(1);
  await pickFirstReason(page, 'No se necesita');
  await screenshot(page, 'returns-duplicate');
  await tap(page, 'Mismo motivo para todas');
  camera.showNothing();
  await expect(page).not.toShow('Mismo motivo para todas');
  await page.goto('/returns');
  await tap(page, '2 escaneos sin enviar');
  await tap(page, 'Enviar devolución');

  await expect(page).toShow('Enviada al proveedor');
  await screenshot(page, 'returns-sent');
  expect(await returnsOf(clinic)).toMatchObject([{ lines: [{ reason: 'not_needed' }, { reason: 'not_needed' }] }]);
  expect([await clinic.statusOf(first), await clinic.statusOf(second)]).toEqual(['pending_return', 'pending_return']);
  await page.goto('/');
  await tap(page, '1 pendiente');
  await expect(page).toShow(first.serial);
  await expect(page).not.toShow('sin enviar');
});

test('twenty boxes scanned with no pause all enter the list', async () => {
  const clinic = await buildClinic(server);
  const lenses = await Promise.all(Array.from({ length: 20 }, () => clinic.stock()));
  const page = await open(clinic.rep, { path: '/returns/new' });
  await expect(page).toShow('Escanee el código de la caja');

  for (const { serial } of lenses) await scanByKeyboard(page, serial);

  await expect(page).toShow('20 unidades');
});

test('a mixed pile: a refused box, a 1D code, a held lens, a lot and a dropped connection', async () => {
  const clinic = await buildClinic(server);
  const held = await clinic.stock();
  await clinic.nurse.call('takeFromShelf', { surgeryId: (await clinic.schedule()).id, productId: held.productId });
  const [spare, travelling] = [await clinic.stock(), await clinic.stock(undefined, { status: 'in_transit' })];
  const stockCartridge = () => clinic.stock(clinic.injectorProduct, { serial: null, lot: 'FAB7' });
  const [cartridge] = [await stockCartridge(), await stockCartridge()];
  const page = await open(clinic.nurse, { path: `/returns/new?unitId=${spare.id}` });

  await tap(page, `Quitar Serie ${spare.serial}`);
  await scanByKeyboard(page, travelling);
  await scanByKeyboard(page, { ...spare, serial: 'AJENA1' });
  await scanByKeyboard(page, held.gtin);
  await expect(page).toShow('No está en su stock Serie AJENA1');
  await expect(page).toShow('No se puede devolver: en camino');
  await expect(page).toShow('No es ninguna de estas');
  await screenshot(page, 'returns-candidates');
  await tap(page, 'Entendido');
  await tap(page, `Serie ${held.serial}`);
  await expect(page).toShow('Está asignada a una cirugía');
  await pick(page, 'Motivo', 'Potencia incorrecta');

  await page.context().setOffline(true);
  await scanByKeyboard(page, cartridge);
  await expect(page).toShow('1 código sin comprobar. Se necesita conexión para validar');
  await screenshot(page, 'returns-offline');
  expect(await button(page, 'Enviar devolución').isDisabled()).toBe(true);
  await page.context().setOffline(false);
  await tap(page, 'Reintentar');
  await tap(page, 'Unidades: Más');
  await pickFirstReason(page, 'Otro motivo');
  await tap(page, 'Enviar devolución');
  await expect(page).toShow('Explique el motivo');
  await page.getByLabel('Explicación').fill('Cambio de inyector');
  await screenshot(page, 'returns-lot');
  await tap(page, 'Enviar devolución');

  await expect(page).toShow('Otro motivo: Cambio de inyector');
  const [{ lines }] = await returnsOf(clinic);
  expect(lines).toMatchObject([{ serial: held.serial }, { lot: 'FAB7', qty: 2 }]);
});

test('in Portuguese, a lens that a colleague returned meanwhile is named, and that return is withdrawn', async () => {
  const clinic = await buildClinic(server);
  const [lens, crushed] = [await clinic.stock(), await clinic.stock()];
  const page = await open(clinic.manager, { path: '/returns', locale: 'pt-PT', viewport: { width: 320, height: 800 } });
  await tap(page, 'Nova devolução');
  await tap(page, 'Escrever série');
  await page.getByLabel('Número de série').fill(lens.serial);
  await tap(page, 'Verificar');
  await pick(page, 'Motivo', 'Potência errada');
  const lines = [
    { stockItemId: lens.id, reason: 'not_needed' },
    { stockItemId: crushed.id, reason: 'damaged_pack' },
  ];
  await clinic.nurse.call('requestReturn', { lines });

  await tap(page, 'Enviar devolução');
  await expect(page).toShow('Não pode ser devolvida: devolução pendente');
  await screenshot(page, 'returns-refused-pt');
  await tap(page, 'Voltar');
  await tap(page, 'Descartar');
  await expect(page).toShow('Embalagem danificada');
  await expect(page).not.toShow('por enviar');
  await screenshot(page, 'returns-list-pt');
  await tap(page, 'Devolução n.º');
  await tap(page, 'Cancelar devolução');
  await expect(page).toShow('1 unidade fica como danificada');
  await screenshot(page, 'returns-withdraw-pt');
  await tap(page, 'Sim, cancelar');

  await expect(page).toShow(/^Cancelada$/);
  expect([await clinic.statusOf(lens), await clinic.statusOf(crushed)]).toEqual(['in_stock', 'damaged']);
});
