import { defineRefusals, defineRoutes } from '../route';

export const returnDecisionRoutes = defineRoutes({});

export const returnDecisionRefusals = defineRefusals({});
