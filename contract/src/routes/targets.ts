import { defineRefusals, defineRoutes } from '../route';

export const targetRoutes = defineRoutes({});

export const targetRefusals = defineRefusals({});
