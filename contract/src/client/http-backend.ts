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

const REQUEST_TIMEOUT_MS = 10_000;
const REFRESH_MARGIN_MS = 60_000;

export function createHttpBackend({ routes, serverUrl, cookie, secureStore }: HttpBackendOptions): Backend {
  let userId: string | undefined;
  let access: { token: string; refreshAt: number } | undefined;
  let refreshing: Promise<string> | undefined;

  async function startSession(tokens: Tokens): Promise<void> {
    userId = tokens.userId;
    access = { token: tokens.accessToken, refreshAt: Date.now() + tokens.expiresIn * 1000 - REFRESH_MARGIN_MS };
    if (tokens.refreshToken) await secureStore?.write(tokens.refreshToken);
  }

  async function refresh(): Promise<string> {
    const refreshToken = (await secureStore?.read()) ?? undefined;
    const tokens = await call('refreshSession', { refreshToken, cookie });
    // The user signed out meanwhile, or another tab signed someone else in.
    requireSignedIn(tokens.userId);
    await startSession(tokens);
    return tokens.accessToken;
  }

  /** A call belongs to whoever was signed in when it began, and must not go on as the next user. */
  function requireSignedIn(caller: string | undefined): void {
    if (!caller || caller !== userId) throw new ApiError({ code: 'unauthenticated' });
  }

  async function accessTokenOf(caller: string | undefined, refused?: string): Promise<string> {
    requireSignedIn(caller);
    if (access && access.token !== refused && Date.now() < access.refreshAt) return access.token;
    const token = await (refreshing ??= refresh().finally(() => (refreshing = undefined)));
    requireSignedIn(caller);
    return token;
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

    const caller = userId;
    const token = await accessTokenOf(caller);
    try {
      return await sendWith(token);
    } catch (error) {
      if (failureOf(error).code !== 'unauthenticated') throw error;
      return sendWith(await accessTokenOf(caller, token));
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
