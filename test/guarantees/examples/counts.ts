export const countExamples = {};
