import { plusDays } from '@iol/domain';
import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { reportedImplant } from '../../../../test/support/implants';
import { takeMail } from '../../../../test/support/mail';
import { serverForFile } from '../../../../test/support/server';
import { stockMany } from '../../../../test/support/shelf';

const server = serverForFile();
let admin, clinic;
beforeEach(async () => ([admin, clinic] = [await buildAdministrator(server), await buildClinic(server)]));

async function sendBack(...boxes) {
  const units = await Promise.all(boxes.map(({ label }) => clinic.stock(undefined, label)));
  const lines = boxes.map(({ reason, reasonText }, index) => ({ stockItemId: units[index].id, reason, reasonText }));
  const { id } = await clinic.nurse.call('requestReturn', { lines });
  const seen = await admin.call('getClientReturn', { id });
  return { id, units, seen, lineIds: units.map((unit) => seen.lines.find(({ serial }) => serial === unit.serial).id) };
}

test('an accepted unit is saleable unless its packaging is damaged or it has expired', async () => {
  const stale = { reason: 'not_needed', label: { expiry: plusDays(clinic.today(), -2) } };
  const { id, units } = await sendBack(
    { reason: 'wrong_power' },
    { reason: 'damaged_pack' },
    { reason: 'expired' },
    stale,
  );

  await admin.call('decideReturn', { id, outcome: 'accepted' });

  const traced = await Promise.all(units.map((unit) => admin.call('traceUnit', { id: unit.id })));
  expect(traced).toMatchObject([true, false, false, false].map((saleable) => ({ status: 'returned', saleable })));
});

test('lines are decided apart, and the clinic reads each outcome and comment', async () => {
  const { id, units, lineIds } = await sendBack(
    { reason: 'wrong_power' },
    { reason: 'damaged_pack' },
    { reason: 'expired' },
  );
  const listed = async (state) => (await admin.call('listClientReturns', { clientId: clinic.id, state })).items.length;

  await admin.call('decideReturn', {
    id,
    outcome: 'rejected',
    lineIds: lineIds.slice(0, 2),
    comment: 'Fuera de plazo',
  });
  expect([await listed('pending'), await listed('closed')]).toEqual([1, 0]);
  expect(await admin.refusal('decideReturn', { id, outcome: 'accepted', lineIds })).toBe('return_line_closed');
  await admin.call('decideReturn', { id, outcome: 'accepted' });

  expect([await listed('pending'), await listed('closed')]).toEqual([0, 1]);
  expect(await Promise.all(units.map(clinic.statusOf))).toEqual(['in_stock', 'damaged', 'returned']);
  const { status, lines } = await clinic.nurse.call('getReturn', { id });
  expect(status).toBe('partly_accepted');
  expect(lines.map((line) => line.supplierComment).sort()).toEqual(['Fuera de plazo', 'Fuera de plazo', null]);
  const { text } = await takeMail(server, clinic.manager.email, /rechazado la devolución de 2 unidades/);
  expect(text).toContain(`${units[1].serial} · Queda como dañada`);
  expect(text).toContain('Fuera de plazo');
});

test("a lot's line decides all of its units", async () => {
  const [first] = await stockMany(server, clinic, clinic.injectorProduct, 3, () => ({ lot: 'L1' }));
  const { id } = await clinic.nurse.call('requestReturn', {
    lines: [{ stockItemId: first, reason: 'not_needed', qty: 3 }],
  });
  const { lines } = await admin.call('getClientReturn', { id });

  await admin.call('decideReturn', { id, outcome: 'accepted', lineIds: [lines[0].id] });

  expect((await admin.call('getClientReturn', { id })).lines).toMatchObject([{ qty: 3, outcome: 'accepted' }]);
});

test("another return's line is not found", async () => {
  const [{ id }, { lineIds }] = [await sendBack({ reason: 'expired' }), await sendBack({ reason: 'expired' })];

  expect(await admin.refusal('decideReturn', { id, outcome: 'accepted', lineIds })).toBe('not_found');
});

test('the supplier and the specialist get the reason code, never the typed text', async () => {
  const { seen, units } = await sendBack({ reason: 'other', reasonText: 'Era para la señora Pardo' });

  const mail = await takeMail(server, clinic.specialistEmail);
  expect(mail.text).toContain(`${units[0].serial} · Otro motivo`);
  expect(JSON.stringify([seen, mail])).not.toContain('Pardo');
});

test('of a simultaneous acceptance, rejection and withdrawal, one succeeds', async () => {
  const { id } = await sendBack({ reason: 'not_needed' }, { reason: 'damaged_pack' });

  const refusals = await Promise.all([
    admin.refusal('decideReturn', { id, outcome: 'accepted' }),
    admin.refusal('decideReturn', { id, outcome: 'rejected' }),
    clinic.nurse.refusal('withdrawReturn', { id }),
  ]);

  expect(refusals.sort()).toEqual(['return_closed', 'return_closed', undefined]);
});

test('a unit reported as implanted leaves its return, and the rest can be decided', async () => {
  const { id, units } = await sendBack({ reason: 'not_needed' }, { reason: 'not_needed' });
  await reportedImplant(clinic, units[0].serial);

  await admin.call('decideReturn', { id, outcome: 'accepted' });

  expect(await Promise.all(units.map(clinic.statusOf))).toEqual(['implanted', 'returned']);
});
