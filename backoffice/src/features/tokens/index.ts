import { KeyRound } from 'lucide-react';
import type { Feature } from '../../ui';
import { strings } from './strings';

export const tokens: Feature = {
  pages: [
    {
      path: '/tokens',
      menu: { icon: KeyRound, title: (language) => strings[language].title },
      load: async () => (await import('./tokens-page')).TokensPage,
    },
  ],
};
