import { defineRefusals, defineRoutes } from '../route';

export const returnRoutes = defineRoutes({});

export const returnRefusals = defineRefusals({});
