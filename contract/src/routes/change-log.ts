import { defineRefusals, defineRoutes } from '../route';

export const changeLogRoutes = defineRoutes({});

export const changeLogRefusals = defineRefusals({});
