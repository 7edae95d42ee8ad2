import { getInvoice } from './get-invoice';
import { getInvoicePdf } from './get-invoice-pdf';
import { countUnpaidInvoices, listInvoices } from './list-invoices';

export const invoiceHandlers = { listInvoices, countUnpaidInvoices, getInvoice, getInvoicePdf };
export { storeInvoices } from './store-invoices';
export { importInvoiceXml } from './xml/import-invoice-xml';
export { getInvoice, getInvoicePdf };
export { amendInvoice } from './amend-invoice';
export { isPdf, savePdfs } from './original-pdf';
export { isMatch, selectInvoices } from './select-invoices';
export { withStoredDetails } from './with-stored-details';
