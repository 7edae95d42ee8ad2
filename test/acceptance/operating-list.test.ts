import { instantAt, plusDays } from '@iol/domain';
import { findingsOf } from '../support/audit';
import { browserForFile, button, goTo, pick, scanByKeyboard, screenshot, tap } from '../support/browser';
import { buildAdministrator, buildClinic, buildProduct } from '../support/clinic';
import { restocksOf, usagesOf } from '../support/implants';

const { server, open, openBackOffice } = browserForFile();
let clinic, page;

const lensOf = (dioptre, cylinder) => buildProduct(server, { model: 'Nova Ready', preloaded: true, dioptre, cylinder });
const spareOf = async (dioptre, cylinder) => clinic.stock(await lensOf(dioptre, cylinder));

async function reserve(surgery, dioptre, planRole) {
  const unit = await spareOf(dioptre);
  await clinic.surgeon.call('takeFromShelf', { surgeryId: surgery.id, productId: unit.productId, planRole });
  return unit;
}

async function book(time, patientRef, dioptre, eye = 'OD') {
  const startsAt = instantAt(clinic.today(), time, clinic.timeZone).toISOString();
  const surgery = await clinic.schedule({ startsAt, patientRef, eye });
  return { ...surgery, lens: await reserve(surgery, dioptre) };
}

async function openSurgery({ id }) {
  await goTo(page, '/');
  await expect(page).toShow('Contacto');
  await goTo(page, `/surgeries/${id}`);
}

const inSheet = () => page.getByRole('dialog').last();

async function scan(unit) {
  await expect(page).toShow('Escribir serie');
  await scanByKeyboard(page, unit);
}

async function scanFor(surgery, unit) {
  await openSurgery(surgery);
  await tap(page, 'Escanear lente');
  await scan(unit);
}

async function confirm() {
  await tap(page, 'Confirmar implante');
  await button(page, 'Hecho').waitFor();
}

async function implantAndOpen(surgery) {
  await clinic.nurse.call('confirmImplant', { surgeryId: surgery.id, lensItemId: surgery.lens.id });
  await openSurgery(surgery);
}

async function implantTheBackup(surgery, { backup, toric, negative }) {
  await scanFor(surgery, toric);
  await expect(page).toShow('No coincide: cilindro');
  await expect(page).toShowVerdict('red', 'difiere');
  await scanByKeyboard(page, negative);
  await expect(page).toShow('No coincide: potencia');
  await expect(page).toShowVerdict('red', 'difiere');
  await scanByKeyboard(page, backup);
  await expect(page).toShowVerdict('amber', 'Es la lente de reserva');
  await confirm();
}

async function dropTheLens(surgery, spare) {
  await scanFor(surgery, surgery.lens);
  await expect(page).toShowVerdict('green', 'Lente correcta');
  await screenshot(page, 'morning-green');
  await tap(page, 'Abierta y no implantada');
  await pick(page, 'Motivo', 'Se cayó o se contaminó');
  await screenshot(page, 'morning-waste');
  await tap(page, 'Registrar como abierta');
  await scan(spare);
  await confirm();
}

async function mixUpTheEyes(right, left) {
  await scanFor(right, left.lens);
  await expect(page).toShowVerdict('red', 'Asignada al otro ojo de este paciente');
  await screenshot(page, 'morning-other-eye');
  await tap(page, 'Escanear otra lente');
  await scan(right.lens);
  await confirm();

  await scanFor(left, await clinic.stock(right.lens.product));
  await expect(page).toShowVerdict('red', 'Es la lente prevista para el otro ojo de este paciente');
  await scanByKeyboard(page, left.lens);
  await confirm();
}

async function bookOnTheWrongSurgery(wrong, right) {
  await implantAndOpen(wrong);
  await tap(page, 'Corregir');
  await screenshot(page, 'morning-corrections');
  await tap(page, 'Mover a otra cirugía');
  await expect(page).toShow(right.patientRef);
  await screenshot(page, 'morning-move-choose');
  await tap(page, right.patientRef);
  await expect(page).toShowVerdict('red', 'difiere');
  await page.getByLabel('Motivo').fill('La cirujana cambió la potencia');
  await screenshot(page, 'morning-move');
  await tap(page, 'Mover a esta cirugía');
  await expect(page).toShow('Movida desde otra cirugía');
}

async function closeWithNoImplant(surgery) {
  await openSurgery(surgery);
  await tap(page, 'Cerrar sin implante');
  await tap(inSheet(), 'Cerrar sin implante');
  await expect(page).toShow('Cerrada sin implante');
}

async function voidTheImplant(surgery) {
  await implantAndOpen(surgery);
  await tap(page, 'Corregir');
  await tap(page, 'Anular el implante');
  await page.getByRole('radio', { name: 'Precintada' }).click();
  await page.getByLabel('Motivo').fill('Se confirmó antes de empezar y se suspendió');
  await screenshot(page, 'morning-void');
  await tap(inSheet(), 'Anular el implante');
  await expect(page).toShow('Programada');
}

async function exchangeThenAddAndExplant(surgery, { exchanged, piggyback }) {
  await implantAndOpen(surgery);
  for (const [choice, unit] of [
    ['En lugar de', exchanged],
    ['Añadir otra lente', piggyback],
  ]) {
    await tap(page, /^Otra lente/);
    await tap(inSheet(), choice);
    await scan(unit);
    await tap(page, 'Usar esta lente e indicar el motivo');
    await inSheet().getByRole('textbox').fill('Sorpresa refractiva');
    await tap(inSheet(), 'Usar esta lente');
    await confirm();
    await openSurgery(surgery);
  }
  await button(page, 'Corregir').nth(1).click();
  await tap(page, 'Registrar explante');
  await page.getByLabel('Motivo').fill('No quedó centrada');
  await tap(inSheet(), 'Registrar explante');
  await expect(page).not.toShow('No se puede deshacer');
  await expect(page).toShow('No quedó centrada');
  await screenshot(page, 'morning-usages');
}

async function reportAndSettle(surgery, expired) {
  await scanFor(surgery, expired);
  await expect(page).toShowVerdict('red', 'Producto caducado');
  await tap(page, 'Ya está implantada');
  await page.getByLabel('¿Qué ha pasado?').fill('Se escaneó después de implantarla');
  await screenshot(page, 'morning-report');
  await tap(page, 'Notificar implante');
  await expect(page).toShow('Notificado: pendiente del proveedor');
  await screenshot(page, 'morning-reported');

  const office = await openBackOffice(await buildAdministrator(server));
  await office.getByText('Implantes notificados por resolver').click();
  await tap(office, 'Resolver');
  await office.getByLabel('Con albarán de consumo').check();
  await tap(office.getByRole('dialog'), 'Resolver');
  await expect(office).toShow('No hay nada por resolver');
}

const statusesOf = async (units) => [...new Set(await Promise.all(units.map(clinic.statusOf)))];
const serialsOf = (units) => units.map(({ serial }) => serial).sort();

test('a morning with every mishap ends with stock, notes, orders and register right', async () => {
  clinic = await buildClinic(server, { autoRestock: true });
  const list = {
    backup: await book('08:00', 'P-801', '20.00'),
    dropped: await book('08:30', 'P-802', '21.00'),
    rightEye: await book('09:00', 'P-803', '22.00'),
    leftEye: await book('09:20', 'P-803', '22.50', 'OS'),
    wrong: await book('10:00', 'P-804', '23.00'),
    right: await book('10:30', 'P-805', '23.50'),
    voided: await book('11:00', 'P-806', '24.00'),
    second: await book('11:30', 'P-807', '25.00'),
    reported: await book('12:00', 'P-808', '26.00'),
  };
  const units = {
    backup: await reserve(list.backup, '19.50', 'backup'),
    toric: await spareOf('20.00', '1.50'),
    negative: await spareOf('-20.00'),
    spare: await clinic.stock(list.dropped.lens.product),
    exchanged: await spareOf('25.50'),
    piggyback: await spareOf('1.00'),
    expired: await clinic.stock(list.reported.lens.product, { expiry: plusDays(clinic.today(), -3) }),
  };
  page = await open(clinic.nurse);

  await implantTheBackup(list.backup, units);
  await dropTheLens(list.dropped, units.spare);
  await mixUpTheEyes(list.rightEye, list.leftEye);
  await bookOnTheWrongSurgery(list.wrong, list.right);
  await closeWithNoImplant(list.wrong);
  await voidTheImplant(list.voided);
  await exchangeThenAddAndExplant(list.second, units);
  await reportAndSettle(list.reported, units.expired);

  const expected = [
    [list.backup, units.backup, 'live'],
    [list.dropped, units.spare, 'live'],
    [list.rightEye, list.rightEye.lens, 'live'],
    [list.leftEye, list.leftEye.lens, 'live'],
    [list.right, list.wrong.lens, 'live'],
    [list.voided, list.voided.lens, 'void'],
    [list.second, list.second.lens, 'explanted'],
    [list.second, units.exchanged, 'live'],
    [list.second, units.piggyback, 'explanted'],
    [list.reported, units.expired, 'live'],
  ];
  const lensesThatAre = (...statuses) => expected.filter((row) => statuses.includes(row[2])).map((row) => row[1]);
  const usages = await Promise.all(Object.values(list).map((surgery) => usagesOf(clinic, surgery)));
  expect(usages.flatMap(({ implants }) => implants)).toMatchObject(
    expected.map(([{ id }, { serial }, status]) => ({ surgeryId: id, lens: { serial }, status })),
  );

  expect(await statusesOf(lensesThatAre('live'))).toEqual(['implanted']);
  expect(await statusesOf(lensesThatAre('explanted'))).toEqual(['explanted']);
  expect(await statusesOf([list.dropped.lens])).toEqual(['wasted']);
  const unused = [list.backup, list.right, list.voided, list.reported].map(({ lens }) => lens);
  expect(await statusesOf([...unused, units.toric, units.negative])).toEqual(['in_stock']);

  const used = lensesThatAre('live', 'explanted');
  const noteLines = await server.db.selectFrom('deliveryNoteLine').selectAll().execute();
  expect(serialsOf(noteLines.filter(({ live }) => live))).toEqual(serialsOf(used));
  expect(serialsOf(noteLines.filter(({ live }) => !live))).toEqual([list.voided.lens.serial]);

  const restocks = (await restocksOf(clinic)).filter(({ status }) => status === 'submitted');
  expect(restocks.map(({ product }) => product.id).sort()).toEqual(
    [...used, list.dropped.lens].map(({ productId }) => productId).sort(),
  );

  const register = (await clinic.nurse.call('searchRegister')).items.toReversed();
  const stateOf = (lens, status) => (lens === units.expired ? 'reported' : status.replace('live', 'implanted'));
  expect(register).toMatchObject(
    expected.map(([{ patientRef, eye }, lens, status]) => ({
      surgery: { patientRef, eye },
      lens: { serial: lens.serial },
      state: stateOf(lens, status),
    })),
  );
  expect(await findingsOf(server)).toEqual([]);

  await page.goto('/');
  await expect(page).toShow(list.voided.patientRef);
  await expect(page).not.toShow('sin confirmar');
});
