export const recallHandlers = {};
