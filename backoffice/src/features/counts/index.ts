import { countWords } from '@iol/domain';
import { ListChecks } from 'lucide-react';
import type { Feature } from '../../ui';
import { CountPage } from './count-page';
import { CountsPage } from './counts-page';

export const counts: Feature = {
  pages: [
    {
      path: '/counts',
      menu: { icon: ListChecks, title: (language) => countWords[language].counts },
      Component: CountsPage,
    },
    { path: '/counts/:id', Component: CountPage },
  ],
};
