import { defineRefusals, defineRoutes } from '../route';

export const countRoutes = defineRoutes({});

export const countRefusals = defineRefusals({});
