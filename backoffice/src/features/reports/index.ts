import { MessageSquareWarning } from 'lucide-react';
import { useRead } from '../../api';
import type { Feature } from '../../ui';
import { strings } from './strings';

export const reports: Feature = {
  pages: [
    {
      path: '/reports',
      menu: { icon: MessageSquareWarning, title: (language) => strings[language].title },
      load: async () => (await import('./reports-page')).ReportsPage,
    },
  ],
  waiting: [
    {
      to: '/reports',
      icon: MessageSquareWarning,
      title: (language) => strings[language].card,
      useCount() {
        const read = useRead('countReportsToSettle', {});
        return { ...read, data: read.data?.waiting };
      },
    },
  ],
};
