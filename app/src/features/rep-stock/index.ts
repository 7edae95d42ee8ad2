import { permissions } from '@iol/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { Feature } from '../../ui';
import { forAssignedClient, useAssignedSummary } from './assigned-clients';
import { strings } from './strings';

interface UnitAtClient {
  clientId: string;
  id: string;
}

declare module '../../ui/navigation' {
  interface Screens {
    RepStock: undefined;
    ClientStock: { clientId: string };
    RepUnit: UnitAtClient;
    AdjustUnit: UnitAtClient;
    TransferUnit: UnitAtClient;
  }
}

const permission = permissions.repStock;

export const repStock: Feature = {
  screens: {
    RepStock: {
      path: 'rep-stock',
      permission,
      load: async () => (await import('./pick-client-screen')).PickClientScreen,
    },
    ClientStock: {
      path: 'rep-stock/:clientId',
      permission,
      load: async () => forAssignedClient((await import('./client-stock-screen')).ClientStockScreen),
    },
    RepUnit: {
      path: 'rep-stock/:clientId/units/:id',
      permission,
      load: async () => forAssignedClient((await import('./rep-unit-screen')).RepUnitScreen),
    },
    AdjustUnit: {
      path: 'rep-stock/:clientId/units/:id/adjust',
      permission,
      load: async () => forAssignedClient((await import('./adjust-screen')).AdjustScreen),
    },
    TransferUnit: {
      path: 'rep-stock/:clientId/units/:id/transfer',
      permission,
      load: async () => forAssignedClient((await import('./transfer-screen')).TransferScreen),
    },
  },
  tile: {
    screen: 'RepStock',
    icon: ClipboardList,
    title: (language) => strings[language].title,
    useSummary: useAssignedSummary,
  },
};

export { forAssignedClient };
