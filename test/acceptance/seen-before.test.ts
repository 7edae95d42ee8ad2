import { browserForFile, button, goTo, screenshot, tap } from '../support/browser';
import { buildAdministrator, buildClinic, buildProduct } from '../support/clinic';
import { invoiceOf, publish } from '../support/invoices';
import { registerImplant } from '../support/register';
import { ship } from '../support/shipments';

const { server, open } = browserForFile();

test('a screen seen before shows while the server has yet to answer, also after a reload', async () => {
  const clinic = await buildClinic(server);
  const { id, lens, surgery, note } = await registerImplant(clinic);
  const [invoice] = await publish(server, [invoiceOf(clinic)]);
  const shipment = await ship(await buildAdministrator(server), clinic);
  const unit = await clinic.stock();
  const lines = [{ stockItemId: unit.id, reason: 'not_needed' }];
  const sentBack = await clinic.nurse.call('requestReturn', { lines });
  const screens = {
    '/surgeries': surgery.patientRef,
    [`/surgeries/${surgery.id}`]: lens.serial,
    '/inventory': clinic.lensProduct.model,
    [`/inventory/units/${unit.id}`]: unit.serial,
    '/shipments': shipment.document,
    [`/shipments/${shipment.id}`]: clinic.lensProduct.model,
    '/returns': 'Pendiente',
    [`/returns/${sentBack.id}`]: unit.serial,
    '/delivery-notes': note.number,
    [`/delivery-notes/${note.id}`]: lens.serial,
    '/invoices': invoice.number,
    [`/invoices/${invoice.id}`]: invoice.number,
    '/register': lens.serial,
    [`/register/${id}`]: lens.serial,
    '/profile': clinic.address.line1,
    '/': '1 pendiente',
  };
  const page = await open(clinic.manager);

  async function seeEach() {
    for (const [path, text] of Object.entries(screens)) {
      // By way of a screen that shows none of these texts.
      await goTo(page, '/settings');
      await expect(page).toShow('Cerrar sesión');
      await goTo(page, path);
      await expect(page).toShow(text);
      await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    }
  }
  await button(page, 'Inventario').waitFor();
  await seeEach();

  const held = [];
  await page.route('**/api/**', (route) => void held.push(route.request().url()));
  await seeEach();
  await page.reload();
  await button(page, 'Inventario').waitFor();
  await seeEach();
  expect(held).toContainEqual(expect.stringContaining(invoice.id));
});

test('reloaded offline, the tree has every count and the units seen before, and says why others are missing', async () => {
  const clinic = await buildClinic(server);
  const { model } = clinic.lensProduct;
  const seen = await clinic.stock();
  const unseen = await clinic.stock(await buildProduct(server, { model, dioptre: '22.00' }));
  const page = await open(clinic.nurse, { path: '/inventory', serviceWorkers: 'allow' });
  for (const node of [model, '+21,00 D']) await tap(page, node);
  await expect(page).toShow(seen.serial);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  await page.reload();
  await expect(page).toShow('Sin conexión, última actualización');
  for (const node of [`${model}, 2 unidades`, '+21,00 D, 1 unidad', '+22,00 D, 1 unidad']) await tap(page, node);
  await expect(page).toShow(seen.serial);
  await expect(page).toShow('Sin conexión solo se ven las series y los lotes que ya había abierto');
  await screenshot(page, 'inventory-offline-unseen');

  await page.context().setOffline(false);
  await expect(page).toShow(unseen.serial);
});
