export const countHandlers = {};
