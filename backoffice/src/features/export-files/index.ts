import { Download } from 'lucide-react';
import type { Feature } from '../../ui';
import { ExportsPage } from './exports-page';
import { strings } from './strings';

export const exportFiles: Feature = {
  pages: [
    {
      path: '/exports',
      menu: { icon: Download, title: (language) => strings[language].title },
      Component: ExportsPage,
    },
  ],
};
