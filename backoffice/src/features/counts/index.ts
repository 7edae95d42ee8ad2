import { countWords } from '@iol/domain';
import { ListChecks } from 'lucide-react';
import type { Feature } from '../../ui';

export const counts: Feature = {
  pages: [
    {
      path: '/counts',
      menu: { icon: ListChecks, title: (language) => countWords[language].counts },
      load: async () => (await import('./counts-page')).CountsPage,
    },
    { path: '/counts/:id', load: async () => (await import('./count-page')).CountPage },
  ],
};
