import { isFileOutput, isForSupplier, isWrite, type Route } from '@iol/contract';
import { languageOf, type Language } from '@iol/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { logged } from '../change-log/logged';
import type { Send } from '../db/statement';
import { isInPerson, refuse, type Outcome, type Runtime, type Scope } from '../scope';
import { inScopeOf } from './enter-scope';
import type { FileAnswer, PublicScope } from './handler';
import type { Caller } from './identify-caller';
import { inTurn } from './in-turn';
import { readCaller, readInput } from './read-request';
import { repeatably } from './repeatable-write';
import { sendFile, sendRefusal } from './send-answer';
import { spool } from './spool';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
    language: Language | null;
  }
}

export interface ServedRoute extends Route {
  name: string;
  handle(scope: Scope | PublicScope, input: object): Promise<Outcome<unknown>>;
}

const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

async function runPublicly(runtime: Runtime, route: ServedRoute, reply: FastifyReply): Promise<Outcome<unknown>> {
  const { request } = reply;
  const language = languageOf(request.headers['accept-language']);
  const input = readInput(request, route, language);
  if (!input.ok) return input;

  const secure = runtime.settings.PUBLIC_URL.startsWith('https:');
  const scope: PublicScope = {
    ...runtime,
    now: runtime.ports.clock.now().toISOString(),
    language,
    ip: request.ip,
    readCookie: (name) => request.cookies[name],
    setCookie: (name, value, expires) =>
      void reply.setCookie(name, value, { expires, secure, httpOnly: true, sameSite: 'strict', path: '/api/auth' }),
  };
  return route.handle(scope, input.value);
}

/** Every supplier write passes here, so no feature can forget the change log. */
function handleAndLog(
  scope: Scope,
  route: ServedRoute,
  input: { dryRun?: boolean },
  file?: Buffer,
): Promise<Outcome<unknown>> {
  const handle = (): Promise<Outcome<unknown>> => route.handle(scope, file ? { ...input, file } : input);
  if (!isForSupplier(route.access) || !isWrite(route) || input.dryRun) return handle();
  const isEdit = route.method === 'PUT' || route.method === 'PATCH';
  return logged(scope, { action: route.name, by: isInPerson(scope) ? 'person' : 'token', input, isEdit }, handle);
}

async function runInScope(
  scope: Scope,
  send: Send,
  route: ServedRoute,
  request: FastifyRequest,
): Promise<Outcome<unknown>> {
  const input = readInput(request, route, scope.language);
  if (!input.ok) return input;

  const file = route.upload && ((request.body as Buffer | undefined) ?? Buffer.alloc(0));
  const run = (): Promise<Outcome<unknown>> => handleAndLog(scope, route, input.value, file);

  const key = request.headers['idempotency-key'];
  if (!key || !isWrite(route) || route.secretAnswer) return run();
  if (key.length > MAX_IDEMPOTENCY_KEY_LENGTH) return refuse('invalid_input');
  return repeatably(scope, send, { key: String(key), routeName: route.name, input: input.value, file }, run);
}

function runAs(caller: Caller, runtime: Runtime, route: ServedRoute, reply: FastifyReply): Promise<Outcome<unknown>> {
  return inScopeOf({ runtime, route, caller }, async (scope, send) => {
    reply.request.language = scope.language;
    const outcome = await runInScope(scope, send, route, reply.request);
    return outcome.ok && route.longRead ? spool(outcome.value as FileAnswer, reply) : outcome;
  });
}

export function serveRoute(api: FastifyInstance, runtime: Runtime, route: ServedRoute): void {
  api.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.maxBodyBytes,
    // Before the body is read, so that a stranger cannot make us take in a large file.
    onRequest(request, reply, next) {
      if (route.access === 'public') return next();
      request.caller = readCaller(request, route, runtime.tokens);
      return request.caller ? next() : void sendRefusal(reply, refuse('unauthenticated'));
    },
    async handler({ caller }, reply) {
      const run = (): Promise<Outcome<unknown>> =>
        caller ? runAs(caller, runtime, route, reply) : runPublicly(runtime, route, reply);
      const outcome = await inTurn(runtime, route, reply, run);
      if (!outcome.ok) return sendRefusal(reply, outcome);
      if (isFileOutput(route.output)) return sendFile(reply, outcome.value as FileAnswer, route.output.mediaType);
      return reply.code(route.status ?? 200).send(outcome.value);
    },
  });
}
