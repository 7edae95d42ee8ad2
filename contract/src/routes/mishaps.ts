import { defineRefusals, defineRoutes } from '../route';

export const mishapRoutes = defineRoutes({});

export const mishapRefusals = defineRefusals({});
