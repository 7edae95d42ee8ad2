import { permissions } from '@iol/domain';
import type { Feature } from '../../ui';
import { RecallBanners } from './recall-banner';

declare module '../../ui/navigation' {
  interface Screens {
    Recalls: undefined;
    Recall: { id: string };
  }
}

export const recallNotices: Feature = {
  screens: {
    Recalls: {
      path: 'recalls',
      permission: permissions.anyMember,
      load: async () => (await import('./recalls-screen')).RecallsScreen,
    },
    Recall: {
      path: 'recalls/:id',
      permission: permissions.anyMember,
      load: async () => (await import('./recall-screen')).RecallScreen,
    },
  },
  homeCard: { permission: permissions.anyMember, Component: RecallBanners },
};
export { RecallsLink } from './recalls-link';
