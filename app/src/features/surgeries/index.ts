import { permissions, words, type Day } from '@iol/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { Feature } from '../../ui';
import { FetchAhead } from './fetch-ahead';
import { useSurgerySummary } from './use-surgery-summary';

declare module '../../ui/navigation' {
  interface Screens {
    Surgeries: { day?: Day; surgeonId?: string; tab?: 'orders' } | undefined;
    NewSurgery: { day?: Day; surgeonId?: string; draftId?: string; then?: 'scan' } | undefined;
    Surgery: { id: string };
    EditSurgery: { id: string };
    RequestLens: { surgeryId: string; planLineId?: string; draftId?: string };
  }
}

export const surgeries: Feature = {
  screens: {
    Surgeries: {
      path: 'surgeries',
      permission: permissions.surgeries,
      load: async () => (await import('./surgeries-screen')).SurgeriesScreen,
    },
    NewSurgery: {
      path: 'surgeries/new',
      permission: permissions.theatre,
      load: async () => (await import('./new-surgery-screen')).NewSurgeryScreen,
    },
    Surgery: {
      path: 'surgeries/:id',
      permission: permissions.theatre,
      load: async () => (await import('./surgery-screen')).SurgeryScreen,
    },
    EditSurgery: {
      path: 'surgeries/:id/edit',
      permission: permissions.theatre,
      load: async () => (await import('./edit-surgery-screen')).EditSurgeryScreen,
    },
    RequestLens: {
      path: 'surgeries/:surgeryId/lens',
      permission: permissions.theatre,
      load: async () => (await import('./request-lens-screen')).RequestLensScreen,
    },
  },
  Provider: FetchAhead,
  tile: {
    screen: 'Surgeries',
    icon: CalendarDays,
    title: (language) => words[language].module.surgeries,
    useSummary: useSurgerySummary,
  },
};

export { SurgeryRow } from './surgery-row';
export { useSurgeriesOn, useSurgery } from './use-surgeries';
