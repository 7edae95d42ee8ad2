import { defineRefusals, defineRoutes } from '../route';

export const reportRoutes = defineRoutes({});

export const reportRefusals = defineRefusals({});
