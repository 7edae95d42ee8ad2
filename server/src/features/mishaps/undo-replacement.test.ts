import { buildClinic } from '../../../../test/support/clinic';
import { confirmedImplant, usagesOf } from '../../../../test/support/implants';
import { serverForFile } from '../../../../test/support/server';
import { auditLedger } from '../audit';

const server = serverForFile();
let clinic, first, second;

beforeEach(async () => {
  clinic = await buildClinic(server);
  first = await confirmedImplant(clinic);
  const { surgeryId, id } = first.implant;
  const { confirmation } = await clinic.prepareImplant();
  await clinic.nurse.call('confirmImplant', { ...confirmation, surgeryId, anotherLens: true, replacesImplantId: id });
  second = { surgeryId, id: (await usagesOf(clinic, first.surgery)).implants.at(-1).id };
});
afterEach(async () => expect(await auditLedger(server.runtime)).toEqual([]));

const firstLens = async () => [
  (await clinic.nurse.call('getRegisterEntry', { id: first.implant.id })).state,
  await clinic.statusOf(first.lens),
  (await clinic.nurse.call('getSurgery', { id: first.surgery.id })).status,
];

test.each([
  [undefined, ['implanted', 'implanted', 'done']],
  ['explanted', ['explanted', 'explanted', 'scheduled']],
])('a void that says the replaced lens is %s', async (replaced, expected) => {
  await clinic.nurse.call('voidImplant', { ...second, reason: 'No se cambió', lens: 'sealed', replaced });

  expect(await firstLens()).toEqual(expected);
});

test("a replacement that moves to another patient leaves the first lens in this one's eye", async () => {
  await clinic.nurse.call('moveImplant', { ...second, toSurgeryId: (await clinic.schedule()).id });

  expect(await firstLens()).toEqual(['implanted', 'implanted', 'done']);
});

test('a replacement that moves to another surgery on the same eye takes the explant with it', async () => {
  const exchange = await clinic.schedule({ patientRef: first.surgery.patientRef });

  await clinic.nurse.call('moveImplant', { ...second, toSurgeryId: exchange.id });

  expect((await usagesOf(clinic, exchange)).implants).toMatchObject([
    { status: 'explanted', explantSurgeryId: exchange.id },
    { status: 'live', replacesId: first.implant.id },
  ]);
});
