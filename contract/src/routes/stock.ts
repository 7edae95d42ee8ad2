import { defineRefusals, defineRoutes } from '../route';

export const stockRoutes = defineRoutes({});

export const stockRefusals = defineRefusals({});
