export const mishapHandlers = {};
