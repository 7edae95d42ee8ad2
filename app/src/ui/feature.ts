import type { Language, Permission } from '@iol/domain';
import { createContext, type ComponentType, type PropsWithChildren } from 'react';
import type { ScreenName, Screens } from './navigation';
import type { Icon } from './theme';

export interface ScreenDefinition<Params = object> {
  /** Its URL in the browser, and its deep link on phones. */
  path: string;
  permission: Permission;
  /** It gets the route's parameters as props. */
  load(): Promise<ComponentType<Params>>;
}

/** A tile on the home screen. It shows when the user may open its screen. */
export interface Tile {
  screen: ScreenName;
  icon: Icon;
  title(language: Language): string;
  useSummary(): string | undefined;
}

type PropsOf<Params> = [NonNullable<Params>] extends [never] ? object : NonNullable<Params>;

/** What a feature adds to the app. */
export interface Feature {
  screens: { [Name in ScreenName]?: ScreenDefinition<PropsOf<Screens[Name]>> };
  tile?: Tile;
  /** Wraps every screen of the chosen client, for work that goes on whichever one shows. */
  Provider?: ComponentType<PropsWithChildren>;
  /** Drawn on the home screen, above the tiles unless it can wait. */
  homeCard?: { permission: Permission; Component: ComponentType; canWait?: boolean };
}

export const FeaturesContext = createContext<Feature[]>([]);
