import { permissions } from '@iol/domain';
import type { Feature } from '../../ui';
import { forAssignedClient } from '../rep-stock';

interface CountAtClient {
  clientId: string;
  id: string;
}

declare module '../../ui/navigation' {
  interface Screens {
    Counts: undefined;
    CountReport: { id: string };
    ClientCounts: { clientId: string };
    NewCount: { clientId: string };
    Count: CountAtClient;
    ReviewCount: CountAtClient;
  }
}

const permission = permissions.repStock;

export const counts: Feature = {
  screens: {
    Counts: {
      path: 'inventory/counts',
      permission: permissions.inventory,
      load: async () => (await import('./counts-screen')).CountsScreen,
    },
    CountReport: {
      path: 'inventory/counts/:id',
      permission: permissions.inventory,
      load: async () => (await import('./report-screen')).ReportScreen,
    },
    ClientCounts: {
      path: 'rep-stock/:clientId/counts',
      permission,
      load: async () => forAssignedClient<{ clientId: string }>((await import('./counts-screen')).CountsScreen),
    },
    NewCount: {
      path: 'rep-stock/:clientId/counts/new',
      permission,
      load: async () => forAssignedClient((await import('./new-count-screen')).NewCountScreen),
    },
    Count: {
      path: 'rep-stock/:clientId/counts/:id',
      permission,
      load: async () => forAssignedClient((await import('./count-screen')).CountScreen),
    },
    ReviewCount: {
      path: 'rep-stock/:clientId/counts/:id/review',
      permission,
      load: async () => forAssignedClient((await import('./review-screen')).ReviewScreen),
    },
  },
};
