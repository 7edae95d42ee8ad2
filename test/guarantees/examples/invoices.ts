import { invoiceOf, publish } from '../../support/invoices';

async function anInvoice(clinic, { server }) {
  const [{ id }] = await publish(server, [invoiceOf(clinic)]);
  return { id };
}

export const invoiceExamples = { getInvoice: anInvoice, getInvoicePdf: anInvoice };
