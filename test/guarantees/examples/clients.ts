export const clientExamples = {};
