export const productHandlers = {};
