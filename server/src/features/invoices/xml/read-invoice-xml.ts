import type { InvoiceFile } from './invoice-draft';
import { parseXml, XmlRefusal } from './parse-xml';
import { readFacturae } from './read-facturae';
import { readUbl } from './read-ubl';
import type { XmlElement } from './xml-element';

const MAX_PARTS = 25_000;
const PART =
  /^(Invoice|\w+Line|Tax|TaxSubtotal|Discount|Charge|AllowanceCharge|Attachment|AdditionalDocumentReference)$/;

// Each of these becomes a record to validate, which costs far more memory than its element.
const countParts = ({ name, children }: XmlElement): number =>
  children.reduce((count, child) => count + countParts(child), Number(PART.test(name)));

/** Throws an `XmlRefusal`. A signature, inside the invoice or around it, is passed over: the sender is already known. */
export async function readInvoiceXml(text: string): Promise<InvoiceFile> {
  const document = await parseXml(text);
  if (countParts(document) > MAX_PARTS) throw new XmlRefusal('too_complex');

  const [facturae] = document.all('Facturae', 'Signature/Object/Facturae');
  if (facturae?.all('Invoices/Invoice').length) return readFacturae(facturae);
  const [ubl] = document.all('Invoice', 'CreditNote');
  if (ubl?.all('LegalMonetaryTotal').length) return readUbl(ubl);
  throw new XmlRefusal('unknown_format');
}
