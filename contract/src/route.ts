import type { Language, Permission } from '@iol/domain';
import type * as z from 'zod';

/**
 * Who may call a route: anyone, any signed-in user, the supplier (an administrator or an API token),
 * an administrator in person, or a client's member who has the permission.
 */
export type Access = 'public' | 'user' | 'supplier' | 'administrator' | Permission;

export interface FileOutput {
  mediaType: string;
}

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** The path's `:parameters` together with the query (GET, DELETE and uploads) or the JSON body. */
  input: z.ZodObject;
  output: z.ZodType | FileOutput;
  status?: number;
  /** A POST that changes nothing, because its input must stay out of URLs. */
  readOnly?: true;
  /** The body is a file's bytes. */
  upload?: true;
  maxBodyBytes?: number;
  /** The answer holds a secret, so it is never stored for a repeat. */
  secretAnswer?: true;
  /** Its file is a stream of any number of rows, which may go on reading from the request's transaction. */
  longRead?: true;
}

export const defineRoutes = <const Table extends Record<string, Route>>(table: Table): Table => table;

/** A refusal's HTTP status, and what the user reads. */
export type RefusalDefinition = { status: number } & Record<Language, string>;

export const defineRefusals = <Code extends string>(
  table: Record<Code, RefusalDefinition>,
): Record<Code, RefusalDefinition> => table;

export const isForSupplier = (access: Access): access is 'supplier' | 'administrator' =>
  access === 'supplier' || access === 'administrator';
export const isWrite = (route: Route): boolean => route.method !== 'GET' && !route.readOnly;
export const takesJsonBody = (route: Route): boolean => !['GET', 'DELETE'].includes(route.method) && !route.upload;
export const isFileOutput = (output: Route['output']): output is FileOutput => 'mediaType' in output;
export const pathParameters = (route: Route): string[] =>
  (route.path.match(/:\w+/g) ?? []).map((name) => name.slice(1));
