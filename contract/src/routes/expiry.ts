import { defineRefusals, defineRoutes } from '../route';

export const expiryRoutes = defineRoutes({});

export const expiryRefusals = defineRefusals({});
