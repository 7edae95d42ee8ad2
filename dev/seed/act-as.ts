import {
  buildRequest,
  routes,
  sendRequest,
  type CallOptions,
  type FileRequest,
  type Input,
  type Output,
  type RouteName,
} from '@iol/contract';
import type { Runtime } from '../../server/src/scope';

export interface RunningServer {
  url: string;
  runtime: Runtime;
}

export interface Actor {
  request<Name extends RouteName>(name: Name, input: Input<Name>, options?: CallOptions): FileRequest;
  call<Name extends RouteName>(name: Name, input: Input<Name>, options?: CallOptions): Promise<Output<Name>>;
}

const FAR_FUTURE = '2100-01-01T00:00:00Z';

/** An access token that skips the mailed code and stays valid however the clock is moved. */
export async function accessTokenOf({ database, tokens }: Runtime, userId: string): Promise<string> {
  const session = await database.db
    .insertInto('session')
    .values({ userId, inBrowser: false, refreshedAt: FAR_FUTURE, expiresAt: FAR_FUTURE })
    .returning('id')
    .executeTakeFirstOrThrow();
  return tokens.sign({ use: 'access', sub: userId, session: session.id, exp: Date.parse(FAR_FUTURE) / 1000 });
}

/** Calls the real API, so that what it makes obeys every rule. */
export function actAs(serverUrl: string, accessToken: string | undefined, clientId?: string): Actor {
  const request: Actor['request'] = (name, input, options) =>
    buildRequest(routes[name], input, { serverUrl, accessToken, clientId, ...options });
  return {
    request,
    call: (name, input, options) => sendRequest(request(name, input, options), 60_000, options?.file) as Promise<never>,
  };
}
