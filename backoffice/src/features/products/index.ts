import { BookOpen } from 'lucide-react';
import type { Feature } from '../../ui';
import { strings } from './strings';

export const products: Feature = {
  pages: [
    {
      path: '/products',
      menu: { icon: BookOpen, title: (language) => strings[language].title },
      load: async () => (await import('./products-page')).ProductsPage,
    },
  ],
};
