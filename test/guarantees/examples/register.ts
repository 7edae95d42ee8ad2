import { implantedNote } from '../../support/invoices';

const anEntry = async (clinic) => ({ id: (await implantedNote(clinic)).implantId });

export const registerExamples = {
  getRegisterEntry: anEntry,
  getImplantRecordPdf: anEntry,
  listDeliveryNotes: (clinic) => ({ month: clinic.today() }),
  getDeliveryNotePdf: async (clinic) => ({ id: (await implantedNote(clinic)).id }),
  setPurchaseOrder: async (clinic) => ({ noteIds: [(await implantedNote(clinic)).id], purchaseOrder: 'PC-1' }),
  async getPickListPdf(clinic) {
    await clinic.prepareImplant();
    return { day: clinic.today(), surgeonId: clinic.surgeon.id };
  },
};
