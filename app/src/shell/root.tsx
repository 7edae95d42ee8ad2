import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { chooseClient, useAppDispatch, useSession } from '../api';
import { ChooseClientScreen, SignInScreen } from '../features/sign-in';
import { useLanguage, useWords } from '../i18n';
import { usePorts } from '../ports';
import { palettes, useColours } from '../ui';
import { ClientNavigator, linkingFor } from './client-navigator';
import { EnterClientAt, type Place } from './link-to-other-client';

const HOME = { name: 'Home' };

function Entrance(): ReactNode {
  return useSession(({ me }) => me !== null) ? <ChooseClientScreen /> : <SignInScreen />;
}

export function Root(): ReactNode {
  const { links, locale, Stack } = usePorts();
  const { appName } = useWords();
  const language = useLanguage();
  const dark = useColours() === palettes.dark;
  const { page } = useColours();
  const isRestored = useSession((session) => session.isRestored);
  const clientId = useSession((session) => session.clientId);
  const dispatch = useAppDispatch();
  const [nextRoutes, setNextRoutes] = useState<Place[]>();

  function enterClientAt(id: string, { name, params }: Place): void {
    setNextRoutes([HOME, { name, params }]);
    dispatch(chooseClient(id));
  }

  const linking = useMemo(() => linkingFor(links), [links]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }),
    [dark, page],
  );
  useEffect(() => locale.declare?.(language), [locale, language]);

  if (!isRestored) return null;
  // Linking stays off until a client is chosen, so a link opened before signing in is followed afterwards.
  // It is followed once: the next client or user starts at home.
  return (
    <NavigationContainer
      key={clientId}
      theme={theme}
      linking={clientId ? linking : undefined}
      initialState={clientId && nextRoutes ? { routes: nextRoutes } : undefined}
      onReady={() => clientId && setNextRoutes([HOME])}
      documentTitle={{ formatter: () => appName }}
    >
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {clientId ? (
        <EnterClientAt value={enterClientAt}>
          <ClientNavigator />
        </EnterClientAt>
      ) : (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Entrance" component={Entrance} />
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
