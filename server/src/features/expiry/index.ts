export const expiryHandlers = {};
