import * as z from 'zod';
import { nothing } from '../fields';
import { bugsnagSettings } from '../monitoring';
import { defineRoutes } from '../route';

export const systemRoutes = defineRoutes({
  checkHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 when the database does',
    access: 'public',
    input: nothing,
    output: z.object({ ok: z.literal(true) }),
  },
  getMonitoring: {
    method: 'GET',
    path: '/monitoring',
    summary: 'Where a browser reports its errors, if anywhere',
    access: 'public',
    input: nothing,
    output: z.object({ bugsnag: bugsnagSettings.nullable() }),
  },
  describeApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    access: 'public',
    input: nothing,
    output: z.looseObject({ openapi: z.string() }),
  },
});
