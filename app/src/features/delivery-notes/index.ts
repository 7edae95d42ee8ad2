import { permissions } from '@iol/domain';
import type { Feature } from '../../ui';

declare module '../../ui/navigation' {
  interface Screens {
    DeliveryNotes: undefined;
    DeliveryNote: { id: string; after?: 'confirming' };
  }
}

export const deliveryNotes: Feature = {
  screens: {
    DeliveryNotes: {
      path: 'delivery-notes',
      permission: permissions.implants,
      load: async () => (await import('./delivery-notes-screen')).DeliveryNotesScreen,
    },
    DeliveryNote: {
      path: 'delivery-notes/:id',
      permission: permissions.implants,
      load: async () => (await import('./delivery-note-screen')).DeliveryNoteScreen,
    },
  },
};

export { DeliveryNotesButton } from './delivery-notes-button';
