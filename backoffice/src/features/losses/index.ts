import { PackageX } from 'lucide-react';
import { useRead } from '../../api';
import type { Feature, Waiting } from '../../ui';
import { strings } from './strings';

const toSettle: Waiting = {
  to: '/losses',
  icon: PackageX,
  title: (language) => strings[language].card,
  useCount() {
    const read = useRead('countLossesToSettle', {});
    return { ...read, data: read.data?.waiting };
  },
};

export const losses: Feature = {
  pages: [
    {
      path: '/losses',
      menu: { icon: PackageX, title: (language) => strings[language].title },
      load: async () => (await import('./losses-page')).LossesPage,
    },
  ],
  waiting: [toSettle],
};
