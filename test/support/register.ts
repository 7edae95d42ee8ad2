import { confirmedImplant, reportedImplant } from './implants';

/** A confirmed implant as the register names it, with its whole delivery note. */
export async function registerImplant(clinic, details) {
  const { implant, note, ...used } = await confirmedImplant(clinic, details);
  return { ...used, id: implant.id, note: await clinic.nurse.call('getDeliveryNote', { id: note.id }) };
}

export const voidEntry = (clinic, { id, surgery }) =>
  clinic.manager.call('voidImplant', { id, surgeryId: surgery.id, reason: 'Caja equivocada', lens: 'sealed' });

export const explantEntry = (clinic, { id, surgery }) =>
  clinic.surgeon.call('explantLens', { id, atSurgeryId: surgery.id, reason: 'Háptico roto' });

export const reportUnknownLens = (clinic, code) =>
  reportedImplant(clinic, code, { reason: 'Ya implantada', restock: false });
