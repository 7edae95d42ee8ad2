import { History } from 'lucide-react';
import type { Feature } from '../../ui';
import { strings } from './strings';

export const changeLog: Feature = {
  pages: [
    {
      path: '/changes',
      menu: { icon: History, title: (language) => strings[language].title },
      load: async () => (await import('./change-log-page')).ChangeLogPage,
    },
  ],
};
