import { defineRefusals, defineRoutes } from '../route';

export const invoiceRoutes = defineRoutes({});

export const invoiceRefusals = defineRefusals({});
