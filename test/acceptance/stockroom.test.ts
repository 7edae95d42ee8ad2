import { plusDays } from '@iol/domain';
import { browserForFile, button, pick, scanByKeyboard, screenshot, tap } from '../support/browser';
import { buildClinic, buildProduct } from '../support/clinic';
import { addMember, recallSerials, stockMany } from '../support/shelf';

const { server, open } = browserForFile();

const narrowInPortuguese = { locale: 'pt-PT', viewport: { width: 320, height: 700 } };
const radio = (page, name) => page.getByRole('radio', { name });
const expiringIn = (clinic, days) => clinic.stock(clinic.lensProduct, { expiry: plusDays(clinic.today(), days) });

test('a manager sets a range of targets, sees the hole at +21,50 and orders what is missing, once', async () => {
  const clinic = await buildClinic(server);
  for (const [step, units] of [1, 1, 2, 2, 3, 4, 4, 0, 3, 2, 3, 2, 1].entries()) {
    const lens = await buildProduct(server, { model: 'Aura Mono', dioptre: `${18 + step / 2}` });
    await stockMany(server, clinic, lens, units, (n) => ({ serial: `M${n}` }));
  }
  const page = await open(clinic.manager, { path: '/inventory', viewport: { width: 320, height: 700 } });
  await radio(page, 'Potencias').click();
  await expect(page).toShow('Sin objetivos');
  await tap(page, 'Fijar objetivos');
  await pick(page, 'Modelo', 'Aura Mono');
  await pick(page, 'Desde', '+20,00 D');
  await pick(page, 'Hasta', '+23,00 D');
  await tap(page, 'Unidades de cada potencia: Más');
  await screenshot(page, 'targets');
  await tap(page, 'Guardar');

  await expect(button(page, 'Aura Mono')).toShow('+21,50 D: 0 de 3');
  await screenshot(page, 'powers');
  await tap(page, 'Pedir lo que falta');
  await expect(page).toShow('Aura Mono +22,50 D');
  await screenshot(page, 'order-missing');
  await tap(page, 'Pedir 4 unidades');
  for (const text of ['4 unidades pedidas', 'No falta nada por pedir']) await expect(page).toShow(text);
  await tap(page, 'Volver');
  await tap(page, 'Aura Mono');
  await expect(page).toShow('0 disponibles, objetivo 3, 3 por llegar');
  await screenshot(page, 'powers-list');
  expect((await clinic.orders()).map(({ qty }) => qty)).toEqual([3, 1]);
});

test("a manager follows the weekly mail's link, returns what expires, and turns the mail off", async () => {
  const clinic = await buildClinic(server);
  const units = await Promise.all([-2, 10, 60, 150].map((days) => expiringIn(clinic, days)));
  const page = await open(clinic.manager, { path: '/inventory?view=expiry', ...narrowInPortuguese });

  await radio(page, 'Expiram em 90 dias: 2').click();
  await expect(page).toShow(units[2].serial);
  const [first, last] = await Promise.all(['Árvore', 'Em falta'].map((name) => radio(page, name).boundingBox()));
  expect(last.y).toBe(first.y);
  await screenshot(page, 'expiry-pt');
  await tap(page, 'Devolver 2 unidades');
  await screenshot(page, 'expiry-return-pt');
  await tap(page, 'Enviar devolução');
  for (const text of ['Devolução enviada: 2 unidades', 'Nada expira em 90 dias']) await expect(page).toShow(text);
  const statuses = await Promise.all(units.map(clinic.statusOf));
  expect(statuses).toEqual(['in_stock', 'pending_return', 'pending_return', 'in_stock']);

  await radio(page, 'Fora de validade: 1').click();
  for (const step of [units[0].serial, /^Devolver$/, /Enviar devolução · 1/]) await tap(page, step);
  await expect(page).toShow('Devolução n.º');

  await page.goto('/settings');
  await page.getByRole('checkbox', { name: 'Resumo semanal', checked: true }).click();
  await page.getByRole('checkbox', { name: 'Resumo semanal', checked: false }).waitFor();
  await screenshot(page, 'expiry-mail-pt');
  expect(await clinic.manager.call('getMe')).toMatchObject({ expiryMail: false });
});

test('a rep first sees which client needs a visit, and there transfers by scanning and returns a unit', async () => {
  const calm = await buildClinic(server, { name: 'Clínica Alba', modules: ['inventory'] });
  const needy = await buildClinic(server, { name: 'Hospital Zêzere', warehouses: ['Bloco', 'Farmácia'] });
  await addMember(server, needy, calm.rep, 'rep');
  const [recalled, expired, ...lenses] = await Promise.all([400, -1, 40, 400].map((days) => expiringIn(needy, days)));
  await recallSerials(server, needy.lensProduct, [recalled.serial]);
  const lot = { serial: null, lot: 'FAB45' };
  const cartridge = await needy.stock(needy.injectorProduct, lot);
  await stockMany(server, needy, needy.injectorProduct, 5, () => ({ ...lot, warehouseId: needy.warehouseIds[1] }));
  await needy.manager.call('setTargets', { model: needy.lensProduct.model, from: '21', to: '21', units: 5 });
  const page = await open(calm.rep, narrowInPortuguese);

  const reasons = ['1 em recolha', '1 fora de validade', '1 expira em breve', '3 abaixo do objetivo', 'Nunca'];
  for (const reason of reasons) await expect(button(page, /Alba|Zêzere/).first()).toShow(reason);
  await screenshot(page, 'visits-pt');
  await tap(page, 'Clínica Alba');
  await expect(button(page, 'Próxima visita')).toShow('Nunca');
  await screenshot(page, 'visit-home-pt');
  for (const step of ['Stock do delegado', 'Hospital Zêzere']) await tap(page, step);
  await radio(page, 'Potências').click();
  await expect(page).toShow('+21,00 D: 2 de 5');
  expect(await button(page, /Encomendar|Definir/).count()).toBe(0);
  await screenshot(page, 'rep-powers-pt');

  await tap(page, 'Transferir unidades');
  await pick(page, 'Destino', 'Clínica Alba · Almacén de quirófano');
  for (const unit of [...lenses, cartridge, expired]) await scanByKeyboard(page, unit);
  await expect(page).toShow('Uma unidade fora de validade não pode ser transferida');
  await screenshot(page, 'scan-transfer-pt');
  await tap(page, `Remover Série ${expired.serial}`);
  await pick(page, 'Origem', 'Farmácia');
  await tap(page, 'Quantidade: Mais');
  await screenshot(page, 'scan-transfer-lot-pt');
  await tap(page, 'Transferir 4 unidades');
  await expect(page).toShow('4 unidades transferidas para Clínica Alba');
  expect(await calm.manager.call('getInventory')).toMatchObject({ count: 4 });

  await tap(page, 'Continuar');
  await radio(page, 'Validade').click();
  for (const step of [expired.serial, /^Devolver$/, /Enviar devolução · 1/]) await tap(page, step);
  await expect(page).toShow(calm.rep.fullName);
  expect(await needy.statusOf(expired)).toBe('pending_return');
});
