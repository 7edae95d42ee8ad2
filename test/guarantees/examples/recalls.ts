export const recallExamples = {};
