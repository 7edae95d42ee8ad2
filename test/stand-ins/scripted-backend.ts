import { appRoutes, refusals } from '@iol/contract';

const json = (body, status = 200, type = 'application/json') =>
  new Response(JSON.stringify(body), { status, headers: { 'Content-Type': type } });

export const refusal = (code) => () => json({ code }, refusals[code].status, 'application/problem+json');

export const noConnection = () => Promise.reject(new TypeError('Network request failed'));

export const silence = (_input, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

function routeNameOf(method, pathname) {
  const fits = ([, route]) =>
    route.method === method && new RegExp(`^/api${route.path.replace(/:\w+/g, '[\\da-f-]{36}')}$`).test(pathname);
  return Object.entries(appRoutes).find(fits)?.[0];
}

/**
 * Stands at the other end of `fetch`, so the app's own HTTP client runs. It says what the test scripts and knows no rule.
 * An answer is a value, or a function of the input: `refusal(code)`, `noConnection`, `silence` or the test's own.
 */
export function scriptedBackend(script) {
  const requests = [];
  const server = {
    url: 'http://server.invalid',
    isReachable: true,
    answer: (more) => Object.assign(script, more),
    requestsTo: (name) => requests.filter((request) => request.name === name),

    async fetch(url, request) {
      if (!server.isReachable) return noConnection();
      const name = routeNameOf(request.method, new URL(url).pathname);
      const input = request.body && JSON.parse(request.body);
      requests.push({ name, input, key: request.headers['Idempotency-Key'] });

      const scripted = script[name] ?? refusal('not_found');
      const answer = typeof scripted === 'function' ? await scripted(input, request) : scripted;
      return answer instanceof Response ? answer : json(answer);
    },
  };
  return server;
}
