import Big from 'big.js';
import type { Day } from '../dates';
import type { Decimal } from '../money';

export const invoiceTypes = ['invoice', 'credit'] as const;
type InvoiceType = (typeof invoiceTypes)[number];

export const invoiceStatuses = ['open', 'overdue', 'paid'] as const;
export type InvoiceStatus = (typeof invoiceStatuses)[number];

export const invoiceRelations = ['replaces', 'corrects', 'replaced_by', 'corrected_by'] as const;

export interface InvoiceTax {
  /** IVA, or IGIC in the Canaries. */
  name: string;
  rate: Decimal;
  base: Decimal;
  amount: Decimal;
}

/** The issuer's own figures. Null where the issuer gave none. */
export interface InvoiceTotals {
  currency: string;
  netTotal: Decimal | null;
  taxes: InvoiceTax[];
  total: Decimal;
  /** What is left to pay after prepayments. */
  payable: Decimal | null;
}

export interface IssuedLine {
  description: string;
  qty: Decimal;
  unitPrice: Decimal;
  taxRate: Decimal;
  amount: Decimal | null;
  /** Their numbers. */
  deliveryNotes: string[];
}

/** An invoice or credit note as the supplier's certified system issued it. */
export interface IssuedInvoice extends InvoiceTotals {
  clientId: string;
  number: string;
  type: InvoiceType;
  issuedAt: Day;
  dueAt: Day | null;
  /** Null leaves a known invoice's status as it is, and makes a new one open. */
  status: InvoiceStatus | null;
  /** The number of the invoice whose place this one takes. */
  replaces: string | null;
  /** The number of the invoice that this one amends by a difference. Both count. */
  corrects: string | null;
  lines: IssuedLine[];
}

export const invoiceKey = ({ clientId, number }: { clientId: string; number: string }): string =>
  `${clientId} ${number}`;

/** One spelling for each invoice, so that two can be compared. UBL writes a credit note positive; ours are negative. */
export function normaliseInvoice(invoice: IssuedInvoice): IssuedInvoice {
  const { clientId, number, issuedAt, dueAt, status, replaces, corrects, currency } = invoice;
  const type = Big(invoice.total).lt(0) ? 'credit' : invoice.type;
  const sign = type === 'credit' && Big(invoice.total).gt(0) ? -1 : 1;
  const plain = (value: Decimal): Decimal => Big(value).toFixed();
  const signed = (value: Decimal): Decimal => Big(value).times(sign).toFixed();
  return {
    clientId,
    number,
    type,
    issuedAt,
    dueAt,
    status,
    replaces,
    corrects,
    currency,
    netTotal: invoice.netTotal && signed(invoice.netTotal),
    total: signed(invoice.total),
    payable: invoice.payable && signed(invoice.payable),
    taxes: invoice.taxes.map(({ name, rate, base, amount }) => ({
      name,
      rate: plain(rate),
      base: signed(base),
      amount: signed(amount),
    })),
    lines: invoice.lines.map(({ description, qty, unitPrice, taxRate, amount, deliveryNotes }) => ({
      description,
      qty: signed(qty),
      unitPrice: plain(unitPrice),
      taxRate: plain(taxRate),
      amount: amount && signed(amount),
      deliveryNotes: [...new Set(deliveryNotes.map((note) => note.toUpperCase()))].sort(),
    })),
  };
}
