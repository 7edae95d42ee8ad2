import type { Output } from '@iol/contract';
import { FileMinus, FileText, Receipt } from 'lucide-react';
import { useRead, type Read } from '../../api';
import type { Feature } from '../../ui';
import { noteStrings } from './notes/strings';
import { strings } from './strings';

function useNoteCount(kind: keyof Output<'countNotesToBill'>): Read<number> {
  const read = useRead('countNotesToBill', {});
  return { ...read, data: read.data?.[kind] };
}

export const billing: Feature = {
  pages: [
    {
      path: '/delivery-notes',
      menu: { icon: FileText, title: (language) => noteStrings[language].title },
      load: async () => (await import('./notes/notes-page')).NotesPage,
    },
    {
      path: '/invoices',
      menu: { icon: Receipt, title: (language) => strings[language].title },
      load: async () => (await import('./invoices-page')).InvoicesPage,
    },
    { path: '/invoices/:id', load: async () => (await import('./invoice-page')).InvoicePage },
  ],
  waiting: [
    {
      to: '/delivery-notes',
      icon: FileText,
      title: (language) => noteStrings[language].toInvoice,
      useCount: () => useNoteCount('uninvoiced'),
    },
    {
      to: '/delivery-notes?view=awaiting_credit',
      icon: FileMinus,
      title: (language) => noteStrings[language].toCredit,
      useCount: () => useNoteCount('awaitingCredit'),
    },
  ],
};
