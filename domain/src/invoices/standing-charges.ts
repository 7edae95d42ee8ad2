import Big from 'big.js';
import { grouped } from '../grouped';
import { sumDecimals } from '../money';
import { invoiceKey, type IssuedInvoice, type IssuedLine } from './invoice';

/** An invoice line that names a delivery note. */
export interface NoteMention extends Pick<IssuedLine, 'qty' | 'unitPrice'> {
  position: number;
  note: string;
  /** Linked after the invoice was published. */
  byHand?: boolean;
}

export interface BillingDocument extends Pick<
  IssuedInvoice,
  'clientId' | 'number' | 'type' | 'issuedAt' | 'currency' | 'total' | 'replaces' | 'corrects'
> {
  id: string;
  mentions: NoteMention[];
}

/** What one document says of one note. */
export interface Charge {
  document: BillingDocument;
  mentions: [NoteMention, ...NoteMention[]];
}

/** The key of the invoice that a document replaces or corrects. With none, a key that no invoice has. */
export const targetKey = (document: BillingDocument, relation: 'replaces' | 'corrects'): string =>
  invoiceKey({ clientId: document.clientId, number: document[relation] ?? '' });

const isCredit = ({ type }: BillingDocument): boolean => type === 'credit';

/** A credit that names no invoice undoes the note's oldest charge, but never one made after it. */
function leftAfterCredits(charges: Charge[], credits: BillingDocument[]): Charge[] {
  const left = charges.filter(({ document }) => !credits.some(({ corrects }) => corrects === document.number));
  for (const credit of credits) {
    if (!credit.corrects && left[0] && left[0].document.issuedAt <= credit.issuedAt) left.shift();
  }
  return left;
}

/**
 * By note number, the charges that no credit or replacing invoice has undone. It follows from the documents alone,
 * whichever came first; give them in order of arrival, which only ranks those of one day.
 */
export function standingCharges(documents: BillingDocument[]): Map<string, Charge[]> {
  const replaced = new Set(documents.map((document) => targetKey(document, 'replaces')));
  const current = documents
    .filter((document) => !replaced.has(invoiceKey(document)))
    .sort((one, other) => one.issuedAt.localeCompare(other.issuedAt));
  const creditsByInvoice = grouped(current.filter(isCredit), (credit) => targetKey(credit, 'corrects'));

  function stillCharges(document: BillingDocument): boolean {
    if (isCredit(document)) return false;
    const credits = creditsByInvoice
      .get(invoiceKey(document))
      ?.filter(({ currency }) => currency === document.currency);
    return !credits?.length || Big(sumDecimals([document, ...credits].map(({ total }) => total))).gt(0);
  }

  const all = current.flatMap((document) =>
    [...grouped(document.mentions, ({ note }) => note).values()].map((mentions) => ({ document, mentions })),
  );
  return new Map(
    [...grouped(all, ({ mentions }) => mentions[0].note)].map(([note, ofNote]) => {
      const charges = ofNote.filter(({ document }) => stillCharges(document));
      return [note, leftAfterCredits(charges, ofNote.map(({ document }) => document).filter(isCredit))];
    }),
  );
}
