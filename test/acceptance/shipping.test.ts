import { refusals } from '@iol/contract';
import { writeUdi } from '@iol/domain';
import { browserForFile, scanByKeyboard, screenshot, tap } from '../support/browser';
import { buildAdministrator, buildClinic, buildProduct } from '../support/clinic';
import { newBox, newCartridge, orderLens, ship } from '../support/shipments';

const { server, openBackOffice } = browserForFile();

test('an order is confirmed, shipped in part by scanner and delivered, and its rest cancelled', async () => {
  const clinic = await buildClinic(server);
  const surgery = await clinic.schedule();
  await orderLens(clinic, { surgeryId: surgery.id, qty: 2, injectorProductId: clinic.injectorProduct.id });
  const [administrator, cancelledMeanwhile] = [await buildAdministrator(server), await orderLens(clinic)];
  const page = await openBackOffice(administrator);
  const dialog = page.getByRole('dialog');
  await page.getByRole('link', { name: '2 Pedidos por confirmar' }).click();
  await tap(page.getByRole('row', { name: 'Para cirugía' }), 'Confirmar');
  await expect(page).not.toShow('Para cirugía');
  await administrator.call('cancelUnshipped', cancelledMeanwhile);
  await tap(page, 'Confirmar');
  await expect(page).toShow('No hay pedidos');
  await expect(dialog).toShow(refusals.order_changed.es);
  await tap(dialog, 'Volver');
  await page.getByRole('link', { name: 'Pedidos', exact: true }).click();

  await tap(page, 'Enviar');
  await page.getByLabel('Documento de envío').fill('EXP-77');
  await page
    .getByRole('textbox', { name: 'Etiquetas' })
    .fill(`\n${writeUdi(newBox(clinic, await buildProduct(server)))}`);
  await tap(dialog, 'Enviar 1 unidad');
  await expect(dialog).toShow(/Línea 2 .* Este producto no es el del pedido/);
  await screenshot(page, 'admin-ship-refused');
  await page.getByRole('textbox', { name: 'Etiquetas' }).fill(`${writeUdi(newCartridge(clinic))} x2`);
  await page.keyboard.press('Tab');
  await scanByKeyboard(page, newBox(clinic, clinic.lensProduct, { lot: 'L7', serial: 'SN9' }));
  await page.keyboard.press('Escape');
  await tap(dialog, 'Seguir editando');
  await tap(dialog, 'Enviar 3 unidades');
  await expect(page).toShow('1 por enviar');
  await screenshot(page, 'admin-orders');

  for (const act of ['Marcar entregado', 'Cancelar resto']) {
    await tap(page, act);
    await tap(dialog, act);
    await dialog.waitFor({ state: 'detached' });
  }
  expect(await clinic.orders()).toMatchObject([{ status: 'delivered' }, { status: 'cancelled' }]);
  const { plan } = await clinic.nurse.call('getSurgery', { id: surgery.id });
  expect(plan).toMatchObject([{ heldUnit: { lot: 'L7', serial: 'SN9' } }]);
});

test('in Portuguese, a difference is reviewed, and a shipment with no order is made and cancelled', async () => {
  const [clinic, administrator] = [await buildClinic(server), await buildAdministrator(server)];
  const { id } = await ship(administrator, clinic);
  await clinic.nurse.call('receiveShipment', { id, boxes: [newBox(clinic)], rest: 'missing' });
  const page = await openBackOffice(administrator, { locale: 'pt-PT' });
  const dialog = page.getByRole('dialog');
  await page.getByRole('link', { name: '2 Diferenças de receção' }).click();
  await expect(page).toShow('Não esperada');
  await screenshot(page, 'admin-differences');
  await tap(page.getByRole('row', { name: 'Não esperada' }), 'Marcar revista');
  await expect(page).not.toShow('Não esperada');

  await page.getByRole('link', { name: 'Envios' }).click();
  await tap(page, 'Envio sem encomenda');
  await dialog.getByLabel('Cliente').click();
  await page.getByRole('option', { name: clinic.name }).click();
  await page.getByLabel('Documento de envio').fill('GR 2/15');
  await page.getByLabel('Rótulos').fill([newBox(clinic), newBox(clinic)].map(writeUdi).join('\n'));
  await screenshot(page, 'admin-ship');
  await tap(dialog, 'Enviar 2 unidades');
  await page.getByRole('link', { name: 'GR 2/15' }).waitFor();
  await screenshot(page, 'admin-shipments');
  await page.getByRole('link', { name: 'GR 2/15' }).click();
  await expect(page).toShow('Série ou lote');
  await screenshot(page, 'admin-shipment');
  await tap(page, 'Cancelar envio');
  await tap(dialog, 'Cancelar envio');

  await expect(page).toShow('Cancelada');
  expect((await clinic.nurse.call('listIncomingShipments')).items).toEqual([]);
});
