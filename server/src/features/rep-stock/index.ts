export const repStockHandlers = {};
