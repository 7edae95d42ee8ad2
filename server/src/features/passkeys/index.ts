export const passkeyHandlers = {};
