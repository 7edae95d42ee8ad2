import { permissions } from '@iol/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { Feature } from '../../ui';
import { loadNewReturnScreen } from '../returns';
import { forAssignedClient, useAssignedSummary } from './assigned-clients';
import { repReturnScreen } from './rep-return-screen';
import { strings } from './strings';
import { ChosenClientVisit } from './visit-card';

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
    RepReturn: UnitAtClient;
    ScanTransfer: { clientId: string };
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
    RepReturn: {
      path: 'rep-stock/:clientId/units/:id/return',
      permission,
      load: async () => forAssignedClient(repReturnScreen(await loadNewReturnScreen())),
    },
    ScanTransfer: {
      path: 'rep-stock/:clientId/transfer',
      permission,
      load: async () => forAssignedClient((await import('./scan-transfer-screen')).ScanTransferScreen),
    },
  },
  homeCard: { permission, Component: ChosenClientVisit },
  tile: {
    screen: 'RepStock',
    icon: ClipboardList,
    title: (language) => strings[language].title,
    useSummary: useAssignedSummary,
  },
};

export { forAssignedClient };
export { VisitList } from './visit-list';
