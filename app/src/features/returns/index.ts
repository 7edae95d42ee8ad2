import { permissions, words } from '@iol/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Feature } from '../../ui';
import type { NewReturnScreen } from './new-return-screen';
import { useReturnSummary } from './use-return-summary';

declare module '../../ui/navigation' {
  interface Screens {
    Returns: undefined;
    NewReturn: { unitId?: string } | undefined;
    Return: { id: string };
  }
}

export const loadNewReturnScreen = async (): Promise<typeof NewReturnScreen> =>
  (await import('./new-return-screen')).NewReturnScreen;

export const returns: Feature = {
  screens: {
    Returns: {
      path: 'returns',
      permission: permissions.returns,
      load: async () => (await import('./returns-screen')).ReturnsScreen,
    },
    NewReturn: {
      path: 'returns/new',
      permission: permissions.returns,
      load: loadNewReturnScreen,
    },
    Return: {
      path: 'returns/:id',
      permission: permissions.returns,
      load: async () => (await import('./return-screen')).ReturnScreen,
    },
  },
  tile: {
    screen: 'Returns',
    icon: Undo2,
    title: (language) => words[language].module.returns,
    useSummary: useReturnSummary,
  },
};
