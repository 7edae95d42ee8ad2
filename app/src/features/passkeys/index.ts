import { permissions } from '@iol/domain';
import type { Feature } from '../../ui';

declare module '../../ui/navigation' {
  interface Screens {
    Passkeys: undefined;
  }
}

export const passkeys: Feature = {
  screens: {
    Passkeys: {
      path: 'settings/passkeys',
      permission: permissions.anyMember,
      load: async () => (await import('./passkeys-screen')).PasskeysScreen,
    },
  },
};
