import { routes } from '@iol/contract';
import { actAs } from '../../dev/seed/act-as';

/** Calls the API by route name. Every answer is held against the contract, so a stray field fails the test. */
export function callerWith(server, accessToken, clientId) {
  const actor = actAs(server.url, accessToken, clientId);

  async function send(name, input = {}, options = {}) {
    const { url, ...request } = actor.request(name, input, options);
    const response = await fetch(url, { ...request, body: options.file ?? request.body });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const body = isJson ? JSON.parse(bytes) : bytes;
    if (response.ok && isJson) expect(body).toEqual(routes[name].output.parse(body));
    return { status: response.status, headers: response.headers, body };
  }

  return {
    accessToken,
    send,
    /** The answer: JSON, or a file's bytes. A refusal fails the test. */
    async call(name, input, options) {
      const { status, body } = await send(name, input, options);
      const cause = status === 500 ? server.logs?.findLast((line) => line.err)?.err.stack : '';
      if (status >= 400) throw new Error(`${name} was refused: ${JSON.stringify(body)} ${cause}`);
      return body;
    },
    /** The refusal's code, or undefined when the call was accepted. */
    async refusal(name, input, options) {
      const { status, body } = await send(name, input, options);
      return status >= 400 ? body.code : undefined;
    },
  };
}
