import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { restoreSession } from '../api/session-actions';
import { createStore } from '../api/store';
import { PortsContext, type Ports } from '../ports';
import { ColoursContext, FeaturesContext, palettes } from '../ui';
import { Recoverable } from './error-screen';
import { features } from './features';
import { identifyToMonitor } from './identify-to-monitor';
import { keepInTouch } from './keep-in-touch';
import { Root } from './root';

function DeviceColours({ children }: { children: ReactNode }): ReactNode {
  return (
    <ColoursContext value={useColorScheme() === 'dark' ? palettes.dark : palettes.light}>{children}</ColoursContext>
  );
}

/** The whole app, given the outside world by an entry point. */
export function createApp(ports: Ports): ComponentType {
  const store = createStore(ports);
  identifyToMonitor(store, ports.monitor);

  return function App() {
    useEffect(() => {
      void store.dispatch(restoreSession());
      return keepInTouch(store, ports.network);
    }, []);

    return (
      <PortsContext value={ports}>
        <FeaturesContext value={features}>
          <Provider store={store}>
            <SafeAreaProvider>
              <DeviceColours>
                <Recoverable>
                  <Root />
                </Recoverable>
              </DeviceColours>
            </SafeAreaProvider>
          </Provider>
        </FeaturesContext>
      </PortsContext>
    );
  };
}
