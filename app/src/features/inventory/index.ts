import { permissions, words } from '@iol/domain';
import Boxes from 'lucide-react-native/icons/boxes';
import type { Feature } from '../../ui';
import { useStockSummary } from './use-stock-summary';
import type { StockView } from './use-stock-views';

declare module '../../ui/navigation' {
  interface Screens {
    Inventory: { view?: StockView } | undefined;
    Unit: { id: string };
  }
}

export const inventory: Feature = {
  screens: {
    Inventory: {
      path: 'inventory',
      permission: permissions.inventory,
      load: async () => (await import('./inventory-screen')).InventoryScreen,
    },
    Unit: {
      path: 'inventory/units/:id',
      permission: permissions.inventory,
      load: async () => (await import('./unit-screen')).UnitScreen,
    },
  },
  tile: {
    screen: 'Inventory',
    icon: Boxes,
    title: (language) => words[language].module.inventory,
    useSummary: useStockSummary,
  },
};

export { useMarkBadges } from './marks';
export { ReturnUnitButton } from './return-unit-button';
export { StockFinder } from './stock-finder';
export { StockViews } from './stock-views';
export { UnitCard } from './unit-card';
export { UnitHistory } from './unit-history';
export { useStockViews } from './use-stock-views';
