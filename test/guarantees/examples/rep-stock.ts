export const repStockExamples = {};
