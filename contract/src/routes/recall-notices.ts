import { defineRefusals, defineRoutes } from '../route';

export const recallNoticeRoutes = defineRoutes({});

export const recallNoticeRefusals = defineRefusals({});
