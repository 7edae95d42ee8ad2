import { permissions } from '@iol/domain';
import type { Feature } from '../../ui';

declare module '../../ui/navigation' {
  interface Screens {
    DeliveryNote: { id: string; after?: 'confirming' };
  }
}

export const deliveryNotes: Feature = {
  screens: {
    DeliveryNote: {
      path: 'delivery-notes/:id',
      permission: permissions.implants,
      load: async () => (await import('./delivery-note-screen')).DeliveryNoteScreen,
    },
  },
};
