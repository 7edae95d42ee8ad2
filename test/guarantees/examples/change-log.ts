export const changeLogExamples = {};
