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

export const voidEntry = (clinic, { id, surgery }) =>
  clinic.manager.call('voidImplant', { id, surgeryId: surgery.id, reason: 'Caja equivocada', lens: 'sealed' });

export const explantEntry = (clinic, { id, surgery }) =>
  clinic.surgeon.call('explantLens', { id, atSurgeryId: surgery.id, reason: 'Háptico roto' });

export async function reportUnknownLens(clinic, code) {
  const { id: surgeryId } = await clinic.schedule();
  return clinic.nurse.call('reportImplant', { surgeryId, lens: { code }, reason: 'Ya implantada', restock: false });
}
