import { words } from '@iol/domain';
import { Undo2 } from 'lucide-react';
import { countIn, type Feature } from '../../ui';
import { ReturnPage } from './return-page';
import { ReturnsPage } from './returns-page';
import { strings } from './strings';

export const returnDecisions: Feature = {
  pages: [
    {
      path: '/returns',
      menu: { icon: Undo2, title: (language) => words[language].module.returns },
      Component: ReturnsPage,
    },
    { path: '/returns/:id', Component: ReturnPage },
  ],
  waiting: [
    {
      to: '/returns',
      icon: Undo2,
      title: (language) => strings[language].card,
      count: countIn('countReturnsToDecide', 'pending'),
    },
  ],
};
