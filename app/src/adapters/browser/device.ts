import type { Haptics, Locale, Network } from '../../ports';

const vibrations = { green: [60], amber: [60, 80, 60], red: [250, 80, 250, 80, 250] };

export const browserHaptics: Haptics = {
  // Safari cannot vibrate, and Chromium complains until the page has been touched.
  signal: (verdict) =>
    void ('vibrate' in navigator && navigator.userActivation.hasBeenActive && navigator.vibrate(vibrations[verdict])),
};

export const browserLocale: Locale = {
  deviceLanguageTag: () => navigator.language,
  declare: (language) => void (document.documentElement.lang = language),
};

export const browserNetwork: Network = {
  onChange(listener) {
    const listening = new AbortController();
    for (const event of ['online', 'offline']) {
      addEventListener(event, () => listener(navigator.onLine), { signal: listening.signal });
    }
    return () => listening.abort();
  },
};
