import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * Takes what Bugsnag's SDKs send, on this computer alone, and puts its address in the server's settings.
 * While `isDown`, it turns their reports away.
 */
export function bugsnagForFile(settings) {
  const receiver = { reports: [], turnedAway: [], isDown: false };
  const server = createServer(async (request, response) => {
    const report = request.method === 'POST' && JSON.parse(await text(request));
    if (report) receiver[receiver.isDown ? 'turnedAway' : 'reports'].push(report);
    const headers = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' };
    response.writeHead(report && receiver.isDown ? 503 : 202, headers).end();
  });
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    settings.BUGSNAG_ENDPOINT = `http://127.0.0.1:${server.address().port}`;
  });
  afterAll(() => server.close().closeAllConnections());
  return receiver;
}
