import { buildClinic, buildProduct } from '../../../../test/support/clinic';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();

const notesOf = (clinic) =>
  server.db.selectFrom('deliveryNote').selectAll().where('clientId', '=', clinic.id).execute();

test('a confirmation books the units, their events, the note, the surgery and the restock', async () => {
  const clinic = await buildClinic(server);
  const { surgery, lens, injector } = await clinic.prepareImplant();

  const input = { surgeryId: surgery.id, lensSerial: lens.serial, injectorSerial: injector.serial, restock: true };
  const { deliveryNoteId } = await clinic.nurse.call('confirmImplant', input);

  expect([await clinic.statusOf(lens), await clinic.statusOf(injector)]).toEqual(['implanted', 'implanted']);
  const events = await server.db
    .selectFrom('stockEvent')
    .selectAll()
    .where('stockItemId', '=', lens.id)
    .orderBy('id')
    .execute();
  expect(events).toMatchObject([
    { type: 'received' },
    { type: 'implanted', fromStatus: 'in_stock', actorId: clinic.nurse.id },
  ]);
  expect(await clinic.nurse.call('getDeliveryNote', { id: deliveryNoteId })).toMatchObject({
    number: expect.stringMatching(`^DN-${clinic.today().slice(0, 4)}-\\d{5}$`),
    lines: [{ serial: lens.serial }, { serial: injector.serial }],
    surgeonName: clinic.surgeon.fullName,
    scannedByName: clinic.nurse.fullName,
    restock: { status: 'submitted', address: clinic.address },
  });
  expect((await clinic.nurse.call('getSurgery', { id: surgery.id })).status).toBe('done');
});

test('sixteen simultaneous confirmations of one lens make one note', async () => {
  const clinic = await buildClinic(server);
  const { confirmation } = await clinic.prepareImplant();
  const surgeries = await Promise.all(Array.from({ length: 8 }, () => clinic.schedule()));

  const answers = await Promise.all(
    [...surgeries, ...surgeries].map(({ id }) =>
      clinic.nurse.call('confirmImplant', { ...confirmation, surgeryId: id }),
    ),
  );

  expect(answers.filter(({ reason }) => reason === 'already_used')).toHaveLength(15);
  expect(await notesOf(clinic)).toHaveLength(1);
});

test('a repeat after a lost reply returns the same note, and the key fits no other body', async () => {
  const clinic = await buildClinic(server);
  const { confirmation } = await clinic.prepareImplant();
  const options = { idempotencyKey: 'lost-reply' };

  const [first, ...repeats] = await Promise.all(
    [1, 2, 3].map(() => clinic.nurse.call('confirmImplant', confirmation, options)),
  );

  expect(first.ok).toBe(true);
  expect(repeats).toEqual([first, first]);
  expect(await clinic.nurse.refusal('confirmImplant', { ...confirmation, restock: true }, options)).toBe(
    'idempotency_key_reused',
  );
});

test('two surgeries given the same cartridge take one each from its lot, and a third finds none', async () => {
  const clinic = await buildClinic(server);
  const cartridge = await clinic.stock(clinic.injectorProduct, { serial: null, lot: 'FAB1' });
  await clinic.stock(clinic.injectorProduct, { serial: null, lot: 'FAB1' });
  await clinic.stock(clinic.injectorProduct, { serial: null, lot: 'FAB2' });
  const cases = await Promise.all([1, 2, 3].map(() => clinic.prepareImplant()));

  const answers = await Promise.all(
    cases.map(({ confirmation }) =>
      clinic.nurse.call('confirmImplant', { ...confirmation, injectorItemId: cartridge.id }),
    ),
  );

  expect(answers.map(({ reason }) => reason).sort()).toEqual(['already_used', null, null]);
});

test('a lens that differs from the plan needs a reason and the refusal it covers, and the note keeps both', async () => {
  const clinic = await buildClinic(server);
  const surgery = await clinic.schedule({ plan: clinic.lensProduct });
  const toric = await clinic.stock(
    await buildProduct(server, { model: clinic.lensProduct.model, cylinder: '1.50', preloaded: true }),
  );
  const confirm = (override) =>
    clinic.nurse.call('confirmImplant', { surgeryId: surgery.id, lensItemId: toric.id, ...override });

  expect((await confirm({ overrideReason: 'Astigmatismo' })).reason).toBe('lens_differs');
  expect((await confirm({ overrideReason: ' ', overrides: ['lens_differs'] })).reason).toBe('lens_differs');
  const override = { overrideReason: 'Astigmatismo', overrides: ['lens_differs'] };
  const { deliveryNoteId } = await confirm(override);

  expect(await clinic.nurse.call('getDeliveryNote', { id: deliveryNoteId })).toMatchObject(override);
});

test('a confirmation against an older version of the surgery is refused', async () => {
  const clinic = await buildClinic(server);
  const { confirmation, lens } = await clinic.prepareImplant();

  expect(await clinic.nurse.refusal('confirmImplant', { ...confirmation, surgeryVersion: 1 })).toBe('surgery_changed');
  expect(await clinic.statusOf(lens)).toBe('in_stock');
});

test('the units held for the surgery and not used go back in stock', async () => {
  const clinic = await buildClinic(server);
  const { surgery, confirmation } = await clinic.prepareImplant();
  const backup = await clinic.stock(await buildProduct(server));
  await clinic.nurse.call('takeFromShelf', { surgeryId: surgery.id, productId: backup.product.id, planRole: 'backup' });
  expect(await clinic.statusOf(backup)).toBe('reserved');

  await clinic.nurse.call('confirmImplant', confirmation);

  expect(await clinic.statusOf(backup)).toBe('in_stock');
});

test('with no shipping address the implant is booked and its restock waits', async () => {
  const clinic = await buildClinic(server);
  const { confirmation } = await clinic.prepareImplant();
  await server.db.deleteFrom('address').where('clientId', '=', clinic.id).where('kind', '=', 'shipping').execute();

  await clinic.nurse.call('confirmImplant', { ...confirmation, restock: true });

  expect(await clinic.orders()).toContainEqual(expect.objectContaining({ origin: 'restock', qty: 1, address: null }));
});

test('a serial that two lenses share is ambiguous', async () => {
  const clinic = await buildClinic(server);
  const { surgery, lens } = await clinic.prepareImplant();
  await clinic.stock(await buildProduct(server), { serial: lens.serial });

  const answer = await clinic.nurse.call('confirmImplant', { surgeryId: surgery.id, lensSerial: lens.serial });

  expect(answer).toEqual({ ok: false, reason: 'ambiguous', deliveryNoteId: null });
});

async function recordedAfter(scannedAt) {
  const clinic = await buildClinic(server);
  const { surgery, lens, confirmation } = await clinic.prepareImplant({ startsAt: '2024-03-05T09:00:00Z' });
  const { deliveryNoteId } = await clinic.nurse.call('confirmImplant', { ...confirmation, scannedAt });
  const checkOn = ({ id }) => clinic.surgeon.call('checkScan', { code: lens.serial, surgeryId: id });
  return { clinic, deliveryNoteId, checkOn, ...(await checkOn(surgery)) };
}

test("the register takes the scan's time, and the lens then reads as recorded on that surgery alone", async () => {
  const { clinic, deliveryNoteId, recorded, checkOn } = await recordedAfter('2024-03-05T10:15:00+01:00');

  expect(recorded).toEqual({
    deliveryNoteId,
    scannedByName: clinic.nurse.fullName,
    implantedAt: '2024-03-05T09:15:00.000Z',
  });
  expect(await checkOn(await clinic.schedule())).toMatchObject({ reason: 'already_used', recorded: null });
});

test('a scan dated in the future is recorded as now', async () => {
  const before = server.clock.now().getTime();
  const { recorded, checkedAt } = await recordedAfter('2199-01-01T00:00:00Z');

  expect(Date.parse(recorded.implantedAt)).toBeGreaterThanOrEqual(before);
  expect(Date.parse(recorded.implantedAt)).toBeLessThanOrEqual(Date.parse(checkedAt));
});

test("a cartridge's lot stands for the serial that it lacks", async () => {
  const clinic = await buildClinic(server);
  const { surgery, lens } = await clinic.prepareImplant();
  const cartridge = await clinic.stock(clinic.injectorProduct, { serial: null, lot: 'FAB9' });

  await clinic.nurse.call('confirmImplant', { surgeryId: surgery.id, lensSerial: lens.serial, injectorSerial: 'FAB9' });

  expect(await clinic.statusOf(cartridge)).toBe('implanted');
});
