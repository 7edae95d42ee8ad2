import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { scanOf, startCount } from '../../../../test/support/counts';
import { takeMail } from '../../../../test/support/mail';
import { pdfText } from '../../../../test/support/pdf';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();
let admin;
beforeAll(async () => (admin = await buildAdministrator(server)));

async function close({ rep }, count) {
  await rep.call('closeCount', await count.closing());
  server.clock.advance(1);
  return count.id;
}

test('the supplier lists the closed counts of every client, and sees no open one', async () => {
  const [clinic, other] = [await buildClinic(server), await buildClinic(server)];
  const [seen] = [await clinic.stock(), await clinic.stock()];
  const earlier = await close(clinic, await startCount(clinic, [seen]));
  const later = await close(other, await startCount(other, [await other.stock()]));
  const open = await startCount(clinic);
  const list = async (filter) => (await admin.call('listClientCounts', filter)).items;

  expect(await list({})).toMatchObject([
    { id: later, expected: 1, counted: 1, differenceQty: 0 },
    { id: earlier, expected: 2, counted: 1, differenceQty: 1 },
  ]);
  expect(await list({ after: later })).toMatchObject([{ id: earlier }]);
  expect(await list({ clientId: other.id })).toMatchObject([{ id: later, clientName: other.name }]);
  expect(await admin.refusal('getClientCount', { id: open.id })).toBe('not_found');
});

test('the supplier reads and prints the differences, but not a code that names no product', async () => {
  const clinic = await buildClinic(server);
  const absent = await clinic.stock();
  const count = await startCount(clinic);
  const stray = { ...scanOf(absent), box: 'serial NHC-77', code: 'NHC-77' };
  await clinic.rep.call('saveCountScans', { id: count.id, scans: [stray] });
  const id = await close(clinic, count);

  const report = await admin.call('getClientCount', { id });
  const printed = await pdfText(await admin.call('getClientCountPdf', { id }));

  expect(report.differences).toMatchObject([{ kind: 'missing', serial: absent.serial }, { kind: 'unknown' }]);
  expect(printed).toContain(`Serie ${absent.serial} Ajustada`);
  expect(printed).toContain('Producto sin identificar');
  expect(printed).not.toMatch(/NHC|null/);
  expect(JSON.stringify(report)).not.toContain('NHC');
  expect((await takeMail(server, clinic.specialistEmail, /recuento/)).text).toContain(`/admin/counts/${id}`);
});
