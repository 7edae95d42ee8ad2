import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

function memoryCache() {
  const values = new Map();
  return {
    read: async (prefix) =>
      Object.fromEntries(
        [...values].filter(([key]) => key.startsWith(prefix)).map(([key, text]) => [key, JSON.parse(text)]),
      ),
    write: async (key, value) => void values.set(key, JSON.stringify(value)),
    erase: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** A phone's ports, with the handles that a test moves them by. Its storage outlives the app. */
export function standInPhone({ camera = { kind: 'ready' }, languageTag = 'es-ES' } = {}) {
  const listeners = {};

  function Camera({ onCodes, onState }) {
    useEffect(() => {
      listeners.camera = onCodes;
      return () => delete listeners.camera;
    });
    useEffect(() => onState(camera), []);
    return null;
  }

  return {
    show: (text) => listeners.camera([{ text, isMatrix: true }]),
    setConnected: (connected) => listeners.network(connected),
    ports: {
      scanner: { Camera, openSettings: jest.fn() },
      cache: memoryCache(),
      documents: { open: jest.fn() },
      passkeys: { isSupported: () => false },
      haptics: { signal: jest.fn() },
      locale: { deviceLanguageTag: () => languageTag },
      network: {
        onChange(listener) {
          listeners.network = listener;
          return () => delete listeners.network;
        },
      },
      monitor: { identify: jest.fn(), report: jest.fn(), noteScan: jest.fn() },
      links: { prefixes: ['iol://'] },
      Stack: createNativeStackNavigator(),
    },
  };
}
