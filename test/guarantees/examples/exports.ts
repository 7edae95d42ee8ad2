export const exportExamples = {};
