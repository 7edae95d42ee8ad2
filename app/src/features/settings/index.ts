import { permissions } from '@iol/domain';
import type { Feature } from '../../ui';
import { WorkElsewhere } from './work-elsewhere';

declare module '../../ui/navigation' {
  interface Screens {
    Settings: undefined;
  }
}

export const settings: Feature = {
  screens: {
    Settings: {
      path: 'settings',
      permission: permissions.anyMember,
      load: async () => (await import('./settings-screen')).SettingsScreen,
    },
  },
  homeCard: { permission: permissions.anyMember, Component: WorkElsewhere },
};

export { SettingsButton } from './settings-button';
export { SignOutButton } from './sign-out-button';
