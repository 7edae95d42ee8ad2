import { getInvoice } from './get-invoice';
import { getInvoicePdf } from './get-invoice-pdf';
import { countUnpaidInvoices, listInvoices } from './list-invoices';

export const invoiceHandlers = { listInvoices, countUnpaidInvoices, getInvoice, getInvoicePdf };
export { storeInvoices } from './store-invoices';
export { importInvoiceXml } from './xml/import-invoice-xml';
