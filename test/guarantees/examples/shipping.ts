export const shippingExamples = {};
