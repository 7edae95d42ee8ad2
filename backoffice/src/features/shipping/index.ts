import type { Output } from '@iol/contract';
import { ClipboardCheck, ClipboardList, PackageX, Truck } from 'lucide-react';
import { countIn, type Feature, type Waiting } from '../../ui';
import { DifferencesPage } from './differences-page';
import { orderStrings } from './order-strings';
import { OrdersPage } from './orders-page';
import { ShipmentPage } from './shipment-page';
import { ShipmentsPage } from './shipments-page';
import { strings } from './strings';

const card = (work: keyof Output<'countShippingWork'>, to: string, icon: Waiting['icon']): Waiting => ({
  to,
  icon,
  title: (language) => strings[language].waiting[work],
  count: countIn('countShippingWork', work),
});

export const shipping: Feature = {
  pages: [
    {
      path: '/orders',
      menu: { icon: ClipboardList, title: (language) => orderStrings[language].title },
      Component: OrdersPage,
    },
    {
      path: '/shipments',
      menu: { icon: Truck, title: (language) => strings[language].shipments },
      Component: ShipmentsPage,
    },
    { path: '/shipments/differences', Component: DifferencesPage },
    { path: '/shipments/:id', Component: ShipmentPage },
  ],
  waiting: [
    card('toConfirm', '/orders?view=to_confirm', ClipboardCheck),
    card('toShip', '/orders?view=to_ship', Truck),
    card('differences', '/shipments/differences', PackageX),
  ],
};
