import type { InvoiceTax, IssuedInvoice, IssuedLine } from '@iol/domain';
import { isPdf } from '../original-pdf';

export type DraftLine = Partial<IssuedLine>;

/** What a file says of one invoice, not yet validated. */
export interface InvoiceDraft extends Partial<Omit<IssuedInvoice, 'clientId' | 'taxes' | 'lines'>> {
  taxes: Partial<InvoiceTax>[];
  lines: DraftLine[];
  pdf: Buffer | undefined;
}

/** Both formats have one buyer a file. */
export interface InvoiceFile {
  buyerTaxId: string | undefined;
  drafts: InvoiceDraft[];
}

export const negated = (value: string | undefined): string | undefined => value && `-${value}`.replace('--', '');

/** A discount or charge on the whole invoice becomes a line, so that the lines add up to the taxable base. */
export function adjustmentLine(description: string, amount: string | undefined, taxRate = '0'): DraftLine {
  return { description, qty: '1', unitPrice: amount, amount, taxRate };
}

/** An ERP also cites transport documents of its own, which are no notes of ours. */
export const ourNotes = (references: string[]): string[] => references.join(' ').match(/\bDN-\d{4}-\d{5,}\b/gi) ?? [];

const INVOICE = /invoice|credit|fac?tura|abono/i;
const SUPPORTING_DOCUMENT = /albar[aá]n|guia|pedido|encomenda|contra[ct]|delivery|despatch|order|timesheet/i;

/** The attachment that is the invoice's own PDF. Neither format marks it, so its label decides. */
export function invoicePdf(attachments: { labels: string[]; base64: string | undefined }[]): Buffer | undefined {
  const pdfs = attachments
    .map(({ labels, base64 = '' }) => ({ label: labels.join(' '), bytes: Buffer.from(base64, 'base64') }))
    .filter(({ bytes }) => isPdf(bytes));
  return (pdfs.find(({ label }) => INVOICE.test(label)) ?? pdfs.find(({ label }) => !SUPPORTING_DOCUMENT.test(label)))
    ?.bytes;
}
