import { buildRequest, systemRoutes } from '@iol/contract';
import NetInfo from '@react-native-community/netinfo';
import { triggerPattern, type HapticEvent } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import type { Haptics, Locale, Network } from '../../ports';

const pulses = (count: number, duration: number): HapticEvent[] =>
  Array.from({ length: count }, (_, index) => ({
    type: 'continuous',
    time: index * (duration + 100),
    duration,
    intensity: 1,
  }));

// The library's own success and warning feel alike on Android.
const feedback = { green: pulses(1, 80), amber: pulses(2, 80), red: pulses(3, 250) };

export const phoneHaptics: Haptics = {
  // Phones are silenced in theatre, where a refusal must still be felt.
  signal: (verdict) => triggerPattern(feedback[verdict], { ignoreAndroidSystemSettings: true }),
};

export const phoneLocale: Locale = {
  deviceLanguageTag: () => getLocales()[0]?.languageTag,
};

export function phoneNetwork(serverUrl: string): Network {
  // Left alone, the library probes one of Google's addresses.
  NetInfo.configure({
    reachabilityUrl: buildRequest(systemRoutes.checkHealth, {}, { serverUrl }).url,
    reachabilityTest: async (response) => response.ok,
  });
  return { onChange: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)) };
}
