import type { Day } from '../dates';
import { readLabel } from '../labels/read-label';
import type { Product, ProductKind } from '../product';
import { isExpired } from '../stock/unit';
import { checkAgainstPlan, type SurgeryToCheck } from './check-implant';
import type { Reason } from './verdict';

/** What a code says of its box, with no server to ask. */
export interface Glimpse {
  text: string;
  isUnreadable?: boolean;
  gtin?: string;
  product?: Product;
  serial?: string | null;
  lot?: string | null;
  expiry?: Day;
}

export function glimpse(code: string, knownProducts: Product[], today: Day): Glimpse {
  const { text, readings, freeForm } = readLabel(code, today);
  const { serial, lot, expiry } = readings.find(({ guessed }) => !guessed) ?? {};
  const gtin = readings[0]?.gtin;
  const isUnreadable = readings.length === 0 && !freeForm;
  return {
    text,
    isUnreadable,
    gtin,
    serial,
    lot,
    expiry,
    product: knownProducts.find((product) => product.gtin === gtin),
  };
}

function refuseUnit({ isUnreadable, product, expiry }: Glimpse, kind: ProductKind, today: Day): Reason | null {
  if (isUnreadable && !product) return 'unreadable';
  if (expiry && isExpired({ expiry }, today)) return 'expired';
  return product && product.kind !== kind ? 'wrong_kind' : null;
}

/** Saved data can refuse a lens but never pass it, so null means only "not known". */
export function refuseLensOffline(lens: Glimpse, surgery: SurgeryToCheck | null, today: Day): Reason | null {
  const { product } = lens;
  return (
    refuseUnit(lens, 'lens', today) ?? (product ? checkAgainstPlan({ product, heldFor: null }, surgery).reason : null)
  );
}

export function refuseInjectorOffline(injector: Glimpse, lens: Glimpse, today: Day): Reason | null {
  const isIncompatible = injector.product && lens.product && !lens.product.injectorIds.includes(injector.product.id);
  return refuseUnit(injector, 'injector', today) ?? (isIncompatible ? 'injector_incompatible' : null);
}

/** The same code again, or the bare GTIN printed beside it. */
function addsNothingTo(earlier: Glimpse | undefined, { text, gtin, serial, lot }: Glimpse): boolean {
  return text === earlier?.text || (gtin !== undefined && gtin === earlier?.gtin && !serial && !lot);
}

/** Where a scan belongs, after that lens and injector. A code of no known product goes by its turn. */
export function placeOffline(seen: Glimpse, lens?: Glimpse, injector?: Glimpse): ProductKind | 'repeat' {
  if (addsNothingTo(lens, seen) || addsNothingTo(injector, seen)) return 'repeat';
  const takesInjector = lens && lens.product?.kind !== 'injector' && !lens.product?.preloaded;
  if (!takesInjector || (seen.gtin && seen.gtin === lens.gtin)) return 'lens';
  return seen.product?.kind ?? (injector ? 'lens' : 'injector');
}
