import { permissions } from '@iol/domain';
import type { Feature } from '../../ui';
import { IncomingCard } from './incoming-card';

declare module '../../ui/navigation' {
  interface Screens {
    Shipments: undefined;
    Shipment: { id: string };
    ScanShipment: { id: string };
  }
}

export const receiving: Feature = {
  screens: {
    Shipments: {
      path: 'shipments',
      permission: permissions.inventory,
      load: async () => (await import('./shipments-screen')).ShipmentsScreen,
    },
    Shipment: {
      path: 'shipments/:id',
      permission: permissions.inventory,
      load: async () => (await import('./shipment-screen')).ShipmentScreen,
    },
    ScanShipment: {
      path: 'shipments/:id/scan',
      permission: permissions.inventory,
      load: async () => (await import('./scan-shipment-screen')).ScanShipmentScreen,
    },
  },
  homeCard: { permission: permissions.inventory, Component: IncomingCard, canWait: true },
};

export { IncomingCard };
export { ReceiveOnTheSpot } from './receive-on-the-spot';
