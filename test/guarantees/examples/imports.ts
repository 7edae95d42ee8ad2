export const importExamples = {};
