import type { Language } from '../language';
import { describeProduct, type Product, type ProductKind } from '../product';
import { registerWords } from '../register';
import { nameUnit } from '../stock/unit-words';
import { checkImplant, checkLens, type ImplantToCheck, type Theatre } from './check-implant';
import type { OverridableReason, Reason } from './verdict';

/** A report is withdrawn when its implant is voided before the supplier has settled it. */
export const reportStatuses = ['waiting', 'settled', 'withdrawn'] as const;

export interface FailedCheck {
  reason: Reason;
  about: ProductKind;
  /** The lens's refusals that the user had already given a reason for. */
  overridden: OverridableReason[];
}

/** Why an implant cannot be confirmed. Null when it can, and so needs no report. */
export function findFailedCheck(implant: ImplantToCheck, theatre: Theatre): FailedCheck | null {
  const { reason } = checkImplant(implant, theatre);
  if (!reason) return null;
  const lens = checkLens(implant.lens, theatre);
  const isAboutLens = [lens.reason, ...lens.overridable].includes(reason);
  const overridden = lens.overridable.filter((each) => implant.overrides.includes(each));
  return { reason, about: isAboutLens ? 'lens' : 'injector', overridden };
}

interface PartlyKnownLens {
  product: Product | null;
  gtin: string | null;
  serial: string | null;
  lot: string | null;
}

/** As much as is known of a lens, which for a reported one may be nothing. */
export function describeKnownLens(lens: PartlyKnownLens, language: Language): { title: string; label: string } {
  const { product, gtin, serial, lot } = lens;
  const parts = [!product && gtin && `GTIN ${gtin}`, (serial ?? lot) && nameUnit(lens, language)];
  return {
    title: product ? describeProduct(product) : registerWords[language].unknownLens,
    label: parts.filter(Boolean).join(' · '),
  };
}
