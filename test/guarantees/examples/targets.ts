export const targetExamples = {};
