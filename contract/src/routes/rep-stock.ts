import { defineRefusals, defineRoutes } from '../route';

export const repStockRoutes = defineRoutes({});

export const repStockRefusals = defineRefusals({});
