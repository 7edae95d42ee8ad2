import { confirmedImplant } from '../../support/implants';

/** The confirmation of a lens that takes an earlier one's place. */
export async function replacing(clinic) {
  const first = await confirmedImplant(clinic);
  const { confirmation } = await clinic.prepareImplant({ patientRef: first.surgery.patientRef });
  return { ...confirmation, replacesImplantId: first.implant.id };
}

export const implantExamples = {
  identifyScan: async (clinic) => ({ code: (await clinic.stock()).serial }),
  async checkScan(clinic) {
    const { surgery, lens, injector } = await clinic.prepareImplant();
    return { code: injector.serial, surgeryId: surgery.id, lensItemId: lens.id };
  },
  confirmImplant: replacing,
  async getDeliveryNote(clinic) {
    const { confirmation } = await clinic.prepareImplant();
    return { id: (await clinic.nurse.call('confirmImplant', confirmation)).deliveryNoteId };
  },
};
