import { ShieldCheck, Users } from 'lucide-react';
import type { Feature } from '../../ui';
import { strings } from './strings';

export const users: Feature = {
  pages: [
    {
      path: '/users',
      menu: { icon: Users, title: (language) => strings[language].title },
      load: async () => (await import('./users-page')).UsersPage,
    },
    { path: '/users/:id', load: async () => (await import('./user-page')).UserPage },
    {
      path: '/administrators',
      menu: { icon: ShieldCheck, title: (language) => strings[language].administrators },
      load: async () => (await import('./administrators-page')).AdministratorsPage,
    },
  ],
};
