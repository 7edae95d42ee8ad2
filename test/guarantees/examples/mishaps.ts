export const mishapExamples = {};
