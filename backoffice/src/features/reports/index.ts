import { MessageSquareWarning } from 'lucide-react';
import { countIn, type Feature } from '../../ui';
import { ReportsPage } from './reports-page';
import { strings } from './strings';

export const reports: Feature = {
  pages: [
    {
      path: '/reports',
      menu: { icon: MessageSquareWarning, title: (language) => strings[language].title },
      Component: ReportsPage,
    },
  ],
  waiting: [
    {
      to: '/reports',
      icon: MessageSquareWarning,
      title: (language) => strings[language].card,
      count: countIn('countReportsToSettle', 'waiting'),
    },
  ],
};
