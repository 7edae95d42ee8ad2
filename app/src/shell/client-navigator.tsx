import { describeFailure } from '@iol/contract';
import { checkAccess } from '@iol/domain';
import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { FunctionComponent, ReactNode } from 'react';
import { useClient, useMe } from '../api';
import { useLanguage } from '../i18n';
import { usePorts, type Links } from '../ports';
import { EmptyState, Screen, type ScreenDefinition } from '../ui';
import { Recoverable } from './error-screen';
import { features } from './features';
import { LinkToOtherClient, type Place } from './link-to-other-client';
import { onDemand } from './on-demand';

/** A URL or a deep link reaches any screen, so each one checks its own permission. */
function guarded({ permission, load }: ScreenDefinition): FunctionComponent<{ route: Place }> {
  const Content = onDemand(load);

  return function GuardedScreen({ route }) {
    const client = useClient();
    const code = checkAccess(permission, client);
    const language = useLanguage();
    const linked = useMe().memberships.find(({ clientId }) => clientId === route.params?.client);
    if (linked && linked.clientId !== client.clientId) return <LinkToOtherClient other={linked} place={route} />;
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
        frame={(apology) => <Screen title={client.clientName}>{apology}</Screen>}
      >
        <Content {...(route.params as object)} />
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
  const { Stack } = usePorts();
  return features.reduce(
    (inner, { Provider }) => (Provider ? <Provider>{inner}</Provider> : inner),
    <Stack.Navigator initialRouteName="Home" screenOptions={{ headerShown: false }}>
      {screens.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>,
  );
}
