import { permissions, words, type Day } from '@iol/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { Feature } from '../../ui';
import { useSurgerySummary } from './use-surgeries';

declare module '../../ui/navigation' {
  interface Screens {
    Surgeries: { day?: Day } | undefined;
    NewSurgery: { day?: Day; then?: 'scan' } | undefined;
    Surgery: { id: string };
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
  },
  tile: {
    screen: 'Surgeries',
    icon: CalendarDays,
    title: (language) => words[language].module.surgeries,
    useSummary: useSurgerySummary,
  },
};

export { SurgeryRow } from './surgery-row';
export { useSurgeriesOn, useSurgery } from './use-surgeries';
