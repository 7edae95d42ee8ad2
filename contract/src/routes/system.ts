import * as z from 'zod';
import { nothing } from '../fields';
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
  describeApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    access: 'public',
    input: nothing,
    output: z.looseObject({ openapi: z.string() }),
  },
});
