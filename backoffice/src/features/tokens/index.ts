import { KeyRound } from 'lucide-react';
import type { Feature } from '../../ui';
import { strings } from './strings';
import { TokensPage } from './tokens-page';

export const tokens: Feature = {
  pages: [
    {
      path: '/tokens',
      menu: { icon: KeyRound, title: (language) => strings[language].title },
      Component: TokensPage,
    },
  ],
};
