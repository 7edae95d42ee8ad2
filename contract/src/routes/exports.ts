import { defineRefusals, defineRoutes } from '../route';

export const exportRoutes = defineRoutes({});

export const exportRefusals = defineRefusals({});
