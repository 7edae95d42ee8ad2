export const reportExamples = {};
