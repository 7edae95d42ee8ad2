import type * as z from 'zod';
import { appRoutes } from './app-routes';
import type { FileOutput } from './route';
import { systemRoutes } from './routes/system';
import { supplierRoutes } from './supplier-routes';

export const routes = {
  ...appRoutes,
  ...supplierRoutes,
  ...systemRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

type NamesOf<Shape> = { [Name in RouteName]: Routes[Name] extends Shape ? Name : never }[RouteName];
export type FileRouteName = NamesOf<{ output: FileOutput }>;
export type ReadName = Exclude<NamesOf<{ method: 'GET' } | { readOnly: true }>, FileRouteName>;
export type WriteName = Exclude<RouteName, ReadName | FileRouteName>;

/** What a caller sends. */
export type Input<Name extends RouteName> = z.input<Routes[Name]['input']>;
/** What the handler receives, with defaults filled in. */
export type ValidInput<Name extends RouteName> = z.output<Routes[Name]['input']>;
export type Output<Name extends RouteName> = z.output<Routes[Name]['output']>;
