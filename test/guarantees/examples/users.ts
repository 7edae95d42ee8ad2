export const userExamples = {};
