export const productExamples = {};
