export const returnDecisionExamples = {};
