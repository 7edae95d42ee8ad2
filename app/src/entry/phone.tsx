import '../adapters/phone/random-values';
import { appRoutes, createHttpBackend } from '@iol/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { phoneScanner } from '../adapters/phone/camera';
import { phoneHaptics, phoneLocale, phoneNetwork } from '../adapters/phone/device';
import { linksFollowedOnce } from '../adapters/phone/links';
import { phoneMonitor } from '../adapters/phone/monitor';
import { phonePasskeys } from '../adapters/phone/passkeys';
import { phoneCache, phoneDocuments, secretInKeychain } from '../adapters/phone/storage';
import type { Ports } from '../ports';
import { createApp } from '../shell/create-app';

/** The native build hands these over as the root's props, so that both sides always agree. */
interface BuildSettings {
  serverUrl: string;
  /** The native side had a Bugsnag key, and has started it. */
  isMonitored: boolean;
}

function phonePorts({ serverUrl, isMonitored }: BuildSettings): Ports {
  return {
    // First, so that it hears of a fault in starting the others.
    monitor: phoneMonitor(isMonitored),
    backend: createHttpBackend({ routes: appRoutes, serverUrl, secureStore: secretInKeychain('refresh-token') }),
    scanner: phoneScanner,
    cache: phoneCache(),
    documents: phoneDocuments(),
    passkeys: phonePasskeys,
    haptics: phoneHaptics,
    locale: phoneLocale,
    network: phoneNetwork(serverUrl),
    links: linksFollowedOnce(Linking, serverUrl),
    Stack: createNativeStackNavigator(),
  };
}

export function PhoneApp(settings: BuildSettings): ReactNode {
  const [App] = useState(() => createApp(phonePorts(settings)));
  return <App />;
}
