import { defineRefusals, defineRoutes } from '../route';

export const registerRoutes = defineRoutes({});

export const registerRefusals = defineRefusals({});
