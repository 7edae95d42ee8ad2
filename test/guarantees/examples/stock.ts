export const stockExamples = {};
