import { permissions, words } from '@iol/domain';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { Feature } from '../../ui';
import { ImplantsHomeCard } from './home-card';
import { useImplantSummary } from './use-implant-summary';

declare module '../../ui/navigation' {
  interface Screens {
    ScanImplant: { surgeryId?: string; scanId?: string; lens?: 'another'; replaces?: string } | undefined;
    MoveImplant: { surgeryId: string; id: string };
  }
}

export const implants: Feature = {
  screens: {
    ScanImplant: {
      path: 'implants',
      permission: permissions.implants,
      load: async () => (await import('./scan-implant-screen')).ScanImplantScreen,
    },
    MoveImplant: {
      path: 'surgeries/:surgeryId/implants/:id/move',
      permission: permissions.implants,
      load: async () => (await import('./move-implant-screen')).MoveImplantScreen,
    },
  },
  tile: {
    screen: 'ScanImplant',
    icon: ScanLine,
    title: (language) => words[language].module.implants,
    useSummary: useImplantSummary,
  },
  homeCard: { permission: permissions.implants, Component: ImplantsHomeCard },
};
