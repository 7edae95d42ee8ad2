import { useEffect, type ComponentType } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { restoreSession } from '../api/session-actions';
import { createStore } from '../api/store';
import { PortsContext, type Ports } from '../ports';
import { FeaturesContext } from '../ui';
import { Recoverable } from './error-screen';
import { features } from './features';
import { identifyToMonitor } from './identify-to-monitor';
import { keepInTouch } from './keep-in-touch';
import { Root } from './root';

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
              <Recoverable>
                <Root />
              </Recoverable>
            </SafeAreaProvider>
          </Provider>
        </FeaturesContext>
      </PortsContext>
    );
  };
}
