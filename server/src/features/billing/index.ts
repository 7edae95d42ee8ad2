import { getInvoicePdf } from '../invoices';
import { attachInvoicePdf } from './attach-invoice-pdf';
import { linkNotes, unlinkNote } from './link-notes';
import { countNotesToBill, listBillingNotes } from './list-billing-notes';
import { markInvoicePaid, markInvoiceUnpaid } from './mark-invoice-paid';
import { publishInvoice, withdrawInvoice } from './publish-invoice';
import { getIssuedInvoice, listIssuedInvoices } from './read-issued-invoices';

export const billingHandlers = {
  listIssuedInvoices,
  getIssuedInvoice,
  getIssuedInvoicePdf: getInvoicePdf,
  publishInvoice,
  withdrawInvoice,
  attachInvoicePdf,
  markInvoicePaid,
  markInvoiceUnpaid,
  linkNotes,
  unlinkNote,
  listBillingNotes,
  countNotesToBill,
};
