export const returnHandlers = {};
