import { Hospital } from 'lucide-react';
import type { Feature } from '../../ui';
import { strings } from './strings';

export const clients: Feature = {
  pages: [
    {
      path: '/clients',
      menu: { icon: Hospital, title: (language) => strings[language].title },
      load: async () => (await import('./clients-page')).ClientsPage,
    },
    { path: '/clients/:clientId', load: async () => (await import('./client-page')).ClientPage },
  ],
};
