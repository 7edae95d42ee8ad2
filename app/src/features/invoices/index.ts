import { permissions, words } from '@iol/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { Feature } from '../../ui';
import { useInvoiceSummary } from './use-invoice-summary';

declare module '../../ui/navigation' {
  interface Screens {
    Invoices: undefined;
    Invoice: { id: string };
  }
}

export const invoices: Feature = {
  screens: {
    Invoices: {
      path: 'invoices',
      permission: permissions.invoices,
      load: async () => (await import('./invoices-screen')).InvoicesScreen,
    },
    Invoice: {
      path: 'invoices/:id',
      permission: permissions.invoices,
      load: async () => (await import('./invoice-screen')).InvoiceScreen,
    },
  },
  tile: {
    screen: 'Invoices',
    icon: ReceiptText,
    title: (language) => words[language].module.invoices,
    useSummary: useInvoiceSummary,
  },
};
