import { BookOpen } from 'lucide-react';
import type { Feature } from '../../ui';
import { ProductsPage } from './products-page';
import { strings } from './strings';

export const products: Feature = {
  pages: [
    {
      path: '/products',
      menu: { icon: BookOpen, title: (language) => strings[language].title },
      Component: ProductsPage,
    },
  ],
};
