import { plusDays, writeElementString } from '@iol/domain';
import { sql } from 'kysely';
import { exampleGtin } from '../../../../dev/seed/records';
import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { eventually } from '../../../../test/support/eventually';
import { confirmedImplant, reportedImplant } from '../../../../test/support/implants';
import { takeMail } from '../../../../test/support/mail';
import { serverForFile } from '../../../../test/support/server';
import { addMember } from '../../../../test/support/shelf';
import { newBox, parcelOf, ship } from '../../../../test/support/shipments';

const server = serverForFile();
let admin, clinic;
beforeEach(async () => ([admin, clinic] = [await buildAdministrator(server), await buildClinic(server)]));

const ofLens = (criteria) => ({ reference: `${clinic.code} FSCA-7`, gtins: [clinic.lensProduct.gtin], ...criteria });
const recall = (criteria) => admin.call('openRecall', ofLens(criteria));
const scan = (...units) =>
  Promise.all(
    units.map(async (unit) => (await clinic.nurse.call('checkScan', { code: writeElementString(unit) })).reason),
  );
const mailsTo = ({ manager }) =>
  server.inbox.mails.filter(({ to, subject }) => to === manager.email && /FSCA/i.test(subject));

test('a unit must meet every criterion, in any case, and an unknown lot clears nothing', async () => {
  const expiry = plusDays(clinic.today(), 300);
  const labels = [
    { lot: 'Ab1' },
    { lot: null },
    { lot: 'AB2' },
    ...[-1, 1].map((days) => ({ expiry: plusDays(expiry, days) })),
  ];
  const units = await Promise.all(labels.map((label) => clinic.stock(undefined, { expiry, ...label })));

  await recall({ lots: ['aB1'], serials: [], expiryFrom: expiry, expiryTo: expiry });

  expect(await scan(...units)).toEqual(['recalled', 'recalled', null, null, null]);
});

test('thousands of serials can be previewed, which blocks nothing, and then recalled', async () => {
  const [listed, sound] = [await clinic.stock(), await clinic.stock()];
  const serials = [...Array.from({ length: 8000 }, (_, index) => `26000000000${index}`), listed.serial.toLowerCase()];

  const { clients } = await admin.call('previewRecall', ofLens({ serials }));
  expect(clients).toEqual([{ id: clinic.id, name: clinic.name, tally: { in_stock: 1 }, lotUnknown: 0 }]);
  expect(await scan(listed)).toEqual([null]);

  await recall({ gtins: [], serials });
  expect(await scan(listed, sound)).toEqual(['recalled', null]);
});

test('a recall that names no product covers one that is added later', async () => {
  const serials = [`${clinic.code}-X1`];
  const opened = await recall({ gtins: [], serials });
  await admin.call('amendRecall', { ...(await admin.call('getRecall', opened)), instruction: 'Apártela' });

  const product = { gtin: exampleGtin(8), kind: 'lens', model: 'Nueva', dioptre: '20', preloaded: true };
  const unit = await clinic.stock(
    { ...product, ...(await admin.call('createProduct', product)) },
    { serial: serials[0] },
  );

  expect(await scan(unit)).toEqual(['recalled']);
});

test('an unknown GTIN, crossed dates and a recall of everything are refused', async () => {
  const unit = await clinic.stock();
  const errorsOf = async (criteria) => (await admin.send('openRecall', ofLens(criteria))).body.errors;

  expect(await errorsOf({ gtins: [unit.gtin, exampleGtin(7)] })).toEqual([
    { field: 'gtins.1', message: exampleGtin(7) },
  ]);
  expect(await errorsOf({ expiryFrom: '2031-01-02', expiryTo: '2031-01-01' })).toMatchObject([{ field: 'expiryTo' }]);
  expect(await errorsOf({ gtins: [] })).toMatchObject([{ field: 'gtins' }]);
  expect(await scan(unit)).toEqual([null]);
});

test('a recalled unit cannot be reserved, shipped or transferred until the recall is lifted', async () => {
  const [unit, other, surgery] = [await clinic.stock(), await buildClinic(server), await clinic.schedule()];
  await Promise.all([clinic.stock(), addMember(server, other, clinic.rep, 'rep')]);
  const transfer = { lines: [{ stockItemId: unit.id }], toWarehouseId: other.warehouseIds[0], comment: 'Sobra' };
  const refusals = async () => [
    await clinic.rep.refusal('transferStock', transfer),
    await clinic.surgeon.refusal('takeFromShelf', { surgeryId: surgery.id, productId: unit.product.id }),
    (await admin.send('shipLabels', parcelOf(clinic, [newBox(clinic)]))).body.errors?.[0].message,
  ];

  const { id } = await recall();
  expect(await refusals()).toEqual(['transfer_recalled', 'none_on_shelf', expect.stringMatching(/retirad/i)]);

  await admin.call('liftRecall', { id });
  expect(await refusals()).toEqual([undefined, undefined, undefined]);
  await takeMail(server, clinic.manager.email, /FSCA-7: levantada/);
  expect(await admin.refusal('liftRecall', { id })).toBe('recall_lifted');
  expect(await admin.refusal('amendRecall', ofLens({ id }))).toBe('recall_lifted');
});

test('a surgery that held a recalled unit is not ready, and can take another', async () => {
  const [held, { id }] = [await clinic.stock(), await clinic.schedule()];
  const choice = { surgeryId: id, productId: held.product.id };
  const line = await clinic.surgeon.call('takeFromShelf', choice);
  const spare = await clinic.stock();

  await recall({ serials: [held.serial] });
  expect((await clinic.nurse.call('getSurgery', { id })).readiness).not.toBe('ready');

  await clinic.surgeon.call('takeFromShelf', { ...choice, planLineId: line.id });
  expect(await clinic.nurse.call('getSurgery', { id })).toMatchObject({
    readiness: 'ready',
    plan: [{ heldUnit: { id: spare.id } }],
  });
});

test('clinics with a unit implanted or on its way are mailed, with no patient data', async () => {
  const [awaiting, untouched] = [await buildClinic(server), await buildClinic(server)];
  const { surgery, confirmation } = await clinic.prepareImplant();
  await clinic.nurse.call('confirmImplant', confirmation);
  await Promise.all([ship(admin, awaiting, [newBox(clinic)]), untouched.stock()]);

  const { id } = await recall({ instruction: 'Cite a los pacientes' });

  const { text } = await takeMail(server, clinic.surgeon.email, /FSCA-7/);
  for (const part of ['Usadas en cirugía: 1', 'Cite a los pacientes', `/recalls/${id}`]) expect(text).toContain(part);
  expect(text).not.toContain(surgery.patientRef);
  await takeMail(server, awaiting.nurse.email, /En camino: 1/);
  expect(mailsTo(untouched)).toEqual([]);
});

test('a recall that is posted again, even at once, is the same recall and mails nobody twice', async () => {
  await clinic.stock(undefined, { lot: 'AB1' });
  const bodies = [{ lots: ['AB1', 'AB2'] }, { lots: ['ab2', 'AB1'], reference: ofLens().reference.toLowerCase() }];

  const [first, second] = await Promise.all(bodies.map(recall));

  expect(second).toEqual(first);
  await admin.call('liftRecall', first);
  await takeMail(server, clinic.manager.email, /levantada/);
  await takeMail(server, clinic.manager.email, /Aviso de seguridad/);
  expect(mailsTo(clinic)).toEqual([]);
  expect(await admin.refusal('openRecall', ofLens(bodies[0]))).toBe('recall_reference_lifted');
});

test('a reference that is taken opens no other recall and renames none, but can be previewed', async () => {
  const unit = await clinic.stock(undefined, { lot: 'AB2' });
  await recall({ lots: ['AB1'] });
  const other = await recall({ reference: `${clinic.code} FSCA-8`, lots: ['AB3'] });
  const wider = ofLens({ lots: ['AB1', 'AB2'] });

  expect(await admin.refusal('openRecall', wider)).toBe('recall_reference_taken');
  expect(await admin.refusal('amendRecall', { ...wider, ...other })).toBe('recall_reference_taken');
  expect((await admin.call('previewRecall', wider)).clients).toHaveLength(1);
  expect(await scan(unit)).toEqual([null]);
});

describe('a clinic is mailed when an implant comes under a recall that is already open,', () => {
  const ways = {
    'by a report': () => reportedImplant(clinic, writeElementString(newBox(clinic, undefined, { lot: 'AB1' }))),
    async 'by a correction'({ lens }) {
      await admin.call('correctUnit', { id: lens.id, lot: 'AB1', reason: 'Según el fabricante' });
    },
    async 'by the settling of an unreadable one'() {
      const [{ id }, other] = [await reportedImplant(clinic, 'BORROSA'), await buildClinic(server)];
      const unit = await other.stock(clinic.lensProduct, { lot: 'AB1' });
      await admin.call('settleReport', { id, withNote: false, lensItemId: unit.id });
    },
  };

  test.each(Object.keys(ways))('%s', async (way) => {
    const sound = await confirmedImplant(clinic);
    await admin.call('correctUnit', { id: sound.lens.id, lot: 'AB2', reason: 'Según la caja' });
    await recall({ lots: ['AB1'] });

    await ways[way](sound);

    expect((await takeMail(server, clinic.surgeon.email, /FSCA-7/)).text).toContain('Usadas en cirugía: 1');
  });
});

test('an amendment mails only the clinics for which something changes', async () => {
  const [added, same] = [await buildClinic(server), await buildClinic(server)];
  const [freed, extra, kept] = await Promise.all([clinic, added, same].map((each) => each.stock(clinic.lensProduct)));
  const { id } = await recall({ serials: [freed.serial, kept.serial] });
  await takeMail(server, same.manager.email, /FSCA-7/);

  await admin.call('amendRecall', ofLens({ id, serials: [kept.serial, extra.serial] }));

  await takeMail(server, added.manager.email, /En el almacén: 1/);
  await takeMail(server, clinic.manager.email, /ya no le afecta/);
  expect(await scan(freed)).toEqual([null]);
  expect(mailsTo(same)).toEqual([]);
});

/** Lines the calls up behind the unit's lock, in this order, and then lets them run. */
async function queueOn(unit, calls) {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  const answers = [];
  await server.runtime.database.transact(async (db) => {
    await db.selectFrom('stockItem').select('id').where('id', '=', unit.id).forUpdate().execute();
    for (const call of calls) {
      answers.push(call());
      await eventually(async () => (await waiting.execute(server.db)).rows.length === answers.length);
    }
  });
  return Promise.all(answers);
}

test('a confirmation that waits behind a recall is refused', async () => {
  const { lens, confirmation } = await clinic.prepareImplant();
  const [, answer] = await queueOn(lens, [recall, () => clinic.nurse.call('confirmImplant', confirmation)]);
  expect(answer).toMatchObject({ ok: false, reason: 'recalled' });
});

test('a confirmation that comes first is in the mail as an implant', async () => {
  const { lens, confirmation } = await clinic.prepareImplant();
  const [answer] = await queueOn(lens, [() => clinic.nurse.call('confirmImplant', confirmation), recall]);
  expect(answer.ok).toBe(true);
  await takeMail(server, clinic.manager.email, /Usadas en cirugía: 1/);
});
