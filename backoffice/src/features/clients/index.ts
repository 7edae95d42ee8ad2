import { Hospital } from 'lucide-react';
import type { Feature } from '../../ui';
import { ClientPage } from './client-page';
import { ClientsPage } from './clients-page';
import { strings } from './strings';

export const clients: Feature = {
  pages: [
    {
      path: '/clients',
      menu: { icon: Hospital, title: (language) => strings[language].title },
      Component: ClientsPage,
    },
    { path: '/clients/:clientId', Component: ClientPage },
  ],
};
