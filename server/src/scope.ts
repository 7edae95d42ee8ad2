import type { ProblemDetail, RefusalCode } from '@iol/contract';
import type { Day, Language, Module, Role } from '@iol/domain';
import type { Database, Db } from './db/database';
import type { Ports } from './ports';
import type { Settings } from './settings';
import type { TokenIssuer } from './tokens';

/** What lives as long as the process. */
export interface Runtime {
  database: Database;
  ports: Ports;
  settings: Settings;
  tokens: TokenIssuer;
}

/** One transaction, already switched to the caller's database role. */
export interface Scope extends Omit<Runtime, 'database'> {
  db: Db;
  /** An ISO instant, read once. */
  now: string;
  /** In the client's time zone, or else the supplier's. */
  today: Day;
  language: Language;
  /** A user, an API token or the server itself. */
  actor: { id: string; name: string };
  client?: { id: string };
}

export interface UserScope extends Scope {
  sessionId: string;
}

/** An API token has no session. */
export const isInPerson = (scope: Scope): boolean => 'sessionId' in scope;

export interface ClientScope extends UserScope {
  role: Role;
  client: { id: string; name: string; timeZone: string; modules: Module[]; autoRestock: boolean };
}

export interface Refusal {
  ok: false;
  code: RefusalCode;
  errors?: ProblemDetail[];
}

/** A refusal rolls the transaction back. */
export type Outcome<Value> = { ok: true; value: Value } | Refusal;

export const accept = <Value>(value: Value): Outcome<Value> => ({ ok: true, value });
export const refuse = (code: RefusalCode, errors?: ProblemDetail[]): Refusal => ({ ok: false, code, errors });
export const found = <Value>(value: Value | undefined): Outcome<Value> => (value ? accept(value) : refuse('not_found'));
