import { confirmedImplant } from '../../support/implants';

async function wasteUnit(clinic) {
  return { surgeryId: (await clinic.schedule()).id, stockItemId: (await clinic.stock()).id, reason: 'dropped' };
}

export const mishapExamples = {
  listUsages: async (clinic) => ({ id: (await confirmedImplant(clinic)).surgery.id }),
  wasteUnit,
  voidWaste: async (clinic) => clinic.nurse.call('wasteUnit', await wasteUnit(clinic)),
  async moveImplant(clinic) {
    return { ...(await confirmedImplant(clinic)).implant, toSurgeryId: (await clinic.schedule()).id };
  },
  voidImplant: async (clinic) => ({ ...(await confirmedImplant(clinic)).implant, reason: 'Error', lens: 'sealed' }),
  async explantLens(clinic) {
    const { implant } = await confirmedImplant(clinic);
    return { id: implant.id, atSurgeryId: implant.surgeryId, reason: 'Háptico roto' };
  },
};
