import { permissions } from '@iol/domain';
import type { Feature } from '../../ui';

declare module '../../ui/navigation' {
  interface Screens {
    Register: undefined;
    RegisterEntry: { id: string };
  }
}

export const register: Feature = {
  screens: {
    Register: {
      path: 'register',
      permission: permissions.implants,
      load: async () => (await import('./register-screen')).RegisterScreen,
    },
    RegisterEntry: {
      path: 'register/:id',
      permission: permissions.implants,
      load: async () => (await import('./entry-screen')).EntryScreen,
    },
  },
};

export { RecordPdfButton, RegisterButton } from './buttons';
export { SurgeryCard } from './surgery-card';
