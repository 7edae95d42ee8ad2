import { Inbox } from 'lucide-react';
import type { Feature } from '../../ui';
import { strings } from './strings';
import { WaitingPage } from './waiting-page';

export const waiting: Feature = {
  pages: [
    {
      path: '/',
      menu: { icon: Inbox, title: (language) => strings[language].title },
      Component: WaitingPage,
    },
  ],
};
