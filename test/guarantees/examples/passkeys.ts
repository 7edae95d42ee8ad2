export const passkeyExamples = {};
