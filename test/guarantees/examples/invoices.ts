export const invoiceExamples = {};
