import { defineRefusals, defineRoutes } from '../route';

export const billingRoutes = defineRoutes({});

export const billingRefusals = defineRefusals({});
