import type { InvoiceTax } from '@iol/domain';
import { adjustmentLine, invoicePdf, negated, ourNotes } from './invoice-draft';
import type { DraftLine, InvoiceDraft, InvoiceFile } from './invoice-draft';
import type { XmlElement } from './xml-element';

const FULL_CORRECTION = '01';
const taxNames = new Map(Object.entries({ '01': 'IVA', '02': 'IPSI', '03': 'IGIC', '04': 'IRPF' }));

const numberOf = (heading: XmlElement | undefined): string | undefined =>
  heading?.text('InvoiceNumber') && heading.texts('InvoiceSeriesCode', 'InvoiceNumber').join(' ');

const readTax = (tax: XmlElement): Partial<InvoiceTax> => ({
  name: taxNames.get(tax.text('TaxTypeCode') ?? '') ?? 'Impuesto',
  rate: tax.decimal('TaxRate'),
  base: tax.decimal('TaxableBase/TotalAmount'),
  amount: tax.decimal('TaxAmount/TotalAmount'),
});

function readTaxes(invoice: XmlElement): Partial<InvoiceTax>[] {
  const charged = invoice.all('TaxesOutputs/Tax');
  const surcharges = charged.map((tax) => ({
    ...readTax(tax),
    name: 'Rec. equivalencia',
    rate: tax.decimal('EquivalenceSurcharge') ?? '0',
    amount: tax.decimal('EquivalenceSurchargeAmount/TotalAmount'),
  }));
  const withheld = invoice.all('TaxesWithheld/Tax').map(readTax);
  return [
    ...charged.map(readTax),
    ...surcharges.filter(({ rate }) => rate !== '0'),
    ...withheld.map((tax) => ({ ...tax, amount: negated(tax.amount) })),
  ].filter(({ amount }) => amount);
}

function readLines(invoice: XmlElement): DraftLine[] {
  const items = invoice.all('Items/InvoiceLine').map((line) => ({
    description: line.text('ItemDescription', 'ArticleCode') ?? '—',
    qty: line.decimal('Quantity'),
    unitPrice: line.decimal('UnitPriceWithoutTax'),
    taxRate: line.decimal('TaxesOutputs/Tax/TaxRate') ?? '0',
    amount: line.decimal('GrossAmount'),
    deliveryNotes: ourNotes(line.texts('DeliveryNotesReferences/DeliveryNote/DeliveryNoteNumber')),
  }));
  const [first, ...others] = new Set(items.map(({ taxRate }) => taxRate));
  const rate = others.length === 0 ? first : undefined;
  const discounts = invoice
    .all('InvoiceTotals/GeneralDiscounts/Discount')
    .map((each) => adjustmentLine(each.text('DiscountReason') ?? '—', negated(each.decimal('DiscountAmount')), rate));
  const charges = invoice
    .all('InvoiceTotals/GeneralSurcharges/Charge')
    .map((each) => adjustmentLine(each.text('ChargeReason') ?? '—', each.decimal('ChargeAmount'), rate));
  return [...items, ...discounts, ...charges];
}

function readInvoice(invoice: XmlElement): InvoiceDraft {
  const [corrective] = invoice.all('InvoiceHeader/Corrective');
  const total = invoice.money('InvoiceTotals/InvoiceTotal');
  // Some systems call a full refund a full correction. Were it to replace its invoice, it would be subtracted twice.
  const replaces = corrective?.text('CorrectionMethod') === FULL_CORRECTION && !total?.startsWith('-');
  const attachments = invoice.all('AdditionalData/RelatedDocuments/Attachment');
  return {
    number: numberOf(invoice.all('InvoiceHeader')[0]),
    // Facturae has no credit note: a negative total makes one.
    type: 'invoice',
    issuedAt: invoice.day('InvoiceIssueData/IssueDate'),
    dueAt: invoice.day('PaymentDetails/Installment/InstallmentDueDate'),
    [replaces ? 'replaces' : 'corrects']: numberOf(corrective),
    currency: invoice.text('InvoiceIssueData/InvoiceCurrencyCode'),
    netTotal: invoice.money('InvoiceTotals/TotalGrossAmountBeforeTaxes'),
    taxes: readTaxes(invoice),
    total,
    payable: invoice.money('InvoiceTotals/TotalExecutableAmount'),
    lines: readLines(invoice),
    pdf: invoicePdf(
      attachments.map((each) => ({ labels: each.texts('AttachmentDescription'), base64: each.text('AttachmentData') })),
    ),
  };
}

/** Versions 3.2, 3.2.1 and 3.2.2 agree on every element read here. */
export const readFacturae = (root: XmlElement): InvoiceFile => ({
  buyerTaxId: root.text('Parties/BuyerParty/TaxIdentification/TaxIdentificationNumber'),
  drafts: root.all('Invoices/Invoice').map(readInvoice),
});
