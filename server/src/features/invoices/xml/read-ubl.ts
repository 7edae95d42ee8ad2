import { decimal } from '@iol/contract';
import type { InvoiceTax } from '@iol/domain';
import Big from 'big.js';
import { adjustmentLine, invoicePdf, negated, ourNotes } from './invoice-draft';
import type { DraftLine, InvoiceDraft, InvoiceFile } from './invoice-draft';
import type { XmlElement } from './xml-element';

// Document types of UNTDID 1001, and the letters that Portugal's CIUS-PT also allows.
const CREDIT_NOTES = ['81', '83', '261', '262', '296', '308', '381', '396', '420', '458', '532', 'NC'];
const DEBIT_NOTES = ['80', '84', '383', 'ND'];
const CORRECTED_INVOICE = '384';

// EN 16931 files the taxes of the Canaries (L), and of Ceuta and Melilla (M), as categories of VAT.
const taxNames = new Map(Object.entries({ L: 'IGIC', M: 'IPSI', VAT: 'IVA' }));

function readTaxes(subtotals: XmlElement[], currency: string | undefined): Partial<InvoiceTax>[] {
  return subtotals
    .filter((tax) => (tax.all('TaxAmount')[0]?.currency ?? currency) === currency && tax.text('TaxableAmount'))
    .map((tax) => {
      const scheme = tax.text('TaxCategory/TaxScheme/ID') ?? 'VAT';
      return {
        name: taxNames.get(tax.text('TaxCategory/ID') ?? '') ?? taxNames.get(scheme) ?? scheme,
        rate: tax.decimal('TaxCategory/Percent') ?? tax.decimal('Percent') ?? '0',
        base: tax.decimal('TaxableAmount'),
        amount: tax.decimal('TaxAmount'),
      };
    });
}

/** A price may be that of a box of several. */
function unitPriceOf(line: XmlElement): string | undefined {
  const [price, units] = line.text('Price/PriceAmount')
    ? [line.decimal('Price/PriceAmount'), line.decimal('Price/BaseQuantity')]
    : [line.decimal('LineExtensionAmount'), quantityOf(line)];
  const isDivisible = (value: string | undefined): value is string => decimal.safeParse(value).success && value !== '0';
  return isDivisible(price) && isDivisible(units) ? Big(price).div(units).round(8).toFixed() : price;
}

const quantityOf = (line: XmlElement): string =>
  line.decimal('InvoicedQuantity') ?? line.decimal('CreditedQuantity') ?? '1';

function readLines(root: XmlElement): DraftLine[] {
  const items = root.all('InvoiceLine', 'CreditNoteLine').map((line) => ({
    description: line.text('Item/Name', 'Item/Description', 'Note') ?? '—',
    qty: quantityOf(line),
    unitPrice: unitPriceOf(line),
    taxRate:
      line.decimal('Item/ClassifiedTaxCategory/Percent') ??
      line.decimal('TaxTotal/TaxSubtotal/TaxCategory/Percent') ??
      '0',
    amount: line.decimal('LineExtensionAmount'),
    deliveryNotes: ourNotes(line.texts('DespatchLineReference/DocumentReference/ID', 'DocumentReference/ID')),
  }));
  const onLines = new Set(items.flatMap(({ deliveryNotes }) => deliveryNotes));
  const onHeading = ourNotes(root.texts('DespatchDocumentReference/ID')).filter((note) => !onLines.has(note));
  if (items[0]) items[0].deliveryNotes = items[0].deliveryNotes.concat(onHeading);

  const adjustments = root.all('AllowanceCharge').map((each) => {
    const isCharge = ['true', '1'].includes(each.text('ChargeIndicator') ?? '');
    return adjustmentLine(
      each.text('AllowanceChargeReason') ?? '—',
      isCharge ? each.decimal('Amount') : negated(each.decimal('Amount')),
      each.decimal('TaxCategory/Percent'),
    );
  });
  return [...items, ...adjustments];
}

function readKind(root: XmlElement): Pick<InvoiceDraft, 'type' | 'replaces' | 'corrects'> {
  const code = root.text('InvoiceTypeCode') ?? '';
  const earlier = new Set(root.texts('BillingReference/InvoiceDocumentReference/ID'));
  const [target] = [...earlier].filter((number) => number !== root.text('ID'));
  const isNegative = totalOf(root)?.startsWith('-');
  // With several earlier invoices there is no telling how much of the credit falls on each.
  const corrects = earlier.size === 1 ? target : undefined;
  if (root.name === 'CreditNote' || CREDIT_NOTES.includes(code) || isNegative) return { type: 'credit', corrects };
  if (code === CORRECTED_INVOICE) return { type: 'invoice', replaces: target };
  return { type: 'invoice', corrects: DEBIT_NOTES.includes(code) ? corrects : undefined };
}

const totalOf = (root: XmlElement): string | undefined =>
  root.money('LegalMonetaryTotal/TaxInclusiveAmount') ?? root.money('LegalMonetaryTotal/PayableAmount');

function readInvoice(root: XmlElement): InvoiceDraft {
  const currency = root.text('DocumentCurrencyCode') ?? root.all('LegalMonetaryTotal/PayableAmount')[0]?.currency;
  const withheld = readTaxes(root.all('WithholdingTaxTotal/TaxSubtotal'), currency);
  const attachments = root.all('AdditionalDocumentReference').map((each) => ({
    labels: each.texts('ID', 'DocumentType', 'DocumentDescription'),
    base64: each.text('Attachment/EmbeddedDocumentBinaryObject'),
  }));
  return {
    number: root.text('ID'),
    ...readKind(root),
    issuedAt: root.day('IssueDate'),
    dueAt: root.day('DueDate') ?? root.day('PaymentMeans/PaymentDueDate', 'PaymentTerms/PaymentDueDate'),
    currency,
    netTotal: root.money('LegalMonetaryTotal/TaxExclusiveAmount'),
    taxes: [
      ...readTaxes(root.all('TaxTotal/TaxSubtotal'), currency),
      ...withheld.map((tax) => ({ ...tax, amount: negated(tax.amount) })),
    ],
    total: totalOf(root),
    payable: root.money('LegalMonetaryTotal/PayableAmount'),
    lines: readLines(root),
    pdf: invoicePdf(attachments),
  };
}

export function readUbl(root: XmlElement): InvoiceFile {
  const [buyer] = root.all('AccountingCustomerParty/Party');
  const buyerTaxId = buyer?.text('PartyTaxScheme/CompanyID', 'PartyLegalEntity/CompanyID');
  return { buyerTaxId, drafts: [readInvoice(root)] };
}
