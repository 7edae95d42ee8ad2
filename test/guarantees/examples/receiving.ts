export const receivingExamples = {};
