import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import { routes, type Route, type RouteName } from '@iol/contract';
import { fastify, LogController, type FastifyBaseLogger, type FastifyError, type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { refuse, type Runtime } from '../scope';
import { bugsnagFor } from '../settings';
import type { Handlers } from './handler';
import { refusalFor, sendRefusal } from './send-answer';
import { serveRoute, type ServedRoute } from './serve-route';

const MAX_JSON_BYTES = 1024 * 1024;
// A smaller answer arrives in the first round trip as it is, so compressing it would only delay it.
const COMPRESS_FROM_BYTES = 8 * 1024;

export function createHttp(runtime: Runtime, handlers: Handlers): FastifyInstance {
  const http = fastify({
    loggerInstance: runtime.ports.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: runtime.settings.TRUSTED_PROXIES,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 300_000,
    exposeHeadRoutes: false,
    frameworkErrors: (_error, _request, reply) => void sendRefusal(reply, refuse('invalid_input')),
  });
  http.decorateRequest('caller', null);
  http.decorateRequest('language', null);

  const bugsnag = bugsnagFor('BUGSNAG_BROWSER_KEY', runtime.settings);
  const connectSrc = bugsnag ? ["'self'", new URL(bugsnag.endpoint).origin] : ["'self'"];
  // The barcode decoder is WebAssembly. Upgrading requests would break an installation served over plain HTTP.
  const directives = { scriptSrc: ["'self'", "'wasm-unsafe-eval'"], connectSrc, upgradeInsecureRequests: null };
  // Fastify's own plugin for Helmet would work the headers out again for every request.
  const setSecurityHeaders = helmet({ contentSecurityPolicy: { directives } });
  http.addHook('onRequest', (request, reply, next) =>
    setSecurityHeaders(request.raw, reply.raw, (error) => next(error as Error | undefined)),
  );

  // The route's pattern and not the URL, so that nothing a user typed reaches the log.
  http.addHook('onResponse', ({ log, method, routeOptions, caller }, reply, next) => {
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms, actor: caller?.claims.sub }, 'request');
    next();
  });

  http.setErrorHandler((err: FastifyError, request, reply) => {
    const code = refusalFor(err);
    if (code === 'internal_error' || code === 'unavailable') request.log.error({ err }, 'request failed');
    const { caller } = request;
    if (code === 'internal_error')
      runtime.ports.monitor.report(err, { userId: caller?.claims.sub, clientId: caller?.clientId });
    return sendRefusal(reply, refuse(code));
  });

  const served = Object.entries<Route>(routes).map(
    ([name, route]) => ({ ...route, name, handle: handlers[name as RouteName] }) as ServedRoute,
  );

  http.register(
    async (api) => {
      await api.register(cookie);
      await api.register(compress, {
        threshold: COMPRESS_FROM_BYTES,
        encodings: ['gzip'],
        zlibOptions: { level: 3 },
        globalDecompression: false,
      });
      api.addHook('onRequest', ({ headers }, reply, next) => {
        reply.header('Cache-Control', 'no-store');
        // Many programs label every request as JSON, also one with no body.
        if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
        next();
      });
      api.setNotFoundHandler((_request, reply) => sendRefusal(reply, refuse('not_found')));
      for (const route of served.filter(({ upload }) => !upload)) serveRoute(api, runtime, route);

      await api.register((uploads, _options, done) => {
        // curl labels a file as a form unless told otherwise, so the label is ignored.
        uploads.removeAllContentTypeParsers();
        uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, next) => next(null, body));
        for (const route of served.filter(({ upload }) => upload)) serveRoute(uploads, runtime, route);
        done();
      });
    },
    { prefix: '/api' },
  );
  return http;
}
