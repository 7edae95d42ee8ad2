import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

export const json = (body) => (response) =>
  response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));

export const problem = (status, code, errors) => (response) =>
  response.writeHead(status, { 'Content-Type': 'application/problem+json' }).end(JSON.stringify({ code, errors }));

export const hangUp = (response) => response.destroy();

/** An answer that waits. `arrival` gives the response to write once the request is in. */
export function held() {
  let answer;
  const arrival = new Promise((resolve) => (answer = resolve));
  return Object.assign(answer, { arrival });
}

/** An HTTP server for each test, which keeps its requests and answers each path from a script. */
export function scriptedServer() {
  let http, scripts;
  const server = {
    /** The last answer repeats. */
    answers: (path, ...answers) => void (scripts[`/api${path}`] = answers),
    requestsTo: (path) => server.requests.filter(({ url }) => url.pathname === `/api${path}`),
  };

  beforeEach(async () => {
    [scripts, server.requests] = [{}, []];
    http = createServer(async (request, response) => {
      const [url, body] = [new URL(request.url, server.url), await text(request)];
      server.requests.push({ url, headers: request.headers, body: body && JSON.parse(body) });
      const script = scripts[url.pathname] ?? [problem(404, 'not_found')];
      (script.length > 1 ? script.shift() : script[0])(response);
    });
    await new Promise((listening) => http.listen(0, '127.0.0.1', listening));
    server.url = `http://127.0.0.1:${http.address().port}`;
  });

  afterEach(() => new Promise((closed) => http.close(closed).closeAllConnections()));
  return server;
}
