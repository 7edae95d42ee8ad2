import { Boxes, CalendarClock, CalendarX } from 'lucide-react';
import { countIn, type Feature, type Waiting } from '../../ui';
import { StockPage } from './stock-page';
import { strings } from './strings';
import { UnitPage } from './unit-page';

const cardOf = (alert: 'expiring' | 'expired', icon: Waiting['icon']): Waiting => ({
  to: `/stock?alert=${alert}`,
  icon,
  title: (language) => strings[language].card[alert],
  count: countIn('countExpiringStock', alert),
});

export const stock: Feature = {
  pages: [
    {
      path: '/stock',
      menu: { icon: Boxes, title: (language) => strings[language].title },
      Component: StockPage,
    },
    { path: '/stock/:id', Component: UnitPage },
  ],
  waiting: [cardOf('expiring', CalendarClock), cardOf('expired', CalendarX)],
};

export { UnitLink } from './unit-link';
