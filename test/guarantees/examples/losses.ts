export const lossExamples = {};
