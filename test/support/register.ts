/** A confirmed implant. `lens` and `injector` are their labels, and the rest is the surgery's. */
export async function registerImplant(clinic, { lens: lensLabel, injector: injectorLabel, ...details } = {}) {
  const lens = await clinic.stock(clinic.lensProduct, lensLabel);
  const injector = await clinic.stock(clinic.injectorProduct, injectorLabel);
  const surgery = await clinic.schedule(details);
  const confirmation = { surgeryId: surgery.id, lensItemId: lens.id, injectorItemId: injector.id, restock: false };
  const { deliveryNoteId } = await clinic.nurse.call('confirmImplant', confirmation);
  const note = await clinic.nurse.call('getDeliveryNote', { id: deliveryNoteId });
  return { id: note.implantId, lens, injector, surgery, note };
}

/** Leaves the register's rows as a void or an explant does, without moving stock. */
export async function endEntry(server, { id }, status) {
  const endedAt = server.clock.now().toISOString();
  await server.db
    .updateTable('implant')
    .set({ status, endedAt, endedByName: 'Marta Gil' })
    .where('id', '=', id)
    .execute();
  if (status === 'void')
    await server.db.updateTable('deliveryNote').set({ voidedAt: endedAt }).where('implantId', '=', id).execute();
}

/** The entry of a reported lens of which only the raw code is known. */
export async function reportUnknownLens(server, clinic, lensCode) {
  const surgery = await clinic.schedule();
  const report = { reportReason: 'unknown_product', reportAbout: 'lens', reportStatus: 'waiting' };
  const scan = {
    scannedBy: clinic.nurse.id,
    scannedByName: clinic.nurse.fullName,
    implantedAt: server.clock.now().toISOString(),
  };
  const { id } = await server.db
    .insertInto('implant')
    .values({ clientId: clinic.id, surgeryId: surgery.id, overrides: [], ...scan, ...report })
    .returning('id')
    .executeTakeFirst();
  await server.db.insertInto('reportedScan').values({ implantId: id, clientId: clinic.id, lensCode }).execute();
  return { id, surgery };
}
