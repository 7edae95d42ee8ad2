import { defineRefusals, defineRoutes } from '../route';

export const passkeyRoutes = defineRoutes({});

export const passkeyRefusals = defineRefusals({});
