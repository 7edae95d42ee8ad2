export const userHandlers = {};
