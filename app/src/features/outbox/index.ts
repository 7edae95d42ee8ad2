import { permissions } from '@iol/domain';
import type { Feature } from '../../ui';
import { OutboxCard } from './outbox-card';
import { OutboxProvider } from './outbox-provider';

declare module '../../ui/navigation' {
  interface Screens {
    Outbox: undefined;
  }
}

export const outbox: Feature = {
  screens: {
    Outbox: {
      path: 'outbox',
      // Someone who has lost a right must still be able to see and discard the drafts that they made with it.
      permission: permissions.anyMember,
      load: async () => (await import('./outbox-screen')).OutboxScreen,
    },
  },
  homeCard: { permission: permissions.anyMember, Component: OutboxCard },
  Provider: OutboxProvider,
};

export { DraftBadge, DraftCard } from './draft-card';
export { draftedPlan, draftedPrimary, ordersFor, replacesPrimary, type Draft, type SurgeryDraft } from './drafts';
export { OutboxCard } from './outbox-card';
export { useDraftToEdit, useOutbox, useSendOrKeep } from './use-outbox';
