import { Inbox } from 'lucide-react';
import type { Feature } from '../../ui';
import { strings } from './strings';

export const waiting: Feature = {
  pages: [
    {
      path: '/',
      menu: { icon: Inbox, title: (language) => strings[language].title },
      load: async () => (await import('./waiting-page')).WaitingPage,
    },
  ],
};
