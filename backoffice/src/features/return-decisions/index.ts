import { words } from '@iol/domain';
import { Undo2 } from 'lucide-react';
import { useRead } from '../../api';
import type { Feature } from '../../ui';
import { strings } from './strings';

export const returnDecisions: Feature = {
  pages: [
    {
      path: '/returns',
      menu: { icon: Undo2, title: (language) => words[language].module.returns },
      load: async () => (await import('./returns-page')).ReturnsPage,
    },
    { path: '/returns/:id', load: async () => (await import('./return-page')).ReturnPage },
  ],
  waiting: [
    {
      to: '/returns',
      icon: Undo2,
      title: (language) => strings[language].card,
      useCount() {
        const read = useRead('countReturnsToDecide', {});
        return { ...read, data: read.data?.pending };
      },
    },
  ],
};
