import { defineRefusals, defineRoutes } from '../route';

export const inventoryRoutes = defineRoutes({});

export const inventoryRefusals = defineRefusals({});
