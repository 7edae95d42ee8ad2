import { defineRefusals, defineRoutes } from '../route';

export const importRoutes = defineRoutes({});

export const importRefusals = defineRefusals({});
