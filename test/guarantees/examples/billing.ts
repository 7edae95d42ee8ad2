import { pdfOf } from '../../support/invoice-files';
import { implantedNote, invoiceOf } from '../../support/invoices';
import { invoiceExamples } from './invoices';

const anInvoice = invoiceExamples.getInvoice;

export const billingExamples = {
  publishInvoice: (clinic) => invoiceOf(clinic),
  getIssuedInvoice: anInvoice,
  getIssuedInvoicePdf: anInvoice,
  withdrawInvoice: anInvoice,
  markInvoicePaid: anInvoice,
  markInvoiceUnpaid: anInvoice,
  attachInvoicePdf: async (clinic, world) => ({ ...(await anInvoice(clinic, world)), file: pdfOf() }),
  async linkNotes(clinic, world) {
    return { ...(await anInvoice(clinic, world)), line: 0, deliveryNotes: [(await implantedNote(clinic)).number] };
  },
  async unlinkNote(clinic, { administrator }) {
    const note = await implantedNote(clinic);
    return {
      ...(await administrator.call('publishInvoice', invoiceOf(clinic, { notes: [note] }))),
      number: note.number,
    };
  },
};
