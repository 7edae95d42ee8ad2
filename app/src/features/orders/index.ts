import { permissions } from '@iol/domain';
import type { Feature } from '../../ui';

declare module '../../ui/navigation' {
  interface Screens {
    OrderForShelf: { draftId?: string } | undefined;
  }
}

export const orders: Feature = {
  screens: {
    OrderForShelf: {
      path: 'orders/new',
      permission: permissions.surgeries,
      load: async () => (await import('./request-lens')).OrderForShelfScreen,
    },
  },
};

export { CancelOrderDialog } from './cancel-order-dialog';
export { OrdersByDate, useOrdersOfMonth } from './orders-by-date';
export { RequestLens } from './request-lens';
