import { permissions } from '@iol/domain';
import type { Feature } from '../../ui';

declare module '../../ui/navigation' {
  interface Screens {
    WasteUnit: { surgeryId: string };
  }
}

export const mishaps: Feature = {
  screens: {
    WasteUnit: {
      path: 'surgeries/:surgeryId/waste',
      permission: permissions.implants,
      load: async () => (await import('./waste-unit-screen')).WasteUnitScreen,
    },
  },
};

export { SurgeryUsages } from './surgery-usages';
export { WasteSheet } from './waste-sheet';
export { WriteSheet } from './write-sheet';
