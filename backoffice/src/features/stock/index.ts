import { Boxes, CalendarClock, CalendarX } from 'lucide-react';
import { useRead } from '../../api';
import type { Feature, Waiting } from '../../ui';
import { strings } from './strings';

const cardOf = (alert: 'expiring' | 'expired', icon: Waiting['icon']): Waiting => ({
  to: `/stock?alert=${alert}`,
  icon,
  title: (language) => strings[language].card[alert],
  useCount() {
    const read = useRead('countExpiringStock', {});
    return { ...read, data: read.data?.[alert] };
  },
});

export const stock: Feature = {
  pages: [
    {
      path: '/stock',
      menu: { icon: Boxes, title: (language) => strings[language].title },
      load: async () => (await import('./stock-page')).StockPage,
    },
    { path: '/stock/:id', load: async () => (await import('./unit-page')).UnitPage },
  ],
  waiting: [cardOf('expiring', CalendarClock), cardOf('expired', CalendarX)],
};

export { UnitLink } from './unit-cells';
