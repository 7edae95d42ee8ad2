import { writeElementString, writeUdi } from '@iol/domain';
import { sql } from 'kysely';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import { buildClinic } from '../../../../test/support/clinic';
import { pdfText } from '../../../../test/support/pdf';
import { codesInPdf } from '../../../../test/support/pdf-codes';
import { explantEntry, registerImplant, reportUnknownLens, voidEntry } from '../../../../test/support/register';
import { serverForFile } from '../../../../test/support/server';
import { addMember } from '../../../../test/support/shelf';

const server = serverForFile();
let clinic;
beforeEach(async () => (clinic = await buildClinic(server, { timeZone: 'Atlantic/Azores' })));

const idsFound = async (filter) => (await clinic.nurse.call('searchRegister', filter)).items.map(({ id }) => id);

test("finds by the start of a patient reference, or of either box's serial or lot, at this client only", async () => {
  const labels = { patientRef: 'Hc-77', lens: { serial: 'ab12', lot: 'L-9' }, injector: { serial: null, lot: 'K55' } };
  const { id } = await registerImplant(clinic, labels);
  await registerImplant(clinic);
  const other = await buildClinic(server);
  await addMember(server, other, clinic.nurse, 'nurse');
  await registerImplant(other, labels);

  for (const text of ['hC-7', 'AB12', 'l-9', ' k55 ']) expect(await idsFound({ text })).toEqual([id]);
  for (const text of ['%', '_', 'B12']) expect(await idsFound({ text })).toEqual([]);
});

test('a scanned code finds its own lens, and not another product with the same serial', async () => {
  const { id, lens, injector } = await registerImplant(clinic, { lens: { lot: 'L7' } });
  await registerImplant(clinic, { lens: { lot: 'L7' }, injector: { serial: lens.serial } });

  for (const text of [writeUdi(lens), writeElementString(lens).replace('\u001d', ''), writeUdi(injector)]) {
    expect(await idsFound({ text })).toEqual([id]);
  }
});

test("dates are the clinic's, and pages lose no entry that shares its time", async () => {
  await reportUnknownLens(clinic, 'X');
  await sql`
    insert into implant (client_id, surgery_id, overrides, scanned_by, scanned_by_name, implanted_at,
      report_reason, report_about, report_status)
    select client_id, surgery_id, overrides, scanned_by, scanned_by_name, '2020-02-01T00:30Z',
      report_reason, report_about, report_status
    from implant, generate_series(1, 60) where client_id = ${clinic.id}`.execute(server.db);
  const day = { from: '2020-01-31', to: '2020-01-31' };
  const first = await idsFound(day);

  expect(new Set([...first, ...(await idsFound({ ...day, after: first.at(-1) }))]).size).toBe(60);
  expect(await idsFound({ from: '2020-02-01', to: '2020-02-01' })).toEqual([]);
  expect(await clinic.nurse.refusal('searchRegister', { ...day, from: '2020-02-01' })).toBe('invalid_input');
});

test('reported, explanted and void entries stay, marked in the list and on their records', async () => {
  const [explanted, voided] = [await registerImplant(clinic), await registerImplant(clinic)];
  await explantEntry(clinic, explanted);
  await voidEntry(clinic, voided);
  const reported = await reportUnknownLens(clinic, 'REF9\u001d7788');
  const { items } = await clinic.nurse.call('searchRegister');
  const recordOf = async ({ id }) => pdfText(await clinic.nurse.call('getImplantRecordPdf', { id }));

  expect(Object.fromEntries(items.map(({ id, state }) => [state, id]))).toEqual({
    explanted: explanted.id,
    void: voided.id,
    reported: reported.id,
  });
  expect(await idsFound({ text: '7788' })).toEqual([reported.id]);
  expect(await recordOf(voided)).toMatch(/ANULADA.*esta lente no se implantó/);
  expect(await recordOf(reported)).toMatch(/NOTIFICADA.*Lente sin identificar.*REF9 7788/);
});

test('exports the matches with the full UDI, the patient, the eye, the surgeon and who scanned', async () => {
  const label = { serial: '00123', lot: 'L1', expiry: '2075-05-31' };
  const { lens, injector, note } = await registerImplant(clinic, { patientRef: '=P1', eye: 'OS', lens: label });
  await registerImplant(clinic);
  const lensUdi = `(01)${lens.gtin}(17)750531(10)L1(21)00123`;
  const [surgeon, scannedBy] = [clinic.surgeon.fullName, clinic.nurse.fullName];

  const csv = String(await clinic.manager.call('exportRegisterCsv', { text: 'L1' }));
  expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { state: 'implanted', patientRef: "'=P1", eye: 'OS', surgeon, scannedBy, lensUdi, injectorSerial: injector.serial },
  ]);
  const [{ data }] = await readExcelFile(await clinic.manager.call('exportRegisterXlsx', { text: 'L1' }));
  expect(data).toEqual([
    expect.arrayContaining(['Código de paciente', 'Lente: UDI', 'Inyector: UDI']),
    expect.arrayContaining(['Implantada', '=P1', 'Ojo izquierdo', surgeon, scannedBy, lensUdi, '00123', note.number]),
  ]);
});

test("the record's codes are GS1 DataMatrix, and scan as its lens and its injector", async () => {
  const labels = { lens: { serial: 'A(10)7', lot: 'L-22' }, injector: { serial: null, lot: 'K1' } };
  const { id, lens, injector, surgery } = await registerImplant(clinic, labels);
  const { body, headers } = await clinic.nurse.send('getImplantRecordPdf', { id });
  const codes = await codesInPdf(body);

  expect(codes.sort()).toEqual([injector, lens].map((unit) => `]d2${writeElementString(unit)}`));
  expect((await clinic.nurse.call('identifyScan', { code: codes[1] })).item.id).toBe(lens.id);
  expect(await pdfText(body)).toContain(surgery.patientRef);
  expect(headers.get('Content-Disposition')).not.toContain(surgery.patientRef);
});
