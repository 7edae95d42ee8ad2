import { History } from 'lucide-react';
import type { Feature } from '../../ui';
import { ChangeLogPage } from './change-log-page';
import { strings } from './strings';

export const changeLog: Feature = {
  pages: [
    {
      path: '/changes',
      menu: { icon: History, title: (language) => strings[language].title },
      Component: ChangeLogPage,
    },
  ],
};
