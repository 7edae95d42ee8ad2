export const returnExamples = {};
