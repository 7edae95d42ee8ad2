import { PackageX } from 'lucide-react';
import { countIn, type Feature } from '../../ui';
import { LossesPage } from './losses-page';
import { strings } from './strings';

export const losses: Feature = {
  pages: [
    {
      path: '/losses',
      menu: { icon: PackageX, title: (language) => strings[language].title },
      Component: LossesPage,
    },
  ],
  waiting: [
    {
      to: '/losses',
      icon: PackageX,
      title: (language) => strings[language].card,
      count: countIn('countLossesToSettle', 'waiting'),
    },
  ],
};
