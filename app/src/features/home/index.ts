import { permissions } from '@iol/domain';
import type { Feature } from '../../ui';

export const home: Feature = {
  screens: {
    Home: { path: '', permission: permissions.anyMember, load: async () => (await import('./home-screen')).HomeScreen },
  },
};
