export const billingExamples = {};
