import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Takes what Bugsnag's SDKs send, on this computer alone. While `isDown`, it turns their reports away. */
export async function startBugsnagReceiver() {
  const receiver = { reports: [], turnedAway: [], isDown: false };
  const server = createServer(async (request, response) => {
    const report = request.method === 'POST' && JSON.parse(await text(request));
    if (report) receiver[receiver.isDown ? 'turnedAway' : 'reports'].push(report);
    const headers = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' };
    response.writeHead(report && receiver.isDown ? 503 : 202, headers).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(receiver, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}
