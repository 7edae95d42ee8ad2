import type { Day } from '../dates';
import type { Identification } from '../labels/identify-unit';
import { readLabel } from '../labels/read-label';
import type { Language } from '../language';
import { describeProduct, type Product, type ProductKind } from '../product';
import { registerWords } from '../register';
import type { Unit } from '../stock/unit';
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

export interface ReportedLabel {
  gtin: string;
  serial: string | null;
  lot: string | null;
  expiry: Day | null;
  /** The code may have meant this, and may have meant another. */
  isGuess: boolean;
}

/** By its serial, or else its lot: a box may bear a serial though its stock was entered by lot. */
export function isLabelOf(label: Partial<Pick<ReportedLabel, 'serial' | 'lot'>>, unit: Unit): boolean {
  const key = unit.serial === null ? 'lot' : 'serial';
  return label[key]?.toUpperCase() === unit[key]?.toUpperCase();
}

const labelOf = (
  { gtin, serial = null, lot = null, expiry = null }: Partial<ReportedLabel> & { gtin: string },
  isGuess: boolean,
): ReportedLabel => ({ gtin, serial, lot, expiry, isGuess });

/** An identified unit, with only the lot and expiry that its code gave. */
export function printedOn(unit: Unit, code: string, today: Day): ReportedLabel {
  const { lot, expiry } = readLabel(code, today).readings.find((reading) => isLabelOf(reading, unit)) ?? {};
  return labelOf({ gtin: unit.gtin, serial: unit.serial, lot, expiry }, false);
}

/**
 * Every label that a reported code may stand for. The label wins over the record, which may be what failed the check.
 * A code with no GTIN gives nothing of its own, because a patient's number can read as a GS1 lot or serial.
 */
export function possibleLabels(code: string, { item, candidates }: Identification, today: Day): ReportedLabel[] {
  if (item) {
    const { lot, expiry } = printedOn(item, code, today);
    return [labelOf({ ...item, lot: lot ?? item.lot, expiry: expiry ?? item.expiry }, false)];
  }
  const { readings } = readLabel(code, today);
  const read = readings.flatMap(({ gtin, guessed, ...fields }) => (gtin ? labelOf({ gtin, ...fields }, guessed) : []));
  return read.length > 0 ? read : candidates.map((unit) => labelOf(unit, true));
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
