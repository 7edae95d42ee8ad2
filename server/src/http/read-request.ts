import { fieldErrorsIn, takesJsonBody, type Route } from '@iol/contract';
import type { Language } from '@iol/domain';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { accept, refuse, type Outcome } from '../scope';
import type { TokenIssuer } from '../tokens';
import type { Caller } from './identify-caller';

const id = z.guid();

export function readCaller(request: FastifyRequest, route: Route, tokens: TokenIssuer): Caller | null {
  const { authorization = '', 'x-client-id': clientHeader, 'accept-language': languageTag } = request.headers;
  const claims = /^Bearer /i.test(authorization) ? tokens.verify(authorization.slice('Bearer '.length)) : null;
  if (claims?.use !== 'access' && claims?.use !== 'api') return null;
  const clientId = typeof route.access === 'object' ? id.safeParse(clientHeader).data : null;
  return { claims, clientId: clientId ?? null, languageTag };
}

export function readInput(request: FastifyRequest, route: Route, language: Language): Outcome<object> {
  const sent: unknown = takesJsonBody(route) ? (request.body ?? {}) : request.query;
  if (typeof sent !== 'object' || Array.isArray(sent)) return refuse('invalid_input');

  // In `?from=&to=` no filter is set. A write gets no such leave, since `?dryRun=` must not import.
  const given = Object.fromEntries(
    Object.entries({ ...sent }).filter(([, value]) => value !== '' || route.method !== 'GET'),
  );
  const input = route.input.safeParse({ ...given, ...(request.params as object) }, { error: fieldErrorsIn(language) });
  if (input.success) return accept(input.data);
  const errors = input.error.issues.slice(0, 50).map(({ path, message }) => ({ field: path.join('.'), message }));
  return refuse('invalid_input', errors);
}
