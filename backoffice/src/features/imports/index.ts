import { Upload } from 'lucide-react';
import type { Feature } from '../../ui';
import { strings } from './strings';

export const imports: Feature = {
  pages: [
    {
      path: '/imports',
      menu: { icon: Upload, title: (language) => strings[language].title },
      load: async () => (await import('./imports-page')).ImportsPage,
    },
  ],
};
