import { describeFailure } from '@iol/contract';
import { checkAccess } from '@iol/domain';
import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Lock from 'lucide-react-native/icons/lock';
import { lazy, Suspense, type ComponentType, type FunctionComponent, type ReactNode } from 'react';
import { useClient } from '../api';
import { useLanguage } from '../i18n';
import type { Links } from '../ports';
import { EmptyState, Screen, Spinner, type ScreenDefinition } from '../ui';
import { Recoverable } from './error-screen';
import { features } from './features';

export const Stack = createNativeStackNavigator();

/** A URL or a deep link reaches any screen, so each one checks its own permission. */
function guarded({ permission, load }: ScreenDefinition): FunctionComponent<{ route: { params?: object } }> {
  const onDemand = (): ComponentType => lazy(async () => ({ default: await load() }));
  let Content = onDemand();
  // `lazy` remembers a failed download, so trying again needs a new one.
  const forget = (): void => void (Content = onDemand());
  const Latest = (params: object): ReactNode => <Content {...params} />;

  return function GuardedScreen({ route }) {
    const client = useClient();
    const code = checkAccess(permission, client);
    const language = useLanguage();
    if (code) {
      return (
        <Screen title={client.clientName}>
          <EmptyState icon={Lock} title={describeFailure({ code }, language)} />
        </Screen>
      );
    }
    // The key starts the screen afresh when a link names another record.
    return (
      <Recoverable
        key={JSON.stringify(route.params)}
        onCrash={forget}
        frame={(apology) => <Screen title={client.clientName}>{apology}</Screen>}
      >
        <Suspense fallback={<Spinner />}>
          <Latest {...route.params} />
        </Suspense>
      </Recoverable>
    );
  };
}

const screens = features
  .flatMap((feature) => Object.entries(feature.screens) as [string, ScreenDefinition][])
  .map(([name, definition]) => ({ name, path: definition.path, component: guarded(definition) }));

export function linkingFor({ basePath, ...links }: Links): LinkingOptions<ParamListBase> {
  const paths = Object.fromEntries(screens.map(({ name, path }) => [name, path]));
  return { ...links, config: { path: basePath, initialRouteName: 'Home', screens: paths } };
}

export function ClientNavigator(): ReactNode {
  return features.reduce(
    (inner, { Provider }) => (Provider ? <Provider>{inner}</Provider> : inner),
    <Stack.Navigator initialRouteName="Home" screenOptions={{ headerShown: false }}>
      {screens.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>,
  );
}
