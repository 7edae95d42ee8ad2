import type { Linking } from 'react-native';
import type { Links } from '../../ports';

/**
 * A link that comes while nobody is signed in waits, and the one that launched the app is not
 * followed again for the next client or user.
 */
export function linksFollowedOnce(linking: typeof Linking, serverUrl: string): Links {
  let waiting = linking.getInitialURL();
  let follow: ((url: string) => void) | undefined;

  linking.addEventListener('url', ({ url }) => {
    if (follow) follow(url);
    else waiting = Promise.resolve(url);
  });

  return {
    prefixes: ['iol://', serverUrl],
    getInitialURL() {
      const url = waiting;
      waiting = Promise.resolve(null);
      return url;
    },
    subscribe(listener) {
      follow = listener;
      return () => (follow = undefined);
    },
  };
}
