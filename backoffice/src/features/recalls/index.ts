import { ShieldAlert } from 'lucide-react';
import { useRead } from '../../api';
import type { Feature } from '../../ui';
import { strings } from './strings';

export const recalls: Feature = {
  pages: [
    {
      path: '/recalls',
      menu: { icon: ShieldAlert, title: (language) => strings[language].menu },
      load: async () => (await import('./recalls-page')).RecallsPage,
    },
    { path: '/recalls/:id', load: async () => (await import('./recall-page')).RecallPage },
  ],
  waiting: [
    {
      to: '/recalls',
      icon: ShieldAlert,
      title: (language) => strings[language].card,
      useCount() {
        const read = useRead('countRecalledStock', {});
        return { ...read, data: read.data?.count };
      },
    },
  ],
};
