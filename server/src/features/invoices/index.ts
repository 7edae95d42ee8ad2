export const invoiceHandlers = {};
