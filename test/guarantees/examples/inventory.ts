export const inventoryExamples = {};
