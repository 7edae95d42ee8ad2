export const registerExamples = {};
