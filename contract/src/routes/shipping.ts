import { defineRefusals, defineRoutes } from '../route';

export const shippingRoutes = defineRoutes({});

export const shippingRefusals = defineRefusals({});
