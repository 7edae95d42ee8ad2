import { instantAt, plusDays } from '@iol/domain';
import { buildClinic, buildProduct } from '../../../../test/support/clinic';
import { pdfText } from '../../../../test/support/pdf';
import { serverForFile } from '../../../../test/support/server';
import { addMember, recallSerials } from '../../../../test/support/shelf';

const server = serverForFile();
let clinic, day;
beforeEach(async () => {
  clinic = await buildClinic(server);
  day = plusDays(clinic.today(), 3);
});

const scheduleAt = (time, details) =>
  clinic.schedule({ startsAt: instantAt(day, time, clinic.timeZone).toISOString(), ...details });
const pickList = async (filter) => pdfText(await clinic.nurse.call('getPickListPdf', { day, ...filter }));

async function reserve(surgery, product, planRole) {
  const unit = await clinic.stock(product);
  await clinic.nurse.call('takeFromShelf', { surgeryId: surgery.id, productId: product.id, planRole });
  return unit;
}

test('lists each open surgery with its lenses, and the injectors that will be usable on the day', async () => {
  const first = await scheduleAt('08:30', { eye: 'OS', patientRef: 'NHC-2027-00012345678' });
  const primary = await reserve(first, clinic.lensProduct, 'primary');
  const backup = await reserve(
    first,
    await buildProduct(server, { dioptre: '-3.50', cylinder: '2.25', preloaded: true }),
    'backup',
  );
  await scheduleAt('09:10', { plan: clinic.lensProduct });
  await scheduleAt('09:50');
  const cancelled = await scheduleAt('10:30');
  await clinic.nurse.call('cancelSurgery', { id: cancelled.id, version: 1 });
  await clinic.stock(clinic.injectorProduct);
  await clinic.stock(clinic.injectorProduct, { expiry: plusDays(day, -1) });
  const text = await pickList();

  expect(text.match(/Lista(?! de)|En camino|Sin lente(?! prevista)/g)).toEqual([
    'Lista',
    'Lista',
    'En camino',
    'Sin lente',
  ]);
  for (const part of [
    '08:30 Quirófano 1',
    `${first.patientRef} Ojo izquierdo`,
    `${primary.serial} Almacén de quirófano`,
    `${backup.serial} Almacén de quirófano`,
    '−3,50 D cil. +2,25 D',
    'Lente de reserva Precargada',
    `1 × ${clinic.injectorProduct.model} · Almacén de quirófano ⚠ No hay para todas las cirugías`,
  ])
    expect(text).toContain(part);
  expect(text).not.toContain(cancelled.patientRef);
});

test("one surgeon's list leaves out the others, and a recalled lens is never shown ready", async () => {
  const lens = await reserve(await scheduleAt('08:30'), clinic.lensProduct, 'primary');
  const others = await scheduleAt('09:10', { surgeonId: null });
  await recallSerials(server, clinic.lensProduct, [lens.serial]);
  const text = await pickList({ surgeonId: clinic.surgeon.id });

  expect(text).toMatch(/Retirada del mercado.*Sin stock/);
  expect(text).not.toMatch(/Lista(?! de)/);
  expect(text).not.toContain(others.patientRef);
});

test("a nurse of two clinics is not sent to the other one's injectors", async () => {
  const other = await buildClinic(server);
  await addMember(server, other, clinic.nurse, 'nurse');
  await other.stock(clinic.injectorProduct);
  await scheduleAt('09:10', { plan: clinic.lensProduct });

  expect(await pickList()).toContain('Sin stock');
});
