import { grouped } from '../grouped';
import { describeProduct, type Product } from '../product';
import type { IssuedLine } from './invoice';
import type { NoteMention } from './standing-charges';

export const noteBillingStates = ['uninvoiced', 'invoiced', 'awaiting_credit', 'void'] as const;
export type NoteBillingState = (typeof noteBillingStates)[number];

/**
 * A new version of an invoice drops a link only by naming other notes, and never one made by hand. A note that fell
 * back to "not invoiced" by an omission would be billed again.
 */
export function mentionsAfterUpdate(
  { lines, mentions }: { lines: IssuedLine[]; mentions: NoteMention[] },
  before: NoteMention[],
): NoteMention[] {
  const named = new Set(mentions.map(({ note }) => note));
  const kept = before
    .filter(({ note, byHand }) => !named.has(note) && (byHand || named.size === 0))
    .map((mention) => ({ ...mention, position: Math.min(mention.position, lines.length - 1) }));
  return [...mentions, ...new Map(kept.map((each) => [`${each.position} ${each.note}`, each])).values()];
}

/** One unpriced line for each product on the notes, lenses first. */
export function linesForNotes(
  notes: { number: string; lines: { product: Product }[] }[],
): Pick<IssuedLine, 'description' | 'qty' | 'deliveryNotes'>[] {
  const units = notes
    .flatMap(({ number, lines }) => lines.map(({ product }) => ({ number, product })))
    .sort((one, other) => Number(other.product.kind === 'lens') - Number(one.product.kind === 'lens'));
  return [...grouped(units, ({ product }) => product.id).values()].map((ofProduct) => ({
    description: describeProduct(ofProduct[0].product),
    qty: String(ofProduct.length),
    deliveryNotes: [...new Set(ofProduct.map(({ number }) => number))],
  }));
}
