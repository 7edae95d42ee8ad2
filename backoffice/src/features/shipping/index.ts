import type { Output } from '@iol/contract';
import { ClipboardCheck, ClipboardList, PackageX, Truck } from 'lucide-react';
import { useRead } from '../../api';
import type { Feature, Waiting } from '../../ui';
import { strings } from './strings';

const card = (work: keyof Output<'countShippingWork'>, to: string, icon: Waiting['icon']): Waiting => ({
  to,
  icon,
  title: (language) => strings[language].waiting[work],
  useCount() {
    const read = useRead('countShippingWork', {});
    return { ...read, data: read.data?.[work] };
  },
});

export const shipping: Feature = {
  pages: [
    {
      path: '/orders',
      menu: { icon: ClipboardList, title: (language) => strings[language].orders },
      load: async () => (await import('./orders-page')).OrdersPage,
    },
    {
      path: '/shipments',
      menu: { icon: Truck, title: (language) => strings[language].shipments },
      load: async () => (await import('./shipments-page')).ShipmentsPage,
    },
    { path: '/shipments/differences', load: async () => (await import('./differences-page')).DifferencesPage },
    { path: '/shipments/:id', load: async () => (await import('./shipment-page')).ShipmentPage },
  ],
  waiting: [
    card('toConfirm', '/orders?view=to_confirm', ClipboardCheck),
    card('toShip', '/orders?view=to_ship', Truck),
    card('differences', '/shipments/differences', PackageX),
  ],
};
