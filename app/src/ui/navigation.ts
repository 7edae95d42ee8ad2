import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** Each screen's parameters. Features add theirs from their `index.ts`. They end up in URLs: no patient data. */
export interface Screens {
  Home: undefined;
}

export type ScreenName = keyof Screens;
export type ScreenProps<Name extends ScreenName> = NonNullable<Screens[Name]>;

type AppNavigation = NativeStackNavigationProp<{ [Name in ScreenName]: Screens[Name] }>;

export const useAppNavigation = (): AppNavigation => useNavigation<AppNavigation>();

export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Home'));
}
