import type { Input, Output, ReadName } from '@iol/contract';
import type { Language } from '@iol/domain';
import { createContext, type ComponentType } from 'react';
import { useRead, type Read } from '../api';

type Icon = ComponentType<{ size?: number }>;

interface PageDefinition {
  path: string;
  /** Absent for a page that is reached from another. */
  menu?: { icon: Icon; title(language: Language): string };
  Component: ComponentType;
}

/** A figure on the first page: how many things wait for the supplier, and where they are dealt with. */
export interface Waiting {
  to: string;
  icon: Icon;
  title(language: Language): string;
  useCount(): Read<number>;
}

export const countIn = <Name extends ReadName>(route: Name, field: keyof Output<Name>): Waiting['useCount'] =>
  function useCount() {
    const read = useRead(route, {} as Input<Name>);
    return { ...read, data: read.data?.[field] as number | undefined };
  };

/** What a feature adds to the back office. */
export interface Feature {
  pages: PageDefinition[];
  waiting?: Waiting[];
}

export const FeaturesContext = createContext<Feature[]>([]);
