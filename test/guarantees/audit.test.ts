import { sql } from 'kysely';
import { auditDaily } from '../../server/src/features/audit';
import { findingsOf } from '../support/audit';
import { buildAdministrator, buildClinic, buildUser } from '../support/clinic';
import { lostUnit, moveInLedger } from '../support/losses';
import { takeMail } from '../support/mail';
import { serverForFile } from '../support/server';
import { stockMany } from '../support/shelf';
import { ship } from '../support/shipments';

const server = serverForFile();
const run = (statement) => statement.execute(server.db);
let clinic, supplier;

beforeAll(async () => {
  [clinic, supplier] = [await buildClinic(server), await buildAdministrator(server)];
});

async function implanted() {
  const { lens, confirmation } = await clinic.prepareImplant();
  return { lens, noteId: (await clinic.nurse.call('confirmImplant', confirmation)).deliveryNoteId };
}

async function returning() {
  const unit = await clinic.stock();
  await clinic.nurse.call('requestReturn', { lines: [{ stockItemId: unit.id, reason: 'not_needed' }] });
  return unit;
}

async function holding() {
  const [surgery, unit] = [await clinic.schedule(), await clinic.stock()];
  await clinic.nurse.call('takeFromShelf', { surgeryId: surgery.id, productId: unit.productId });
  return surgery;
}

test('honest work leaves nothing to find, and nobody is mailed', async () => {
  await Promise.all([implanted(), returning(), ship(supplier, clinic), lostUnit(clinic)]);
  await holding();
  const { items } = await supplier.call('listLosses');
  await supplier.call('settleLosses', { lossIds: [items[0].id], settlement: 'billed' });

  expect(await findingsOf(server)).toEqual([]);
  await auditDaily.run(server.runtime);
  expect(server.logs.filter(({ msg }) => msg?.includes('audit'))).toMatchObject([{ msg: 'the audit found nothing' }]);
});

const stocked = () => clinic.stock();
const moved = (event, to) => (unit) => moveInLedger(server, unit.lens ?? unit, event, to);
const edited = (statement) => (record) => run(statement(record));

test.each([
  [
    'a status changed with no event',
    stocked,
    edited(({ id }) => sql`update stock_item set status = 'missing' where id = ${id}`),
    ['unit_differs_from_events'],
  ],
  [
    'a unit moved with no event',
    stocked,
    edited(
      ({ id }) => sql`with other as (insert into warehouse (client_id, name) values (${clinic.id}, 'Otro') returning id)
        update stock_item set warehouse_id = (select id from other) where id = ${id}`,
    ),
    ['unit_differs_from_events'],
  ],
  [
    'a unit with no events',
    stocked,
    edited(
      ({ id }) => sql`insert into stock_item (client_id, warehouse_id, product_id, serial, expiry, status, updated_at)
        select client_id, warehouse_id, product_id, 'COPY', expiry, status, now() from stock_item where id = ${id}`,
    ),
    ['unit_differs_from_events'],
  ],
  [
    'a change that a later event covers up',
    stocked,
    async (unit) => {
      await run(sql`update stock_item set status = 'missing' where id = ${unit.id}`);
      await moveInLedger(server, unit, 'adjusted', 'in_stock');
    },
    ['events_do_not_chain'],
  ],
  ['an implanted unit with no implant', stocked, moved('implanted', 'implanted'), ['unit_differs_from_implant']],
  ['an implant whose lens is in stock', implanted, moved('voided', 'in_stock'), ['unit_differs_from_implant']],
  ['a pending unit with no return', stocked, moved('return_requested', 'pending_return'), ['unit_differs_from_return']],
  ['an open return of a unit in stock', returning, moved('return_withdrawn', 'in_stock'), ['unit_differs_from_return']],
  [
    'a unit in transit on a closed shipment',
    () => ship(supplier, clinic),
    edited(({ id }) => sql`update shipment_line set outcome = 'received' where shipment_id = ${id}`),
    ['unit_differs_from_shipment'],
  ],
  [
    'a unit held for a cancelled surgery',
    holding,
    edited(({ id }) => sql`update surgery set status = 'cancelled' where id = ${id}`),
    ['unit_held_for_closed_surgery'],
  ],
  [
    'a live implant whose note is void',
    implanted,
    edited(({ noteId }) => sql`update delivery_note set voided_at = now() where id = ${noteId}`),
    ['implant_differs_from_note', 'unit_differs_from_note'],
  ],
  [
    'a void implant whose note is live',
    implanted,
    edited(({ lens }) => sql`update implant set status = 'void', ended_at = now() where lens_item_id = ${lens.id}`),
    ['unit_differs_from_implant', 'implant_differs_from_note'],
  ],
  [
    'a note without its lens',
    implanted,
    edited(({ lens }) => sql`delete from delivery_note_line where stock_item_id = ${lens.id}`),
    ['unit_differs_from_note'],
  ],
  [
    'a number taken by no note',
    implanted,
    edited(() => sql`update delivery_note_counter set last_sequence = last_sequence + 1`),
    ['note_numbers_break'],
  ],
  [
    'a note in a year that has no counter',
    implanted,
    edited(({ noteId }) => sql`update delivery_note set year = 1999, sequence = 1 where id = ${noteId}`),
    ['note_numbers_break'],
  ],
])('it finds %s', async (_, prepare, plant, faults) => {
  const record = await prepare();
  const before = Object.fromEntries((await findingsOf(server)).map(({ fault, count }) => [fault, count]));

  await plant(record);

  const grown = (await findingsOf(server)).filter(({ fault, count }) => count !== before[fault]);
  expect(grown.map(({ fault }) => fault).sort()).toEqual(faults.sort());
});

test('the daily run logs what it finds, mails each administrator the first records, and repairs nothing', async () => {
  const reader = await buildUser(server, [], { isAdministrator: true, locale: 'pt' });
  const ids = await stockMany(server, clinic, clinic.lensProduct, 60, (index) => ({ serial: `A${100 + index}` }));
  await run(sql`update stock_item set status = 'damaged' where id = any(${ids})`);
  const findings = await findingsOf(server);

  await auditDaily.run(server.runtime);

  const { text } = await takeMail(server, reader.email, /verificação diária/);
  expect(text).toContain(`- ${clinic.code} ${clinic.lensProduct.gtin} A100 (${ids[0]})`);
  expect(text).not.toContain('A159');
  expect(server.logs.findLast((line) => line.findings).findings).toEqual(findings);
  expect(await findingsOf(server)).toEqual(findings);
});
