import type { Language } from '../language';
import { formatMoney, formatRate, type Decimal } from '../money';
import type { InvoiceTotals } from './invoice';
import { invoiceWords } from './words';

export interface TotalRow {
  label: string;
  value: string;
  isMain?: boolean;
}

/** The foot of an invoice, on screen and on paper. With no breakdown from the issuer it names the rates and no amounts. */
export function describeTotals(
  invoice: InvoiceTotals & { lines: { taxRate: Decimal }[] },
  language: Language,
): TotalRow[] {
  const t = invoiceWords[language];
  const { netTotal, taxes, total, payable } = invoice;
  const money = (amount: Decimal): string => formatMoney(amount, invoice.currency, language);
  const rates = [...new Set(invoice.lines.map(({ taxRate }) => taxRate))].map((rate) => formatRate(rate, language));
  const breakdown = taxes.map(({ name, rate, base, amount }) => ({
    label: t.taxOn(`${name} ${formatRate(rate, language)}`, money(base)),
    value: money(amount),
  }));
  return [
    ...(netTotal ? [{ label: t.netTotal, value: money(netTotal) }] : []),
    ...(breakdown.length > 0 ? breakdown : [{ label: t.taxIncluded, value: rates.join(' · ') }]),
    { label: t.total, value: money(total), isMain: true },
    ...(payable && payable !== total ? [{ label: t.payable, value: money(payable) }] : []),
  ];
}
