import { instantAt, plusDays } from '@iol/domain';
import { buildClinic } from '../../../../test/support/clinic';
import { confirmedImplant, usagesOf } from '../../../../test/support/implants';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();
const inDays = (clinic, days) => instantAt(plusDays(clinic.today(), days), '09:00', clinic.timeZone).toISOString();

test('a later surgery on the same eye, in any letter case, lists the lens and explants it; no other surgery can', async () => {
  const clinic = await buildClinic(server);
  const { implant, surgery, lens, note } = await confirmedImplant(clinic);
  const sameEye = { patientRef: surgery.patientRef.toLowerCase(), startsAt: inDays(clinic, 7) };
  const explantAt = ({ id }) =>
    clinic.nurse.refusal('explantLens', { id: implant.id, atSurgeryId: id, reason: 'Opacidad' });

  for (const other of [{ eye: 'OS' }, { patientRef: 'OTRO' }, { startsAt: inDays(clinic, -7) }])
    expect(await explantAt(await clinic.schedule({ ...sameEye, ...other }))).toBe('not_in_this_eye');
  const later = await clinic.schedule(sameEye);
  expect((await usagesOf(clinic, later)).implants).toMatchObject([{ ...implant, status: 'live' }]);
  expect(await explantAt(later)).toBeUndefined();

  expect(await clinic.statusOf(lens)).toBe('explanted');
  for (const each of [surgery, later])
    expect((await usagesOf(clinic, each)).implants).toMatchObject([
      { status: 'explanted', explantSurgeryId: later.id, note },
    ]);
});

test('a second lens must be asked for, and explants the first only when it is accepted in its place', async () => {
  const clinic = await buildClinic(server);
  const { implant, surgery, lens } = await confirmedImplant(clinic);
  const second = {
    ...(await clinic.prepareImplant()).confirmation,
    surgeryId: surgery.id,
    replacesImplantId: implant.id,
  };

  expect((await clinic.nurse.call('confirmImplant', second)).reason).toBe('surgery_closed');
  expect(await clinic.statusOf(lens)).toBe('implanted');
  await clinic.nurse.call('confirmImplant', { ...second, anotherLens: true });

  expect(await clinic.statusOf(lens)).toBe('explanted');
  expect((await usagesOf(clinic, surgery)).implants).toMatchObject([
    { status: 'explanted' },
    { status: 'live', replacesId: implant.id },
  ]);
});
