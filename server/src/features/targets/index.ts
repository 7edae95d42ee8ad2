export const targetHandlers = {};
