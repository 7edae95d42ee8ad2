import { FileMinus, FileText, Receipt } from 'lucide-react';
import { countIn, type Feature } from '../../ui';
import { InvoicePage } from './invoice-page';
import { InvoicesPage } from './invoices-page';
import { NotesPage } from './notes/notes-page';
import { noteStrings } from './notes/strings';
import { strings } from './strings';

export const billing: Feature = {
  pages: [
    {
      path: '/delivery-notes',
      menu: { icon: FileText, title: (language) => noteStrings[language].title },
      Component: NotesPage,
    },
    {
      path: '/invoices',
      menu: { icon: Receipt, title: (language) => strings[language].title },
      Component: InvoicesPage,
    },
    { path: '/invoices/:id', Component: InvoicePage },
  ],
  waiting: [
    {
      to: '/delivery-notes',
      icon: FileText,
      title: (language) => noteStrings[language].toInvoice,
      count: countIn('countNotesToBill', 'uninvoiced'),
    },
    {
      to: '/delivery-notes?view=awaiting_credit',
      icon: FileMinus,
      title: (language) => noteStrings[language].toCredit,
      count: countIn('countNotesToBill', 'awaitingCredit'),
    },
  ],
};
