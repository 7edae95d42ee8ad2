import type { Language } from '@iol/domain';
import type { FileRouteName, Input, Output, RouteName } from '../routes';
import type { CookieHolder, Tokens } from '../routes/sign-in';

export interface CallOptions {
  clientId?: string;
  language?: Language;
  idempotencyKey?: string;
  /** The body of an upload route. */
  file?: Blob;
}

export interface FileRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body?: string;
}

/** The server, as the app and the back office see it. Calls reject with an `ApiError`. */
export interface Backend {
  /** What a sign-in call must pass as `cookie`. */
  cookie?: CookieHolder;
  call<Name extends RouteName>(name: Name, input: Input<Name>, options?: CallOptions): Promise<Output<Name>>;
  /** Runs the platform's own downloader with a valid token. It rejects with an `ApiError` as a call does. */
  download<Name extends FileRouteName>(
    name: Name,
    input: Input<Name>,
    options: CallOptions,
    fetchFile: (request: FileRequest) => Promise<void>,
  ): Promise<void>;
  startSession(tokens: Tokens): Promise<void>;
  /** After a restart: goes on with the stored refresh token, as long as it is this user's. */
  resumeSession(userId: string): void;
  forgetSession(): Promise<void>;
}
