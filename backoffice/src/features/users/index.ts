import { ShieldCheck, Users } from 'lucide-react';
import type { Feature } from '../../ui';
import { AdministratorsPage } from './administrators-page';
import { strings } from './strings';
import { UserPage } from './user-page';
import { UsersPage } from './users-page';

export const users: Feature = {
  pages: [
    {
      path: '/users',
      menu: { icon: Users, title: (language) => strings[language].title },
      Component: UsersPage,
    },
    { path: '/users/:id', Component: UserPage },
    {
      path: '/administrators',
      menu: { icon: ShieldCheck, title: (language) => strings[language].administrators },
      Component: AdministratorsPage,
    },
  ],
};
