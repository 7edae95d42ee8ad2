export const receivingHandlers = {};
