import { defineRefusals, defineRoutes } from '../route';

export const recallRoutes = defineRoutes({});

export const recallRefusals = defineRefusals({});
