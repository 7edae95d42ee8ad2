import { instantAt, plusDays, spellDay } from '@iol/domain';
import { browserForFile, pick, screenshot, tap } from '../support/browser';
import { buildClinic, buildProduct } from '../support/clinic';

const { server, open } = browserForFile();

test('check 3: a surgery for tomorrow at 09:00 gets a dot and is in the day list', async () => {
  const clinic = await buildClinic(server);
  const tomorrow = plusDays(clinic.today(), 1);
  const page = await open(clinic.surgeon, { timezoneId: 'Pacific/Auckland' });
  await tap(page, 'Cirugías');
  await expect(page).toShow('No hay cirugías este día');

  await tap(page, 'Nueva cirugía');
  await tap(page, 'Fecha:');
  if (tomorrow.endsWith('-01')) await tap(page, 'Mes siguiente');
  await page.getByRole('radio', { name: spellDay(tomorrow, 'es') }).click();
  await page.getByLabel('Quirófano').fill('Quirófano 2');
  await page.getByLabel('Código de paciente').fill('P-0418');
  await page.getByRole('radio', { name: 'Ojo derecho' }).click();
  await screenshot(page, 'new-surgery');
  await tap(page, /^Guardar$/);

  await page.getByRole('radio', { name: `${spellDay(tomorrow, 'es')}, 1 cirugía` }).click();
  await expect(page.getByRole('button', { name: 'P-0418 · OD' })).toShow('09:00');
  await screenshot(page, 'calendar');
});

test('check 4: a requested lens is under its date in "Orders by date", as submitted', async () => {
  const clinic = await buildClinic(server);
  const tomorrow = plusDays(clinic.today(), 1);
  await buildProduct(server, { model: 'Modelo A', dioptre: '21.00', injectorIds: [clinic.injectorProduct.id] });
  const { patientRef } = await clinic.schedule({
    startsAt: instantAt(tomorrow, '09:00', clinic.timeZone).toISOString(),
  });
  const page = await open(clinic.surgeon, { path: `/surgeries?day=${tomorrow}` });

  await tap(page, patientRef);
  await tap(page, 'Solicitar lente');
  await pick(page, 'Modelo', 'Modelo A');
  await pick(page, 'Dioptría', '+21,00 D');
  await pick(page, 'Inyector', clinic.injectorProduct.model);
  await screenshot(page, 'request-lens');
  await tap(page, 'Enviar pedido');
  await expect(page).toShow('En camino');
  await screenshot(page, 'surgery');
  await tap(page, 'Volver');
  await page.getByRole('radio', { name: 'Pedidos por fecha' }).click();

  for (const text of [spellDay(tomorrow, 'es'), 'Modelo A +21,00 D', 'Solicitado']) await expect(page).toShow(text);
  await screenshot(page, 'orders-by-date');
  expect(await clinic.orders()).toMatchObject([
    { status: 'submitted', deliveryDate: tomorrow, injector: clinic.injectorProduct },
  ]);
});
