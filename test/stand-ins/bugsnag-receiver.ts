import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Takes what Bugsnag's SDKs send, on this computer alone. */
export async function startBugsnagReceiver() {
  const reports = [];
  const server = createServer(async (request, response) => {
    if (request.method === 'POST') reports.push(JSON.parse(await text(request)));
    response.writeHead(202, { 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    reports,
    close: () => server.close().closeAllConnections(),
  };
}
