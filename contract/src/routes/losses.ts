import { defineRefusals, defineRoutes } from '../route';

export const lossRoutes = defineRoutes({});

export const lossRefusals = defineRefusals({});
