import { MantineProvider } from '@mantine/core';
import { DatesProvider } from '@mantine/dates';
import 'dayjs/locale/es';
import 'dayjs/locale/pt';
import { useEffect, type ReactNode } from 'react';
import { BrowserRouter } from 'react-router';
import { SessionProvider, useSession, type Ports } from '../api';
import { SignInPage } from '../features/sign-in';
import { FeaturesContext } from '../ui';
import { pageColours, theme } from '../ui/theme';
import { features } from './features';
import { Frame } from './frame';
import { Recoverable } from './recoverable';

function Root(): ReactNode {
  const { isSignedIn, language } = useSession();
  useEffect(() => void (document.documentElement.lang = language), [language]);
  return <DatesProvider settings={{ locale: language }}>{isSignedIn ? <Frame /> : <SignInPage />}</DatesProvider>;
}

export function BackOffice(ports: Ports): ReactNode {
  return (
    <MantineProvider theme={theme} cssVariablesResolver={pageColours} defaultColorScheme="auto">
      <BrowserRouter basename="/admin">
        <FeaturesContext value={features}>
          <SessionProvider {...ports}>
            <Recoverable>
              <Root />
            </Recoverable>
          </SessionProvider>
        </FeaturesContext>
      </BrowserRouter>
    </MantineProvider>
  );
}
