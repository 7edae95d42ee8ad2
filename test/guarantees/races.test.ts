import { roles } from '@iol/domain';
import { sql } from 'kysely';
import { findingsOf } from '../support/audit';
import { builtServerForFile } from '../support/built-server';
import { callerWith } from '../support/caller';
import { buildAdministrator, buildClinic } from '../support/clinic';
import { startCount } from '../support/counts';
import { eventually } from '../support/eventually';
import { confirmedImplant } from '../support/implants';
import { countWaiting, whileLocked } from '../support/locks';
import { freePort } from '../support/server';
import { addMember } from '../support/shelf';

const server = builtServerForFile();
const second = {};
/** `clinic` calls the first process. `there` holds the same people, and the supplier, calling the second. */
let clinic, there;

beforeAll(async () => {
  const PORT = await freePort();
  second.url = `http://localhost:${PORT}`;
  await Promise.all([server.start(), server.start({ PORT })]);
});
beforeEach(async () => {
  clinic = await buildClinic(server);
  there = Object.fromEntries(roles.map((role) => [role, callerWith(second, clinic[role].accessToken, clinic.id)]));
  there.supplier = callerWith(second, (await buildAdministrator(server)).accessToken);
});
afterEach(async () => expect(await findingsOf(server)).toEqual([]));

const act = (caller, route, input) => async () => {
  const { body } = await caller.send(route, input);
  return body.code ?? body.reason ?? 'done';
};
const confirm = (input, { nurse } = clinic) => act(nurse, 'confirmImplant', input);

/** Each command gets as far as it can before the next starts, and none moves stock until all have started. */
async function race(commands, lock = sql`lock table stock_event in share mode`) {
  const answers = [];
  let answered = 0;
  await whileLocked(server, lock, async () => {
    for (const command of commands) {
      answers.push(command().finally(() => answered++));
      await eventually(async () => answered + (await countWaiting(server)) >= answers.length);
    }
  });
  return Promise.all(answers);
}

const rivals = {
  'the same confirmation': ({ confirmation }) => confirm(confirmation, there),
  'another surgery for that lens': async ({ lens }) =>
    confirm({ ...(await clinic.prepareImplant()).confirmation, lensItemId: lens.id }, there),
  'a return': ({ lens }) =>
    act(there.nurse, 'requestReturn', { lines: [{ stockItemId: lens.id, reason: 'not_needed' }] }),
  async 'a transfer'({ lens }) {
    const receiver = await buildClinic(server);
    await addMember(server, receiver, clinic.rep, 'rep');
    return act(there.rep, 'transferStock', {
      lines: [{ stockItemId: lens.id }],
      toWarehouseId: receiver.warehouseIds[0],
    });
  },
  async 'a cancellation'({ surgery: { id } }) {
    const { version } = await clinic.nurse.call('getSurgery', { id });
    return act(there.nurse, 'cancelSurgery', { id, version });
  },
  'a count': async ({ injector }) =>
    act(there.rep, 'closeCount', await (await startCount(clinic, [injector])).closing()),
};

describe.each([
  ['the same confirmation', 'already_used', 'already_used', 'implanted'],
  ['another surgery for that lens', 'already_used', 'already_used', 'implanted'],
  ['a return', 'not_returnable', 'already_used', 'pending_return'],
  ['a transfer', 'transfer_not_in_stock', 'not_found', 'in_stock'],
  ['a cancellation', 'surgery_closed', 'surgery_closed', 'in_stock'],
  ['a count', 'done', 'already_used', 'missing'],
])('a confirmation against %s', (name, lateRival, lateConfirmation, statusIfBeaten) => {
  // A cancellation moves no stock here, and is held where it cancels the order.
  const lock = sql`lock table stock_event, lens_order in share mode`;

  test('stands when it is first', async () => {
    const prepared = await clinic.prepareImplant();
    expect(await race([confirm(prepared.confirmation), await rivals[name](prepared)], lock)).toEqual([
      'done',
      lateRival,
    ]);
    expect(await clinic.statusOf(prepared.lens)).toBe('implanted');
  });

  test('is refused when it is second', async () => {
    const prepared = await clinic.prepareImplant();
    const answers = await race([await rivals[name](prepared), confirm(prepared.confirmation)], lock);
    expect(answers).toEqual(['done', lateConfirmation]);
    expect(await clinic.statusOf(prepared.lens)).toBe(statusIfBeaten);
  });
});

test('a confirmation waits for the void of its lens, and then takes it', async () => {
  const { implant, lens } = await confirmedImplant(clinic);
  const again = { ...(await clinic.prepareImplant()).confirmation, lensItemId: lens.id };
  const voiding = act(there.nurse, 'voidImplant', { ...implant, reason: 'Otra cirugía', lens: 'sealed' });

  expect(await race([voiding, confirm(again)])).toEqual(['done', 'done']);
  expect(await clinic.statusOf(lens)).toBe('implanted');
});

test('a recall being opened stops a later confirmation, and lists the surgery of an earlier one', async () => {
  const [later, earlier] = [await clinic.prepareImplant(), await clinic.prepareImplant()];
  const recall = ({ gtin, serial }) =>
    there.supplier.call('openRecall', { reference: serial, gtins: [gtin], serials: [serial] });
  const lastStep = sql`lock table change_log in share mode`;

  const [, refusal] = await race([() => recall(later.lens), confirm(later.confirmation)], lastStep);
  const [answer, opened] = await race([confirm(earlier.confirmation), () => recall(earlier.lens)]);

  expect([refusal, answer]).toEqual(['recalled', 'done']);
  expect(JSON.stringify(await clinic.nurse.call('listRecalledSurgeries', opened))).toContain(earlier.surgery.id);
});

test('of two surgeries that reach for the last lens on the shelf, one gets it', async () => {
  const { productId } = await clinic.stock();
  const take = async ({ nurse }) => act(nurse, 'takeFromShelf', { surgeryId: (await clinic.schedule()).id, productId });

  expect(await race([await take(clinic), await take(there)])).toEqual(['done', 'none_on_shelf']);
});

test('three surgeries that scan one lot get its last two cartridges', async () => {
  const cartridge = () => clinic.stock(clinic.injectorProduct, { serial: null, lot: 'L7' });
  const [{ id: injectorItemId }] = [await cartridge(), await cartridge()];
  const using = async (side) => confirm({ ...(await clinic.prepareImplant()).confirmation, injectorItemId }, side);

  const answers = await race(await Promise.all([clinic, there, clinic].map(using)));
  expect(answers.sort()).toEqual(['already_used', 'done', 'done']);
});

test('the first notes of a new year are numbered from 1', async () => {
  await confirmedImplant(clinic);
  await sql`with notes as (update delivery_note set year = year - 1)
    update delivery_note_counter set year = year - 1`.execute(server.db);
  const prepare = async (side) => confirm((await clinic.prepareImplant()).confirmation, side);
  const commands = await Promise.all([clinic, there, clinic, there].map(prepare));

  expect(await race(commands, sql`lock table delivery_note_counter`)).toEqual(Array(4).fill('done'));
  const { rows } = await sql`select sequence from delivery_note order by year desc, sequence limit 5`.execute(
    server.db,
  );
  expect(rows.map(({ sequence }) => sequence)).toEqual([1, 2, 3, 4, 1]);
});

test('a command that PostgreSQL ends to break a deadlock is run again, unseen by its user', async () => {
  const { confirmation, surgery, lens } = await clinic.prepareImplant();

  // The wrong order: the unit, then the surgery. The confirmation has waited longer, so it is the one ended.
  const { answer } = await server.runtime.database.transact(async (db) => {
    await sql`select from stock_item where id = ${lens.id} for no key update`.execute(db);
    const answer = confirm(confirmation)();
    await eventually(() => countWaiting(server));
    await sql`select from surgery where id = ${surgery.id} for update`.execute(db);
    return { answer };
  });

  expect(await answer).toBe('done');
});
