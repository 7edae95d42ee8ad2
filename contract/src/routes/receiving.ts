import { defineRefusals, defineRoutes } from '../route';

export const receivingRoutes = defineRoutes({});

export const receivingRefusals = defineRefusals({});
