import type { Language } from '@iol/domain';
import { createContext, type ComponentType } from 'react';
import type { Read } from '../api';

type Icon = ComponentType<{ size?: number }>;

interface PageDefinition {
  path: string;
  /** Absent for a page that is reached from another. */
  menu?: { icon: Icon; title(language: Language): string };
  load(): Promise<ComponentType>;
}

/** A figure on the first page: how many things wait for the supplier, and where they are dealt with. */
export interface Waiting {
  to: string;
  icon: Icon;
  title(language: Language): string;
  useCount(): Read<number>;
}

/** What a feature adds to the back office. */
export interface Feature {
  pages: PageDefinition[];
  waiting?: Waiting[];
}

export const FeaturesContext = createContext<Feature[]>([]);
