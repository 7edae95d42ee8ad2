import { defineRefusals, defineRoutes } from '../route';

export const productRoutes = defineRoutes({});

export const productRefusals = defineRefusals({});
