export const inventoryHandlers = {};
