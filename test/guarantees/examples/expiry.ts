export const expiryExamples = {};
