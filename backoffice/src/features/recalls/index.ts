import { ShieldAlert } from 'lucide-react';
import { countIn, type Feature } from '../../ui';
import { RecallPage } from './recall-page';
import { RecallsPage } from './recalls-page';
import { strings } from './strings';

export const recalls: Feature = {
  pages: [
    {
      path: '/recalls',
      menu: { icon: ShieldAlert, title: (language) => strings[language].menu },
      Component: RecallsPage,
    },
    { path: '/recalls/:id', Component: RecallPage },
  ],
  waiting: [
    {
      to: '/recalls',
      icon: ShieldAlert,
      title: (language) => strings[language].card,
      count: countIn('countRecalledStock', 'count'),
    },
  ],
};
