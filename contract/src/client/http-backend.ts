import type { Route } from '../route';
import type { Input, Output, RouteName } from '../routes';
import type { CookieHolder, Tokens } from '../routes/sign-in';
import { ApiError, failureOf } from './api-error';
import type { Backend, CallOptions, FileRequest } from './backend';
import { buildRequest, FILE_TIMEOUT_MS, sendRequest } from './request';

/** Holds the refresh token on a phone. */
export interface SecureStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  erase(): Promise<void>;
}

export interface HttpBackendOptions {
  routes: Partial<Record<RouteName, Route>>;
  serverUrl: string;
  /** A browser names its cookie; a phone gives its secure store. */
  cookie?: CookieHolder;
  secureStore?: SecureStore;
}

export const REQUEST_TIMEOUT_MS = 10_000;
const REFRESH_MARGIN_MS = 60_000;

export function createHttpBackend({ routes, serverUrl, cookie, secureStore }: HttpBackendOptions): Backend {
  let userId: string | undefined;
  let access: { token: string; refreshAt: number } | undefined;
  let refreshing: Promise<string> | undefined;

  async function startSession(tokens: Tokens): Promise<void> {
    if (tokens.refreshToken) await secureStore?.write(tokens.refreshToken);
    userId = tokens.userId;
    access = { token: tokens.accessToken, refreshAt: Date.now() + tokens.expiresIn * 1000 - REFRESH_MARGIN_MS };
  }

  async function refresh(): Promise<string> {
    const refreshToken = (await secureStore?.read()) ?? undefined;
    const tokens = await call('refreshSession', { refreshToken, cookie });
    // The user signed out meanwhile, or another tab signed someone else in.
    if (tokens.userId !== userId) throw new ApiError({ code: 'unauthenticated' });
    await startSession(tokens);
    return tokens.accessToken;
  }

  async function accessToken(refused?: string): Promise<string> {
    if (access && access.token !== refused && Date.now() < access.refreshAt) return access.token;
    return (refreshing ??= refresh().finally(() => (refreshing = undefined)));
  }

  async function perform<Answer>(
    name: RouteName,
    input: unknown,
    options: CallOptions,
    send: (request: FileRequest) => Promise<Answer>,
  ): Promise<Answer> {
    const route = routes[name];
    if (!route) throw new Error(`This program has no route ${name}`);
    const sendWith = (token?: string): Promise<Answer> =>
      send(buildRequest(route, input as Record<string, unknown>, { ...options, serverUrl, accessToken: token }));
    if (route.access === 'public') return sendWith();

    const token = await accessToken();
    try {
      return await sendWith(token);
    } catch (error) {
      if (failureOf(error).code !== 'unauthenticated') throw error;
      return sendWith(await accessToken(token));
    }
  }

  function call<Name extends RouteName>(
    name: Name,
    input: Input<Name>,
    options: CallOptions = {},
  ): Promise<Output<Name>> {
    const timeout = options.file ? FILE_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    return perform(
      name,
      input,
      options,
      (request) => sendRequest(request, timeout, options.file) as Promise<Output<Name>>,
    );
  }

  return {
    cookie,
    call,
    download: perform,
    startSession,
    resumeSession(id) {
      userId = id;
    },
    async forgetSession() {
      userId = access = undefined;
      await secureStore?.erase();
    },
  };
}
