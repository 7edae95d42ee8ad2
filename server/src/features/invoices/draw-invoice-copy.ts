import type { Invoice, NoteParties } from '@iol/contract';
import {
  describeAddress,
  describeTotals,
  formatDay,
  formatDecimal,
  formatMoney,
  formatRate,
  invoiceWords,
  translations,
  type Language,
} from '@iol/domain';
import { drawPdf, type Column } from '../../pdf';

const strings = translations({
  es: {
    copy: 'COPIA',
    disclaimer: 'Copia informativa sin validez fiscal. El original lo emite el proveedor.',
    client: 'Cliente',
    billingAddress: 'Dirección de facturación',
    description: 'Concepto',
    qty: 'Cantidad',
    unitPrice: 'Precio',
    amount: 'Importe',
  },
  pt: {
    copy: 'CÓPIA',
    disclaimer: 'Cópia informativa. Este documento não serve de fatura: o original é emitido pelo fornecedor.',
    client: 'Cliente',
    billingAddress: 'Morada de faturação',
    description: 'Descrição',
    qty: 'Quantidade',
    unitPrice: 'Preço',
    amount: 'Valor',
  },
});

function lineColumns({ currency, lines }: Invoice, language: Language): Column<Invoice['lines'][number]>[] {
  const t = { ...invoiceWords[language], ...strings[language] };
  const money = (amount: string | null): string => (amount ? formatMoney(amount, currency, language) : '');
  const columns: ReturnType<typeof lineColumns> = [
    {
      heading: t.description,
      text: ({ description, deliveryNotes }) =>
        [description, ...deliveryNotes.map(({ number, isVoid }) => t.deliveryNote(number, isVoid))].join('\n'),
    },
    { heading: t.qty, width: 68, align: 'right', text: ({ qty }) => formatDecimal(qty, language) },
    { heading: t.unitPrice, width: 84, align: 'right', text: ({ unitPrice }) => money(unitPrice) },
    { heading: t.tax, width: 58, align: 'right', text: ({ taxRate }) => formatRate(taxRate, language) },
  ];
  if (lines.some(({ amount }) => amount)) {
    columns.push({ heading: t.amount, width: 88, align: 'right', text: ({ amount }) => money(amount) });
  }
  return columns;
}

export function drawInvoiceCopy(
  invoice: Invoice,
  { supplierName, clientName, clientTaxId, billingAddress }: Omit<NoteParties, 'shippingAddress'>,
  language: Language,
): Promise<Uint8Array> {
  const t = { ...invoiceWords[language], ...strings[language] };
  const title = `${t.type[invoice.type]} ${invoice.number}`;
  return drawPdf({ language, issuer: supplierName, title, stamp: t.copy, footer: t.disclaimer }, (page) => {
    page.facts([
      { label: t.client, value: `${clientName}\nNIF ${clientTaxId}` },
      { label: t.billingAddress, value: billingAddress && describeAddress(billingAddress) },
      { label: t.issuedAt, value: formatDay(invoice.issuedAt) },
      { label: t.dueAt, value: invoice.dueAt && formatDay(invoice.dueAt) },
      ...invoice.related.map(({ relation, number }) => ({ label: t.relation[relation], value: number })),
    ]);
    page.heading(t.lines);
    page.table(lineColumns(invoice, language), invoice.lines);
    page.totals(describeTotals(invoice, language));
  });
}
