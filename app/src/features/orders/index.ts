import { permissions } from '@iol/domain';
import type { Feature } from '../../ui';

declare module '../../ui/navigation' {
  interface Screens {
    RequestLens: { surgeryId: string };
  }
}

export const orders: Feature = {
  screens: {
    RequestLens: {
      path: 'orders/new',
      permission: permissions.theatre,
      load: async () => (await import('./request-lens-screen')).RequestLensScreen,
    },
  },
};

export { OrdersByDate, useOrdersOfMonth } from './orders-by-date';
