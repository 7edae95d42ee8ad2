import { isFileOutput, isWrite, pathParameters, problemShape, routes, takesJsonBody, type Route } from '@iol/contract';
import * as z from 'zod';
import type { Answer, PublicScope } from '../../http/handler';
import { accept } from '../../scope';

const bytes = { schema: { type: 'string', format: 'binary' } };

function describeAccess({ access }: Route): string {
  if (typeof access === 'string') return `Access: ${access}.`;
  return `Roles: ${access.roles.join(', ')}.${access.modules ? ` Module: ${access.modules.join(' or ')}.` : ''}`;
}

function describeInput(route: Route): object {
  const { properties = {}, required = [] } = z.toJSONSchema(route.input, { io: 'input' });
  const inPath = pathParameters(route);
  const inBody = (name: string): boolean => takesJsonBody(route) && !inPath.includes(name);
  const fields = Object.entries(properties);

  const parameters = fields
    .filter(([name]) => !inBody(name))
    .map(([name, schema]) => ({
      name,
      in: inPath.includes(name) ? 'path' : 'query',
      required: required.includes(name),
      schema,
    }));
  const header = { in: 'header', schema: { type: 'string' as const } };
  if (typeof route.access === 'object') parameters.push({ ...header, name: 'X-Client-Id', required: true });
  if (isWrite(route) && route.access !== 'public')
    parameters.push({ ...header, name: 'Idempotency-Key', required: false });

  if (route.upload) return { parameters, requestBody: { content: { 'application/octet-stream': bytes } } };
  if (!takesJsonBody(route)) return { parameters };
  const bodyFields = Object.fromEntries(fields.filter(([name]) => inBody(name)));
  const schema = { type: 'object', properties: bodyFields, required: required.filter(inBody) };
  return { parameters, requestBody: { content: { 'application/json': { schema } } } };
}

function describeOperation(operationId: string, route: Route): object {
  const { output } = route;
  const content = isFileOutput(output)
    ? { [output.mediaType]: bytes }
    : { 'application/json': { schema: z.toJSONSchema(output) } };
  return {
    operationId,
    summary: route.summary,
    description: describeAccess(route),
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    ...describeInput(route),
    responses: {
      [route.status ?? 200]: { description: 'The answer', content },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

function describePaths(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = describeOperation(name, route);
  }
  return paths;
}

let paths: object | undefined;

export function describeApi({ settings }: PublicScope): Answer<'describeApi'> {
  const refusal = { 'application/problem+json': { schema: z.toJSONSchema(problemShape) } };
  const document = {
    openapi: '3.1.0',
    info: { title: 'Intraocular Lens Management', version: '1' },
    servers: [{ url: `${settings.PUBLIC_URL}/api` }],
    paths: (paths ??= describePaths()),
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: { description: 'A refusal, with a stable `code`', content: refusal } },
    },
  };
  return Promise.resolve(accept(document));
}
