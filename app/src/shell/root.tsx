import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useSession } from '../api';
import { ChooseClientScreen, SignInScreen } from '../features/sign-in';
import { useLanguage, useWords } from '../i18n';
import { usePorts } from '../ports';
import { palettes, useColours } from '../ui';
import { ClientNavigator, linkingFor } from './client-navigator';

const AT_HOME = { routes: [{ name: 'Home' }] };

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
  const [hasFollowedLink, setFollowedLink] = useState(false);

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
      initialState={clientId && hasFollowedLink ? AT_HOME : undefined}
      onReady={() => clientId && setFollowedLink(true)}
      documentTitle={{ formatter: () => appName }}
    >
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {clientId ? (
        <ClientNavigator />
      ) : (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Entrance" component={Entrance} />
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
