import { permissions } from '@iol/domain';
import type { Feature } from '../../ui';

declare module '../../ui/navigation' {
  interface Screens {
    SetTargets: { model?: string; cylinder?: string } | undefined;
    OrderMissing: undefined;
  }
}

export const targets: Feature = {
  screens: {
    SetTargets: {
      path: 'inventory/targets',
      permission: permissions.editTargets,
      load: async () => (await import('./set-targets-screen')).SetTargetsScreen,
    },
    OrderMissing: {
      path: 'inventory/order',
      permission: permissions.editTargets,
      load: async () => (await import('./order-missing-screen')).OrderMissingScreen,
    },
  },
};

export { PowersView } from './powers-view';
