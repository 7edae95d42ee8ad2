import { instantAt, plusDays, spellDay } from '@iol/domain';
import { browserForFile, pick, screenshot, tap } from '../support/browser';
import { buildClinic, buildProduct, buildUser } from '../support/clinic';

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

const inDialog = (page) => page.getByRole('dialog');

test("the second of two editors sees the first one's change, keeps their own, and confirms the plan again", async () => {
  const clinic = await buildClinic(server);
  const { id } = await clinic.schedule({ plan: clinic.lensProduct });
  const read = () => clinic.manager.call('getSurgery', { id });
  const page = await open(clinic.nurse, { path: `/surgeries/${id}` });
  await tap(page, 'Editar cirugía');
  await page.getByRole('radio', { name: 'Ojo izquierdo' }).click();

  await clinic.manager.call('updateSurgery', { ...(await read()), room: 'Quirófano 3' });
  await tap(page, 'Guardar');

  await expect(page).toShow('Quirófano 1 → Quirófano 3');
  expect((await read()).eye).toBe('OD');
  await screenshot(page, 'edit-conflict');
  await tap(page, 'Revisar');
  await tap(page, 'Guardar');
  await expect(page).toShow('Por confirmar');
  await screenshot(page, 'confirm-plan');
  await tap(page, 'Confirmar las lentes');
  await expect(page).not.toShow('Por confirmar');
  expect(await read()).toMatchObject({ eye: 'OS', room: 'Quirófano 3', planConfirmed: true });
});

test('a surgery is cancelled with its orders, reopened, and planned again', async () => {
  const clinic = await buildClinic(server);
  const spare = await clinic.stock(await buildProduct(server, { model: 'Modelo B' }));
  const { id } = await clinic.schedule({ plan: clinic.lensProduct });
  await clinic.nurse.call('requestLens', { surgeryId: id, productId: spare.product.id, planRole: 'backup' });
  const page = await open(clinic.nurse, { path: `/surgeries/${id}`, locale: 'pt-PT' });

  await tap(page, 'Cancelar cirurgia');
  await expect(page).toShow('Isto também cancela 2 encomendas');
  await screenshot(page, 'cancel-surgery-pt');
  await tap(inDialog(page), 'Cancelar cirurgia');
  await tap(page, 'Reabrir cirurgia');
  await tap(page, 'Opções de Modelo B');
  await screenshot(page, 'lens-options-pt');
  await tap(page, 'Usar como lente prevista');
  await expect(page).toShow(/^Lente prevista\s*Sem lente\s*Modelo B/);
  await tap(page, `Opções de ${clinic.lensProduct.model}`);
  await tap(page, 'Remover da cirurgia');
  await expect(page).toShow('Deixará de estar prevista');
  await tap(page, 'Remover da cirurgia');
  await expect(page).not.toShow(clinic.lensProduct.model);
  await tap(page, 'Atribuir ou encomendar');
  await expect(page).toShow('1 em stock');
  await screenshot(page, 'supply-lens-pt');
  await tap(page, 'Retirar do armazém');

  await expect(page).toShow('Pronta');
  await screenshot(page, 'surgery-pt');
  expect(await clinic.orders()).toMatchObject([{ status: 'cancelled' }, { status: 'cancelled' }]);
  expect((await clinic.nurse.call('getSurgery', { id })).plan).toMatchObject([
    { role: 'primary', heldUnit: { id: spare.id } },
  ]);
});

test("a nurse books on one surgeon's list, is warned of a name, and finds the room remembered", async () => {
  const clinic = await buildClinic(server);
  const colleague = await buildUser(server, [{ clientId: clinic.id, role: 'surgeon' }]);
  const othersSurgery = await clinic.schedule();
  const page = await open(clinic.nurse, { path: '/surgeries' });
  await expect(page).toShow(othersSurgery.patientRef);
  await pick(page, 'Cirujano/a', colleague.fullName);
  await expect(page).toShow('No hay cirugías este día');

  await tap(page, 'Nueva cirugía');
  await page.getByLabel('Quirófano').fill('Quirófano 7');
  await page.getByRole('radio', { name: 'Ojo derecho' }).click();
  await page.getByLabel('Código de paciente').fill('Ángeles Álvarez Íñiguez');
  await expect(page).toShow('Parece un nombre');
  await tap(page, /^Guardar$/);
  await expect(page).toShow('Como máximo 20 caracteres');
  await page.getByLabel('Código de paciente').fill('HC-7');
  await tap(page, /^Guardar$/);
  await expect(page).toShow('HC-7 · OD');
  await expect(page).not.toShow(othersSurgery.patientRef);
  await screenshot(page, 'calendar-surgeons');
  await page.reload();

  await tap(page, 'HC-7');
  await expect(page).toShow(colleague.fullName);
  await tap(page, 'Volver');
  await tap(page, 'Nueva cirugía');
  expect(await page.getByLabel('Quirófano').inputValue()).toBe('Quirófano 7');
});

test('an order for the shelf is placed with no surgery, and cancelled', async () => {
  const clinic = await buildClinic(server);
  const page = await open(clinic.manager, { path: '/surgeries?tab=orders' });

  await tap(page, 'Pedir para el almacén');
  await pick(page, 'Modelo', clinic.lensProduct.model);
  await pick(page, 'Dioptría', '+21,00 D');
  await tap(page, 'Enviar pedido');
  await tap(page, 'Cancelar pedido');
  await tap(inDialog(page), 'Cancelar pedido');

  for (const text of ['Cancelado', clinic.injectorProduct.model, clinic.address.line1]) await expect(page).toShow(text);
  expect(await clinic.orders()).toMatchObject([{ surgeryId: null, status: 'cancelled' }]);
});
