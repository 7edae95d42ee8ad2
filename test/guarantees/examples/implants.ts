export const implantExamples = {
  identifyScan: async (clinic) => ({ code: (await clinic.stock()).serial }),
  async checkScan(clinic) {
    const { surgery, lens, injector } = await clinic.prepareImplant();
    return { code: injector.serial, surgeryId: surgery.id, lensItemId: lens.id };
  },
  confirmImplant: async (clinic) => (await clinic.prepareImplant()).confirmation,
  async getDeliveryNote(clinic) {
    const { confirmation } = await clinic.prepareImplant();
    return { id: (await clinic.nurse.call('confirmImplant', confirmation)).deliveryNoteId };
  },
};
