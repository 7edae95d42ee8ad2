import { defineRefusals, defineRoutes } from '../route';

export const reportSettlementRoutes = defineRoutes({});

export const reportSettlementRefusals = defineRefusals({});
