import { Upload } from 'lucide-react';
import type { Feature } from '../../ui';
import { ImportsPage } from './imports-page';
import { strings } from './strings';

export const imports: Feature = {
  pages: [
    {
      path: '/imports',
      menu: { icon: Upload, title: (language) => strings[language].title },
      Component: ImportsPage,
    },
  ],
};
