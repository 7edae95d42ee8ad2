import { defineRefusals, defineRoutes } from '../route';

export const userRoutes = defineRoutes({});

export const userRefusals = defineRefusals({});
