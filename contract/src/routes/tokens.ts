import * as z from 'zod';
import { created, idOf, instant, nothing, text } from '../fields';
import { defineRoutes } from '../route';

const apiToken = z.object({ id: z.guid(), name: z.string(), createdAt: instant, revokedAt: instant.nullable() });

export const tokenRoutes = defineRoutes({
  listTokens: {
    method: 'GET',
    path: '/admin/tokens',
    summary: 'The API tokens, without their secrets',
    access: 'administrator',
    input: nothing,
    output: z.object({ items: z.array(apiToken) }),
  },
  createToken: {
    method: 'POST',
    path: '/admin/tokens',
    summary: 'Make an API token for an ERP',
    access: 'administrator',
    secretAnswer: true,
    input: z.object({ name: text(80) }),
    output: created.extend({ token: z.string() }),
  },
  revokeToken: {
    method: 'DELETE',
    path: '/admin/tokens/:id',
    summary: 'Revoke an API token, at once',
    access: 'administrator',
    input: z.object({ id: idOf('api_token') }),
    output: nothing,
  },
});
