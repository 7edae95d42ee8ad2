import type { Output, ReadName } from '@iol/contract';
import type { Language } from '@iol/domain';
import { createContext, type ComponentType } from 'react';

interface PageDefinition {
  path: string;
  /** Absent for a page that is reached from another. */
  menu?: { icon: ComponentType; title(language: Language): string };
  Component: ComponentType;
}

/** A figure on the first page: how many things wait for the supplier, and where they are dealt with. */
export interface Waiting {
  to: string;
  icon: ComponentType;
  title(language: Language): string;
  count: { route: ReadName; field: string };
}

export const countIn = <Name extends ReadName>(route: Name, field: keyof Output<Name> & string): Waiting['count'] => ({
  route,
  field,
});

/** What a feature adds to the back office. */
export interface Feature {
  pages: PageDefinition[];
  waiting?: Waiting[];
}

export const FeaturesContext = createContext<Feature[]>([]);
