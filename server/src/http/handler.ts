import type { Readable } from 'node:stream';
import type { FileRouteName, Output, RouteName, Routes, ValidInput } from '@iol/contract';
import type { Language } from '@iol/domain';
import type { ClientScope, Outcome, Runtime, Scope, UserScope } from '../scope';

/** A public route has no caller and no transaction: sign-in must commit a failed try even as it refuses. */
export interface PublicScope extends Runtime {
  now: string;
  language: Language;
  ip: string;
  readCookie(name: string): string | undefined;
  setCookie(name: string, value: string, expires: Date): void;
}

export interface FileAnswer {
  fileName: string;
  /** Only the stream of a `longRead` route may read from `scope.db`. */
  body: Uint8Array | Readable;
  /** When it differs from the route's. */
  mediaType?: string;
}

interface Scopes {
  public: PublicScope;
  user: UserScope;
  supplier: Scope;
  administrator: UserScope;
}

type ScopeOf<Access> = Access extends keyof Scopes ? Scopes[Access] : ClientScope;

export type Given<Name extends RouteName> = ValidInput<Name> &
  (Routes[Name] extends { upload: true } ? { file: Buffer } : unknown);
export type Answer<Name extends RouteName> = Promise<Outcome<Name extends FileRouteName ? FileAnswer : Output<Name>>>;

/** One function for each route of the table; a missing one does not compile. */
export type Handlers = {
  [Name in RouteName]: (scope: ScopeOf<Routes[Name]['access']>, input: Given<Name>) => Answer<Name>;
};
