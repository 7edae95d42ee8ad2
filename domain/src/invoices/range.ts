import { plusDays, plusMonths, type Day } from '../dates';

export const MAX_INVOICE_MONTHS = 24;
export const RECENT_INVOICE_DAYS = 90;

export interface InvoiceRange {
  from: Day;
  to: Day;
}

export function checkInvoiceRange({ from, to }: Partial<InvoiceRange>): 'half_given' | 'reversed' | 'too_long' | null {
  if (!from || !to) return from || to ? 'half_given' : null;
  if (from > to) return 'reversed';
  return to > plusMonths(from, MAX_INVOICE_MONTHS) ? 'too_long' : null;
}

export const invoicePeriods = ['recent', 'thisYear', 'lastYear', 'longest'] as const;
export type InvoicePeriod = (typeof invoicePeriods)[number];

const yearOf = (day: Day): InvoiceRange => ({ from: `${day.slice(0, 4)}-01-01`, to: `${day.slice(0, 4)}-12-31` });

export const invoiceRangesOn = (today: Day): Record<InvoicePeriod, InvoiceRange> => ({
  recent: { from: plusDays(today, -RECENT_INVOICE_DAYS), to: today },
  thisYear: yearOf(today),
  lastYear: yearOf(plusMonths(today, -12)),
  longest: { from: plusDays(plusMonths(today, -MAX_INVOICE_MONTHS), 1), to: today },
});

export function invoicePeriodOf({ from, to }: Partial<InvoiceRange>, today: Day): InvoicePeriod | undefined {
  const ranges = invoiceRangesOn(today);
  return invoicePeriods.find((period) => ranges[period].from === from && ranges[period].to === to);
}
