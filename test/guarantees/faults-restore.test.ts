import { execFile } from 'node:child_process';
import { mkdtemp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { builtServerForFile } from '../support/built-server';
import { buildAdministrator, buildClinic } from '../support/clinic';
import { confirmedImplant, usagesOf } from '../support/implants';
import { invoiceOf, publish } from '../support/invoices';
import { takeMail } from '../support/mail';
import { pdfText } from '../support/pdf';
import { surround } from '../support/server';
import { orderLens } from '../support/shipments';

const server = builtServerForFile();
const spare = {};
let folder, clearUp;
beforeAll(async () => {
  [folder, clearUp] = [await mkdtemp(join(process.env.TEST_FOLDER, 'backup-')), await surround(spare, 'template0')];
});
afterAll(() => clearUp());

/** Runs the manual's block that holds that command. This PostgreSQL has the roles already. */
async function followManual(command, { environment }) {
  const blocks = (await readFile('docs/operations.md', 'utf8')).match(/(?<=```sh\n)[^`]+/g);
  const steps = blocks.find((block) => block.includes(command)).replace(/.*CREATE ROLE.*/, '');
  const settings = Object.entries(environment).map(([name, value]) => `${name}='${value}'\n`);
  await writeFile(join(folder, '.env'), settings);
  await promisify(execFile)('sh', ['-ec', steps], { cwd: folder });
}

test('a backup restored on an empty database serves the same data and PDFs, and work goes on', async () => {
  const first = await server.start();
  const [clinic, stranger] = [await buildClinic(server), await buildClinic(server)];
  const supplier = await buildAdministrator(server);
  const { surgery, note } = await confirmedImplant(clinic);
  const { confirmation } = await clinic.prepareImplant();
  const recalled = await clinic.stock();
  await supplier.call('openRecall', { reference: 'R-1', gtins: [recalled.gtin], serials: [recalled.serial] });
  const [{ id }] = await publish(server, [invoiceOf(clinic, { notes: [note] })]);
  await supplier.call('attachInvoicePdf', { id }, { file: await clinic.manager.call('getInvoicePdf', { id }) });
  const read = () =>
    Promise.all([
      usagesOf(clinic, surgery),
      clinic.nurse.call('getSurgery', { id: surgery.id }),
      clinic.nurse.call('getInventory'),
      clinic.nurse.call('checkScan', { code: recalled.serial }).then(({ reason }) => reason),
      clinic.nurse.call('getDeliveryNotePdf', { id: note.id }).then(pdfText),
      clinic.manager.call('getInvoice', { id }),
      clinic.manager.call('getInvoicePdf', { id }),
      stranger.nurse.refusal('getSurgery', { id: surgery.id }),
    ]);
  const before = await read();

  await followManual('pg_dump', server);
  await first.stop();
  await followManual('pg_restore', spare);
  await server.start({ ...spare.environment, TOKEN_SECRET: server.environment.TOKEN_SECRET });

  expect(await read()).toEqual(before);
  const { deliveryNoteId } = await clinic.nurse.call('confirmImplant', confirmation);
  expect((await clinic.nurse.call('getDeliveryNote', { id: deliveryNoteId })).number).toMatch(/-00002$/);
  await orderLens(stranger);
  await takeMail(spare, stranger.specialistEmail);
});

test('the audit command ends with 0 on a sound database, and with 1 and the record on a damaged one', async () => {
  const unit = await (await buildClinic(server)).stock();
  expect(await server.admin('audit')).toMatchObject({ code: 0, output: 'The audit found nothing.\n' });

  await sql`update stock_item set status = 'missing' where id = ${unit.id}`.execute(server.db);
  expect(await server.admin('audit')).toMatchObject({ code: 1, output: expect.stringContaining(unit.serial) });
});
