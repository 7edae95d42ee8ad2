export const lossHandlers = {};
