export const returnDecisionHandlers = {};
